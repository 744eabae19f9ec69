import { requireOptionalNativeModule } from "expo";

import type { Device } from "@/device/device";
import { resizePhoto } from "@/device/resize-photo";

import { removeCached } from "./remove-cached";

/** Larger than a condition photo, so that small stamped digits stay legible. */
const LONGEST_SIDE = 2400;

async function readText(uri: string): Promise<string[]> {
  // Imported late, because the import throws where the native module is missing.
  const { extractTextFromImage } = await import("expo-text-extractor");
  // iOS stores a photo on its side with a note of the rotation, which its text reader ignores.
  const upright = await resizePhoto(uri, LONGEST_SIDE).finally(() => removeCached(uri));
  return extractTextFromImage(upright).finally(() => removeCached(upright));
}

export const readPlate: Device["readPlate"] = requireOptionalNativeModule("ExpoTextExtractor")
  ? readText
  : null;
