import type { Browser, BrowserContext, BrowserContextOptions } from "@playwright/test";

import { signIn, untilAppIsOpen } from "@/tests/browser/support/actions";
import { stack } from "@/tests/support/stack";

import { findCutOffText } from "./cut-off-text";
import { enlargeText } from "./large-text";
import type { Scene, SceneUser, Viewport } from "./scene";
import { watchActivity } from "./stillness";

const OPENING_TIMEOUT_MS = 60_000;
const STEP_TIMEOUT_MS = 15_000;
const RESTORE_ATTEMPTS = 3;

type Session = Awaited<ReturnType<BrowserContext["storageState"]>>;

const countRecords = ({ origins }: Session) =>
  origins
    .flatMap(({ indexedDB }) => indexedDB ?? [])
    .flatMap(({ stores }) => stores)
    .flatMap(({ records }) => records).length;

/** Captures each scene in a browser context of its own, and signs each person in only once. */
export class Photographer {
  private readonly sessions = new Map<SceneUser, Promise<Session>>();

  constructor(
    private readonly browser: Browser,
    private readonly device: { scale: number; locale: string; hasLargeText: boolean },
  ) {}

  /** Returns what went wrong, and the text that is cut off. A failed scene still gets its picture. */
  async capture(scene: Scene, viewport: Viewport, file: string) {
    const page = await (scene.as
      ? this.openPageAs(scene.as, viewport)
      : this.openPage({ viewport, locale: this.device.locale }));
    const untilStill = watchActivity(page);
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
    page.on("console", (message) => {
      const isFromTheApp = message.type() === "error" && message.args().length > 0;
      if (isFromTheApp) console.warn(`  console.error: ${message.text()}`);
    });

    try {
      if (this.device.hasLargeText) await enlargeText(page);
      await scene.prepare?.(page);
      await page.goto(scene.path ?? "/");
      await untilAppIsOpen(page);
      page.setDefaultTimeout(STEP_TIMEOUT_MS);
      await scene.steps?.(page);
      await untilStill();
    } catch (error) {
      problems.push(String(error));
    }
    await page.screenshot({ path: file });
    const cutOff = await findCutOffText(page);
    await page.context().close();
    return { problems, cutOff };
  }

  /** Playwright does not wait for IndexedDB to commit a session, so now and then it loses one. */
  private async openPageAs(user: SceneUser, viewport: Viewport) {
    const storageState = await this.sessionOf(user);
    for (let attempt = 0; attempt < RESTORE_ATTEMPTS; attempt++) {
      const page = await this.openPage({ viewport, storageState, locale: this.device.locale });
      const restored = await page.context().storageState({ indexedDB: true });
      if (countRecords(restored) === countRecords(storageState)) return page;
      console.warn("  The browser lost its session, and is given it again.");
      await page.context().close();
    }
    throw new Error("The session could not be restored.");
  }

  private sessionOf(user: SceneUser) {
    const session = this.sessions.get(user) ?? this.startSession(user);
    this.sessions.set(user, session);
    // One slow sign-in must not fail every later scene of that user.
    session.catch(() => this.sessions.delete(user));
    return session;
  }

  private async startSession(user: SceneUser) {
    const page = await this.openPage({});
    // Playwright can't copy stored photos into another context, so this one must store none.
    await page.route(`${stack.url("bucket")}/**`, (route) => route.abort());
    await page.goto("/");
    await signIn(page, typeof user === "string" ? user : await user());
    const session = await page.context().storageState({ indexedDB: true });
    await page.context().close();
    return session;
  }

  private async openPage(options: BrowserContextOptions) {
    const context = await this.browser.newContext({
      ...options,
      baseURL: stack.url("app"),
      deviceScaleFactor: this.device.scale,
      reducedMotion: "reduce",
    });
    context.setDefaultTimeout(OPENING_TIMEOUT_MS);
    return context.newPage();
  }
}
