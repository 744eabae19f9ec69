import type { Page } from "@playwright/test";

import { renderPicture } from "@/dev/demo/pictures/render";
import { choosePhoto } from "@/tests/browser/support/actions";

type Subject = Parameters<typeof renderPicture>[0]["subject"];

export const LONG_NAME =
  "Northwestern Regional Medical Center outpatient wing renovation, second phase B2";

export const button = (page: Page, name: string) => page.getByRole("button", { name }).last();

/** Takes a form's numbered photo, or a named one such as "close-up of Ladder". */
export async function photograph(page: Page, subject: Subject, which: number | string = 1) {
  const picture = await renderPicture(
    { subject, brand: "Makita", backdrop: "brick", framing: "leaning" },
    800,
  );
  const isNamed = typeof which === "string";
  await choosePhoto(button(page, isNamed ? `Take ${which}` : "Take photo"), picture);
  await button(page, isNamed ? `View ${which}` : `View photo ${which}`).waitFor();
}
