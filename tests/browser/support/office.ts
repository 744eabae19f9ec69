import { readFile } from "node:fs/promises";

import type { BrowserContext, Locator, Page } from "@playwright/test";

import { stack } from "@/tests/support/stack";

import { DESKTOP, expect, signIn, test as base } from ".";
import { makeOfficeCompany } from "./office-company";
import { watchForFaults } from "./faults";

export { DESKTOP, expect };

interface SharedFixtures {
  company: Awaited<ReturnType<typeof makeOfficeCompany>>;
  adminsBrowser: BrowserContext;
}

interface Fixtures {
  /** Opens an address in a new tab of a wide browser, where the admin is already signed in. */
  visit(path: string): Promise<Page>;
}

/** Tests of the web admin share one company and one sign-in, so none may change what others read. */
export const test = base.extend<Fixtures, SharedFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it.
  company: [async ({}, provide) => provide(await makeOfficeCompany()), { scope: "worker" }],

  adminsBrowser: [
    async ({ browser, company }, provide) => {
      const context = await browser.newContext({
        baseURL: stack.url("app"),
        viewport: DESKTOP,
        permissions: ["camera"],
        reducedMotion: "reduce",
      });
      const page = await context.newPage();
      await page.goto("/");
      await signIn(page, company.admin.email);
      await page.close();
      await provide(context);
      await context.close();
    },
    { scope: "worker" },
  ],

  async visit({ adminsBrowser }, provide) {
    const page = await adminsBrowser.newPage();
    const faults = watchForFaults(page);
    await provide(async (path) => {
      await page.goto(path);
      return page;
    });
    await page.close();
    expect(faults).toEqual([]);
  },
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole("heading", { name, exact: true });

export const place = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("link", { name });

/** Presses a control, and gives the name and text of the file that it downloads. */
export async function downloadFrom(control: Locator) {
  const [download] = await Promise.all([control.page().waitForEvent("download"), control.click()]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}
