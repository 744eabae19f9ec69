import UPNG from "@pdf-lib/upng";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { SaveFormat } from "expo-image-manipulator";

import { noRoom, resizePhoto, unreadableImage } from "@/device/resize-photo";

import { removeCached } from "./remove-cached";

const CAMERA_FORMATS = /\.(jpe?g|hei[cf])$/i;
/** A copy this small is enough to tell whether a picture has transparent parts. */
const SAMPLE_SIDE = 64;
/** The work is done in JavaScript, where a larger picture would freeze the screen for too long. */
const FILLED_SIDE = 800;
/** In a colour channel this is white, and in the alpha channel it is opaque. */
const FULL = 255;

interface Pixels {
  width: number;
  height: number;
  /** Red, green, blue and alpha for each pixel. */
  rgba: Uint8ClampedArray<ArrayBuffer>;
}

async function readPixels(uri: string, longestSide: number): Promise<Pixels> {
  const pngUri = await resizePhoto(uri, longestSide, SaveFormat.PNG);
  const bytes = await new File(pngUri).bytes().finally(() => removeCached(pngUri));
  const png = UPNG.decode(new Uint8Array(bytes).buffer);
  const frame = UPNG.toRGBA8(png)[0] ?? unreadableImage();
  return { width: png.width, height: png.height, rgba: new Uint8ClampedArray(frame) };
}

function isOpaque({ rgba }: Pixels): boolean {
  return rgba.every((value, index) => index % 4 !== 3 || value === FULL);
}

function blendWithWhite({ rgba }: Pixels): void {
  for (let alpha = 3; alpha < rgba.length; alpha += 4) {
    const opacity = (rgba[alpha] ?? FULL) / FULL;
    if (opacity === 1) continue;
    for (let colour = alpha - 3; colour < alpha; colour++) {
      rgba[colour] = (rgba[colour] ?? FULL) * opacity + FULL * (1 - opacity);
    }
    rgba[alpha] = FULL;
  }
}

/** expo-image-manipulator can paint a background only in a browser. */
export async function fillTransparency(uri: string): Promise<string> {
  if (CAMERA_FORMATS.test(uri) || isOpaque(await readPixels(uri, SAMPLE_SIDE))) return uri;

  const pixels = await readPixels(uri, FILLED_SIDE);
  blendWithWhite(pixels);
  const png = UPNG.encode([pixels.rgba.buffer], pixels.width, pixels.height, 0);
  const file = new File(Paths.cache, `${randomUUID()}.png`);
  try {
    file.write(new Uint8Array(png));
  } catch {
    noRoom();
  }
  return file.uri;
}
