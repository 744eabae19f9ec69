import { renderPicture } from "@/dev/demo/pictures/render";
import { installDrawnCamera, showToCamera } from "@/tests/screenshots/drawn-camera";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, press, see, type } from "@/tests/screenshots/steps";

const scene = (name, path, ...steps): Scene => ({
  name,
  as: "marco@demo.test",
  path,
  prepare: installDrawnCamera,
  steps: inOrder(...steps),
});

async function pointAtDrill(page) {
  const drill = {
    subject: "damagedHammerDrill",
    brand: "DeWalt",
    backdrop: "brick",
    framing: "distant",
  } as const;
  await showToCamera(page, await renderPicture(drill, 800));
}

const typeCode = (code) => inOrder(press("Type a code"), type("Code", code), press("Find tool"));

export const scenes: Scene[] = [
  scene("broken", "/tools/hammer-drill", see("Reported broken")),
  scene("missing", "/tools/work-light-2", see("Missing. Seen it?")),
  scene("report", "/tools/impact-driver-2", press("Report problem"), press("Broken", "radio")),
  scene("fixed", "/tools/hammer-drill", press(/^Fixed/), see("Is it fixed?")),
  scene("take-it", "/tools/hammer-drill", press("Take it"), pointAtDrill, see(/to take it$/)),
  scene("found-it", "/scan", typeCode("K07AD2141"), see("Found it?")),
  scene("tray", "/scan", press("Several", "tab"), typeCode("DW-4471"), see("1 tool scanned")),
  scene("load", "/transfer/hammer-drill,work-light-2,level", see(/so it is left out/)),
  scene("selection", "/inventory?status=broken", press("Select"), press(/^Select all/)),
  {
    ...scene("feed", "/activity?holder=harbor-clinic", see(/reported it broken/)),
    as: "dana@demo.test",
  },
];
