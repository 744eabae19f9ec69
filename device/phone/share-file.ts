import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedFile } from "@/device/device";

const FORMATS = {
  csv: { encoding: "utf8", mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  pdf: { encoding: "base64", mimeType: "application/pdf", UTI: "com.adobe.pdf" },
} as const;

/** The app that takes a file may read it long after the share sheet has closed, so it is kept here. */
function sharedFolder(): Directory {
  return new Directory(Paths.cache, "shared");
}

export async function shareFile({ name, format, content }: SharedFile): Promise<void> {
  const { encoding, mimeType, UTI } = FORMATS[format];
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name);
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, UTI });
}

export async function removeSharedFiles(): Promise<void> {
  if (sharedFolder().exists) sharedFolder().delete();
}
