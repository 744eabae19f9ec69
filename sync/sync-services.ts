import type { FileStore } from "@/services/file-store";
import type { FirebaseClient } from "@/services/firebase";
import type { MediaStore } from "@/services/media-store";

/** Everything that sync/ needs from the world outside it. */
export interface SyncServices {
  firebase: FirebaseClient;
  media: MediaStore;
  files: FileStore;
  /** How much room kept thumbnails may take. */
  thumbnailCapBytes: number;
  now: () => number;
  newId: () => string;
}
