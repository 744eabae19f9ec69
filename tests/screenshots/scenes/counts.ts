import type { Page } from "@playwright/test";

import { installDrawnCamera, refuseCamera, showToCamera } from "@/tests/screenshots/drawn-camera";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, press, see } from "@/tests/screenshots/steps";
import { frameWithBarcode } from "@/tests/support/barcode";

const dana = "dana@demo.test";
const atCount = { as: dana, path: "/count/cedar-ridge", prepare: installDrawnCamera };

async function countSome(page: Page) {
  await page.getByRole("checkbox").first().click();
  await see(/^1 of /)(page);
  await page.keyboard.type("ZX-9000\n");
  await showToCamera(page, await frameWithBarcode("qrcode", "QR-0016"));
  await see("Extra · 1")(page);
}

const finish = inOrder(countSome, press("Finish"), see("Save count"));

export const scenes: Scene[] = [
  { ...atCount, name: "counting", steps: countSome },
  {
    name: "no camera",
    as: dana,
    path: "/count/truck-4",
    prepare: refuseCamera,
    steps: see("Tap photos"),
  },
  { ...atCount, name: "leaving", steps: inOrder(countSome, press("Close"), see("Pause count")) },
  {
    ...atCount,
    name: "finish",
    steps: inOrder(finish, (page) => page.getByRole("checkbox").first().click()),
  },
  {
    ...atCount,
    name: "finish extra",
    steps: inOrder(finish, async (page) => {
      await page.getByRole("checkbox", { name: "Listed" }).click();
      await page.getByText("ZX-9000").scrollIntoViewIfNeeded();
    }),
  },
  { name: "last counted", as: dana, path: "/projects/mill-street", steps: see("Last counted") },
  {
    name: "ask",
    as: dana,
    path: "/projects/truck-4",
    steps: inOrder(press(/is asked to count/), see("Who counts")),
  },
  {
    name: "result",
    as: dana,
    path: "/activity?kind=checks&holder=tom",
    steps: inOrder(press(/counted the tools/), see("Hide the tools")),
  },
];
