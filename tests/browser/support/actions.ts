import type { Locator, Page } from "@playwright/test";

import { aPhoto } from "@/tests/support/photo";
import { signInCodeSentTo } from "@/tests/support/stack";

export async function enterEmailedCode(page: Page, email: string) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();

  const codeField = page.getByLabel("Six-digit code");
  await codeField.waitFor();
  await codeField.fill(await signInCodeSentTo(email));
  await codeField.waitFor({ state: "detached" });
}

/** Signs in from the sign-in screen with the e-mailed code, and waits until the app has opened. */
export async function signIn(page: Page, email: string) {
  await enterEmailedCode(page, email);
  await untilAppIsOpen(page);
}

export async function untilAppIsOpen(page: Page) {
  await page.locator("#root", { hasText: /\S/, hasNotText: "Opening Toolhand" }).waitFor();
}

/** Presses a control that opens the browser's file chooser, and answers it. */
export async function chooseFile(
  control: Locator,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([
    control.page().waitForEvent("filechooser"),
    control.click(),
  ]);
  await chooser.setFiles(file);
}

export async function choosePhoto(control: Locator, photo?: Buffer) {
  const buffer = photo ?? (await aPhoto());
  await chooseFile(control, { name: "photo.jpg", mimeType: "image/jpeg", buffer });
}
