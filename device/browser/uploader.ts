import type { Uploader } from "@/services/media-store";

import { blobAt } from "./files";

export const browserUploader: Uploader = {
  sizeOf: async (uri) => (await blobAt(uri)).size,
  async put(uri, url, { headers, signal }) {
    const { status } = await fetch(url, {
      method: "PUT",
      body: await blobAt(uri),
      headers,
      signal,
    });
    return status;
  },
};
