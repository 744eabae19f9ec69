import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedFile } from "@/device/device";

export async function shareCsv({ name, text }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
