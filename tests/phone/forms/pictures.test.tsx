import sharp from "sharp";

import { camera, disk, screen, tap } from "@/tests/phone/support";
import { outboxFiles } from "@/tests/phone/support/hand-over";
import { aCompanyWithASaw, openAddTool } from "@/tests/phone/support/tool-form";
import { aCutOut, aPhoto, shadesOf } from "@/tests/support/photo";

/** Gives the full-size photo that the form keeps. */
async function chooseFromLibrary(picture: Buffer) {
  await openAddTool((await aCompanyWithASaw()).field);
  camera.willTake(picture);
  await tap("From library");
  await screen.findByLabelText("View photo 1");
  return disk.read(outboxFiles("photos").sort()[0]);
}

test("a transparent picture is kept on white", async () => {
  const kept = await chooseFromLibrary(await aCutOut());

  expect(await shadesOf(kept)).toEqual({ corner: 255, middle: 0 });
});

test("a transparent picture leaves no copy in the cache", async () => {
  await chooseFromLibrary(await aCutOut());

  expect(disk.cache()).toEqual([]);
});

test("a screenshot is kept as large as a photo", async () => {
  const screenshot = sharp(await aPhoto({ width: 1000, height: 2000 })).png();

  const kept = await chooseFromLibrary(await screenshot.toBuffer());

  expect(await sharp(kept).metadata()).toMatchObject({ format: "jpeg", height: 1600 });
});
