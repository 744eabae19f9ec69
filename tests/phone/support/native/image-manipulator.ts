import sharp, { type Sharp } from "sharp";

import { disk } from "./disk";

class ImageRef {
  private isReleased = false;

  constructor(
    private readonly pixels: Buffer,
    readonly width: number,
    readonly height: number,
  ) {}

  open() {
    if (this.isReleased) throw new Error("Cannot use an image that was released");
    return sharp(this.pixels, { raw: { width: this.width, height: this.height, channels: 4 } });
  }

  async saveAsync({ compress = 1, format = "jpeg" } = {}) {
    // As on Android, a JPEG shows what was transparent as black.
    const quality = Math.round(compress * 100);
    const image = format === "png" ? this.open().png() : this.open().flatten().jpeg({ quality });
    const uri = disk.addToCache(`.${format}`, await image.toBuffer());
    return { uri, width: this.width, height: this.height };
  }

  release() {
    this.isReleased = true;
  }
}

class Context {
  constructor(private readonly image: Sharp) {}

  resize({ width, height }: { width?: number | null; height?: number | null }) {
    this.image.resize(width, height, { fit: width && height ? "fill" : "inside" });
    return this;
  }

  rotate(degrees: number) {
    this.image.rotate(degrees);
    return this;
  }

  async renderAsync() {
    const raw = this.image.clone().ensureAlpha().raw();
    const { data, info } = await raw.toBuffer({ resolveWithObject: true });
    return new ImageRef(data, info.width, info.height);
  }

  release() {}
}

export const nativeModule = {
  Context,
  manipulate: (source: string | ImageRef) =>
    new Context(typeof source === "string" ? sharp(disk.read(source)).autoOrient() : source.open()),
};
