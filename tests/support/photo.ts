import sharp from "sharp";

export interface PhotoSize {
  width?: number;
  height?: number;
}

/** A JPEG as a camera would give it. */
export function aPhoto({ width = 640, height = 480 }: PhotoSize = {}) {
  return sharp({ create: { width, height, channels: 3, background: "#C9A227" } })
    .withExif({ IFD0: { Make: "Test camera" } })
    .jpeg()
    .toBuffer();
}

/** A maker's product picture: a black square on a transparent ground. */
export function aCutOut() {
  return sharp({ create: { width: 96, height: 96, channels: 4, background: "black" } })
    .extend({ top: 96, bottom: 96, left: 96, right: 96, background: "transparent" })
    .png()
    .toBuffer();
}

/** From 0 for black to 255 for white. */
export async function shadesOf(picture: Buffer | ArrayBuffer) {
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { corner: data[0], middle: data[(info.height / 2) * info.width + info.width / 2] };
}
