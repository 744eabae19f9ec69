import type { Page } from "@playwright/test";

type Step = (page: Page) => Promise<unknown>;

export const inOrder =
  (...steps: Step[]): Step =>
  async (page) => {
    for (const step of steps) await step(page);
  };

export const see =
  (text: string | RegExp): Step =>
  (page) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();

export const press =
  (name: string | RegExp, role: "button" | "tab" | "radio" = "button"): Step =>
  (page) =>
    page.getByRole(role, { name, exact: true }).first().click();

export const type =
  (name: string, text: string): Step =>
  (page) =>
    page.getByRole("textbox", { name, exact: true }).fill(text);

export const loseSignal: Step = (page) => page.context().setOffline(true);

/** Sends the query for tools to a collection that isn't there, so the first load never ends. */
export const holdBackTools: Step = (page) =>
  page.route("**/google.firestore.v1.Firestore/**", (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll("%22tools%22", "%22none%22"),
    }),
  );
