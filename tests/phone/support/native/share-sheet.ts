import path from "node:path";

import { Share } from "react-native";

import { disk } from "./disk";
import { phoneState } from "./phone-state";

/** What the app has handed to the system's share sheet. */
export const shareSheet = phoneState(() => ({
  files: [] as { name: string; mimeType?: string; text: string }[],
  messages: [] as (string | undefined)[],
}));

Share.share = async ({ message }) => {
  shareSheet.messages.push(message);
  return { action: Share.sharedAction };
};

export const nativeModule = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    const name = decodeURIComponent(path.basename(uri));
    shareSheet.files.push({ name, mimeType, text: disk.read(uri).toString() });
  },
};
