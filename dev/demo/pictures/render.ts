import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { scratchPath } from "@/dev/stack/paths";

import { drawPicture, type Picture } from "./picture";

const CACHE = scratchPath("demo-pictures");

/** A JPEG of the picture. The cache is keyed by the drawing itself, so an edit is never stale. */
export async function renderPicture(picture: Picture, width: number): Promise<Buffer<ArrayBuffer>> {
  const svg = drawPicture(picture);
  const file = path.join(CACHE, `${createHash("sha256").update(svg).digest("hex")}-${width}.jpg`);
  if (!existsSync(file)) {
    const unfinished = path.join(CACHE, randomUUID());
    await mkdir(CACHE, { recursive: true });
    await sharp(Buffer.from(svg))
      .resize({ width })
      .jpeg({ quality: 85, chromaSubsampling: "4:4:4" })
      .toFile(unfinished);
    await rename(unfinished, file);
  }
  return readFile(file);
}
