import { AppError } from "@/domain/app-error";
import type { FileStore } from "@/services/file-store";
import type { MediaStore } from "@/services/media-store";
import { createPhotoWatcher } from "@/services/photo-watcher";

/** A stand-in for the bucket that keeps photos in the app's documents, where no other device sees them. */
export function createDocumentMediaStore(files: FileStore): MediaStore {
  return {
    put: (localUri, key) => files.copyIn(localUri, `media/${key}`),
    async getUrl(key) {
      const uri = await files.uriOf(`media/${key}`);
      if (!uri) throw new AppError("not-found", "That photo has not been stored.");
      return uri;
    },
    watch: createPhotoWatcher(async (keys) => {
      const uris = await Promise.all(keys.map((key) => files.uriOf(`media/${key}`)));
      return keys.filter((_, position) => uris[position]);
    }),
  };
}
