import { blobAt } from "./files";

export async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await blobAt(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}
