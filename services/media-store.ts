export interface MediaStore {
  /** Resolves only once the photo is stored. Putting the same key again is harmless. */
  put(localUri: string, key: string): Promise<void>;
  getUrl(key: string): Promise<string>;
}

/** Sends a file on this device over HTTP. */
export interface Uploader {
  sizeOf(uri: string): Promise<number>;
  /** Resolves with the HTTP status, an error status too. */
  put(
    uri: string,
    url: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<number>;
}
