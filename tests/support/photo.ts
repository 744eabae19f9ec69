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
