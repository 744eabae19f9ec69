import type { Page } from "@playwright/test";

import { stopLinkFor } from "@/functions/reminders/mail-switch";
import { readSettings } from "@/functions/settings";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, press, see } from "@/tests/screenshots/steps";
import { testBackend } from "@/tests/support/backend";
import { makeUser } from "@/tests/support/company";

async function openStopLink(page: Page) {
  const backend = testBackend({ settings: readSettings(process.env).server });
  const link = stopLinkFor(backend, (await makeUser(backend)).id);
  await page.goto(`/stop-mail?${new URLSearchParams(link)}`);
}

export const scenes: Scene[] = [
  { name: "switch", as: "marco@demo.test", path: "/settings", steps: see("Morning email") },
  { name: "stop link", steps: inOrder(openStopLink, see("Stop the morning email?")) },
  { name: "stopped", steps: inOrder(openStopLink, press("Stop the email"), see("is off")) },
  {
    name: "damaged link",
    as: "marco@demo.test",
    path: "/stop-mail",
    steps: inOrder(press("Stop the email"), see("This link doesn't work")),
  },
];
