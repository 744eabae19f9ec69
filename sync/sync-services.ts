import type { FileStore, LockFolder } from "@/services/file-store";
import type { FirebaseClient } from "@/services/firebase";
import type { MediaStore } from "@/services/media-store";

/** Everything that sync/ needs from the world outside it. */
export interface SyncServices {
  firebase: FirebaseClient;
  media: MediaStore;
  files: FileStore;
  lockFolder: LockFolder;
  /** In bytes, of a file outside `files`, such as a photo that was just taken. */
  sizeOfUri: (uri: string) => Promise<number>;
  /** How much room kept thumbnails may take. */
  thumbnailCapBytes: number;
  /** Deletes the device's copies of exports and reports, if it keeps any. */
  removeSharedFiles: (() => Promise<void>) | null;
  now: () => number;
  /** Counts up while the app runs, whatever is done to the clock. */
  uptimeMs: () => number;
  newId: () => string;
}
