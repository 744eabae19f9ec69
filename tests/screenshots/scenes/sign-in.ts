import { enterEmailedCode } from "@/tests/browser/support/actions";
import type { Scene } from "@/tests/screenshots/scene";
import { makeUser } from "@/tests/support/company";
import { testBackend, uniqueId } from "@/tests/support/backend";
import { signInCodeSentTo, stack } from "@/tests/support/stack";

const press = (page, name) => page.getByRole("button", { name }).click();
const newcomer = async () => (await makeUser(testBackend())).email;

async function askForCode(page) {
  const email = `${uniqueId("foreman")}@example.com`;
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await press(page, "Email me a code");
  return email;
}

export const scenes: Scene[] = [
  { name: "email", steps: (page) => page.getByRole("textbox", { name: "Email" }).waitFor() },
  {
    name: "no signal",
    async steps(page) {
      await page.getByRole("textbox", { name: "Email" }).waitFor();
      await page.context().setOffline(true);
      await askForCode(page);
      await page.getByRole("button", { name: "Try again" }).waitFor();
    },
  },
  {
    name: "server down",
    prepare: (page) => page.route(`${stack.url("functions")}/**`, (route) => route.abort()),
    async steps(page) {
      await askForCode(page);
      await page.getByText("server is not answering").waitFor();
    },
  },
  {
    name: "update",
    prepare: (page) =>
      page.route(`${stack.url("functions")}/**`, (route) =>
        route.continue({ postData: { data: { appVersion: 1 } } }),
      ),
    async steps(page) {
      await askForCode(page);
      await page.getByRole("button", { name: "Reload" }).waitFor();
    },
  },
  {
    name: "code",
    async steps(page) {
      await askForCode(page);
      await page.getByLabel("Six-digit code").fill("4071");
    },
  },
  {
    name: "wrong code",
    async steps(page) {
      const email = await askForCode(page);
      const codeField = page.getByLabel("Six-digit code");
      await codeField.waitFor();
      await codeField.fill((await signInCodeSentTo(email)) === "407188" ? "407189" : "407188");
      await page.getByText("That code is wrong").waitFor();
    },
  },
  {
    name: "connecting",
    prepare: (page) => page.route("**/google.firestore.v1.Firestore/**", () => {}),
    async steps(page) {
      await enterEmailedCode(page, await newcomer());
      await page.getByText("Opening Toolhand").waitFor();
    },
  },
  {
    name: "connecting slowly",
    widths: [390],
    prepare: (page) => page.route("**/google.firestore.v1.Firestore/**", () => {}),
    async steps(page) {
      await enterEmailedCode(page, await newcomer());
      await page.getByText("Still trying").waitFor();
    },
  },
  { name: "create company", as: newcomer, steps: (page) => press(page, "Create company") },
];
