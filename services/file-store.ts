/** The app's own lasting storage. Paths are relative, because iOS moves the folder at each update. */
export interface FileStore {
  readText(path: string): Promise<string | null>;
  /** All or nothing: after a crash the file holds its old text or its new text. */
  writeText(path: string, text: string): Promise<void>;
  /** The names of the files and folders directly inside. */
  list(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Copies in a file from elsewhere on the device, such as the cache that the camera writes to. */
  copyIn(uri: string, path: string): Promise<void>;
  /** All or nothing, and it rejects on an error status. */
  download(url: string, path: string, signal: AbortSignal): Promise<void>;
  /** An address that an image or an upload can read, or null when there is no such file. */
  uriOf(path: string): Promise<string | null>;
  sizeOf(path: string): Promise<number>;
}

/** Runs tasks one at a time, in the order given. */
export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/**
 * Gives a way to work on a folder with nobody else changing it. If someone else may have changed it
 * since the last task, `reload` is called before the next.
 */
export type LockFolder = (folder: string, reload: () => Promise<void>) => InTurn;
