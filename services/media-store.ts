import type { Stop } from "./listen";

/** Whether the store has a photo. It is unknown until checked, and whenever a check fails. */
export type Presence = "stored" | "absent" | "unknown";

export interface MediaStore {
  /** Resolves only once the photo is stored. Putting the same key again is harmless. */
  put(localUri: string, key: string, stop?: AbortSignal): Promise<void>;
  getUrl(key: string): Promise<string>;
  /** Reports what is known of a photo, and then each change until it is stored. */
  watch(key: string, onChange: (presence: Presence) => void): Stop;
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
