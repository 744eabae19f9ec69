import path from "node:path";

import { disk } from "./disk";
import { phoneState } from "./phone-state";

/** The files that the app has handed to the system's share sheet. */
export const shareSheet = phoneState(() => ({
  files: [] as { name: string; mimeType?: string; text: string }[],
}));

export const nativeModule = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    const name = decodeURIComponent(path.basename(uri));
    shareSheet.files.push({ name, mimeType, text: disk.read(uri).toString() });
  },
};
