import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedFile } from "@/device/device";

const FORMATS = {
  csv: { encoding: "utf8", mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  pdf: { encoding: "base64", mimeType: "application/pdf", UTI: "com.adobe.pdf" },
} as const;

export async function shareFile({ name, format, content }: SharedFile): Promise<void> {
  const { encoding, mimeType, UTI } = FORMATS[format];
  const file = new File(Paths.cache, name);
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, UTI });
}
