import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";

import { stack } from "@/tests/support/stack";

import { signIn } from "./actions";

export { expect };
export { chooseFile, choosePhoto, signIn } from "./actions";
export { launchOptions } from "./chromium";

export const DESKTOP = { width: 1280, height: 800 };

type Visit = BrowserContextOptions & { path?: string };

interface Fixtures {
  /** Opens the app, signed out, in a browser of its own. An uncaught error in it fails the test. */
  openApp(visit?: Visit): Promise<Page>;
  openAppAs(user: { email: string }, visit?: Visit): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async openApp({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ path = "/", ...options } = {}) => {
      const context = await browser.newContext({ baseURL: stack.url("app"), ...options });
      contexts.push(context);
      context.on("weberror", (event) => uncaughtErrors.push(event.error()));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  async openAppAs({ openApp }, provide) {
    await provide(async ({ email }, visit) => {
      const page = await openApp(visit);
      await signIn(page, email);
      return page;
    });
  },
});
