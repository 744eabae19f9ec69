import type { Page, Request } from "@playwright/test";

import { stack } from "@/tests/support/stack";

const QUIET_MS = 400;
const MAX_CHECKS = 12;

/**
 * Returns a function that waits until the page has stopped changing and its photos have arrived.
 * It gives up in silence, since a scene may be about something that never finishes.
 */
export function watchActivity(page: Page) {
  const open = new Set<Request>();
  page.on("request", (request) => {
    const isAListener = request.url().startsWith(stack.url("firestore"));
    if (!isAListener) open.add(request);
  });
  page.on("requestfinished", (request) => open.delete(request));
  page.on("requestfailed", (request) => open.delete(request));

  return async function untilStill() {
    let before = await page.innerHTML("body");
    for (let check = 0; check < MAX_CHECKS; check++) {
      await page.waitForTimeout(QUIET_MS);
      const now = await page.innerHTML("body");
      if (now === before && open.size === 0) return;
      before = now;
    }
  };
}
