import type { Page } from "@playwright/test";

import { installDrawnCamera, showToCamera } from "@/tests/screenshots/drawn-camera";
import type { Scene } from "@/tests/screenshots/scene";
import { frameWithBarcode } from "@/tests/support/barcode";

const as = "dana@demo.test";
const inRound = { as, path: "/tag-and-photograph", prepare: installDrawnCamera };

async function scanNewSticker(page: Page) {
  await showToCamera(page, await frameWithBarcode("qrcode", "QR-0099"));
  await page.getByText("Which tool is it on?").waitFor();
}

export const scenes: Scene[] = [
  { as, name: "no photo", path: "/inventory?noPhoto=yes" },
  { as, name: "borrowed photo", path: "/tools/level-2" },
  { ...inRound, name: "scan" },
  { ...inRound, name: "pick the tool", steps: scanNewSticker },
  {
    ...inRound,
    name: "shoot",
    async steps(page) {
      await page.getByRole("button", { name: "Photo only" }).click();
      await page.getByRole("dialog").getByRole("button", { name: "Wheelbarrow" }).click();
      await page.getByText("Photograph the whole tool").waitFor();
    },
  },
];
