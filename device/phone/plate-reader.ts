import { requireOptionalNativeModule } from "expo";
import { ImageManipulator } from "expo-image-manipulator";

import type { Device } from "@/device/device";

/** iOS stores a photo on its side with a note of the rotation, which its text reader ignores. */
async function uprightCopyOf(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const copy = await image.saveAsync().finally(() => image.release());
  return copy.uri;
}

async function readText(uri: string): Promise<string[]> {
  // Imported late, because the import throws where the native module is missing.
  const { extractTextFromImage } = await import("expo-text-extractor");
  return extractTextFromImage(await uprightCopyOf(uri));
}

export const readPlate: Device["readPlate"] = requireOptionalNativeModule("ExpoTextExtractor")
  ? readText
  : null;
