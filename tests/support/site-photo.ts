import sharp from "sharp";

import { PHOTO_LONGEST_SIDE, THUMBNAIL_LONGEST_SIDE } from "@/domain/limits";

const [WIDTH, HEIGHT] = [PHOTO_LONGEST_SIDE, (PHOTO_LONGEST_SIDE * 3) / 4];
const APP_QUALITY = { quality: 75 };

function grain(size: number, sigma: number) {
  const noise = { type: "gaussian", mean: 128, sigma } as const;
  const create = {
    width: WIDTH / size,
    height: HEIGHT / size,
    channels: 3,
    background: "gray",
    noise,
  } as const;
  return sharp({ create }).resize(WIDTH, HEIGHT).png({ compressionLevel: 0 }).toBuffer();
}

/** As heavy as a photo of gravel and plywood: it has detail at every scale, so its thumbnail is too. */
export async function aSitePhoto() {
  const [coarse, ...finer] = await Promise.all([grain(40, 40), grain(8, 20), grain(1, 17)]);
  const full = await sharp(coarse)
    .composite(finer.map((input) => ({ input, blend: "overlay" })))
    .jpeg(APP_QUALITY)
    .toBuffer();
  const thumbnail = await sharp(full).resize(THUMBNAIL_LONGEST_SIDE).jpeg(APP_QUALITY).toBuffer();
  return { full, thumbnail };
}
