import sharp from "sharp";

import { renderPicture } from "@/dev/demo/pictures/render";
import { installDrawnCamera, showToCamera } from "@/tests/screenshots/drawn-camera";
import { photograph } from "@/tests/screenshots/hand-over";
import type { Scene } from "@/tests/screenshots/scene";
import { see } from "@/tests/screenshots/steps";
import { FRAME } from "@/tests/support/barcode";

// The screens in docs/images/.

const phone = { as: "marco@demo.test", widths: [390] };

async function aimedAtAGenerator() {
  const picture = await renderPicture(
    { subject: "generator", brand: "Generac", backdrop: "studs", framing: "distant" },
    FRAME.width,
  );
  return sharp(picture).resize(FRAME).png().toBuffer();
}

export const scenes: Scene[] = [
  { ...phone, name: "inventory", path: "/inventory", steps: see("Angle grinder") },
  {
    ...phone,
    name: "transfer",
    path: "/transfer/circular-saw",
    async steps(page) {
      await page.getByRole("radio", { name: "Harbor Clinic" }).click();
      await photograph(page, "circularSaw");
      await page.getByRole("checkbox", { name: "Tomorrow" }).click();
      await page.getByText("Circular saw").last().scrollIntoViewIfNeeded();
    },
  },
  { ...phone, name: "to do", path: "/to-do", steps: see("3 tools from Priya Nair") },
  {
    ...phone,
    name: "count",
    path: "/count/cedar-ridge",
    prepare: installDrawnCamera,
    async steps(page) {
      await showToCamera(page, await aimedAtAGenerator());
      await page.getByRole("checkbox", { name: /Generator/ }).click();
      await see(/^1 of /)(page);
    },
  },
  {
    name: "office",
    as: "dana@demo.test",
    widths: [1280],
    path: "/activity",
    steps: see("3 tools"),
  },
];
