import { requireOptionalNativeModule } from "expo";

import type { Device } from "@/device/device";

async function readText(uri: string): Promise<string[]> {
  // Imported late, because the import throws where the native module is missing.
  const { extractTextFromImage } = await import("expo-text-extractor");
  return extractTextFromImage(uri);
}

export const readPlate: Device["readPlate"] = requireOptionalNativeModule("ExpoTextExtractor")
  ? readText
  : null;
