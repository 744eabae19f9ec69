import type { Page } from "@playwright/test";

import { LOOPBACK } from "@/dev/stack/ports";

/** Adds each uncaught error of the page to the list, and each request that it makes to a third party. */
export function watchForFaults(page: Page, faults: string[] = []) {
  page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
  page.on("request", (request) => {
    const { hostname, href } = new URL(request.url());
    if (hostname && hostname !== LOOPBACK) faults.push(`A request for ${href}`);
  });
  return faults;
}
