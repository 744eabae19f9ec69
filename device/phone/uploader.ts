import { File } from "expo-file-system";

import type { Uploader } from "@/services/media-store";

export const phoneUploader: Uploader = {
  sizeOf: async (uri) => new File(uri).size,
  async put(uri, url, { headers, signal }) {
    const { status } = await new File(uri).upload(url, { httpMethod: "PUT", headers, signal });
    return status;
  },
};
