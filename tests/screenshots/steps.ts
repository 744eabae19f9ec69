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
  (name: string | RegExp, role: "button" | "tab" = "button"): Step =>
  (page) =>
    page.getByRole(role, { name, exact: true }).first().click();

export const type =
  (name: string, text: string): Step =>
  (page) =>
    page.getByRole("textbox", { name, exact: true }).fill(text);

export const loseSignal: Step = (page) => page.context().setOffline(true);
