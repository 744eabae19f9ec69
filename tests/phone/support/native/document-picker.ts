import path from "node:path";

import { disk } from "./disk";
import { phoneState } from "./phone-state";

interface Document {
  name: string;
  content: string | Buffer;
  mimeType?: string;
}

const state = phoneState(() => ({ picked: null as Document | null }));

/** The system's file picker. Unless told otherwise, the user closes it. */
export const documentPicker = {
  willPick(document: Document) {
    state.picked = document;
  },
};

export const nativeModule = {
  async getDocumentAsync() {
    if (!state.picked) return { canceled: true, assets: null };
    const { name, content, mimeType = "text/csv" } = state.picked;
    const uri = disk.addToCache(path.extname(name), content);
    return { canceled: false, assets: [{ uri, name, mimeType, size: Buffer.byteLength(content) }] };
  },
};
