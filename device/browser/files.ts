import { createStore, del, get, promisifyRequest, set } from "idb-keyval";

import type { FileStore } from "@/services/file-store";

const store = createStore("toolhand", "files");
const objectUrls = new Map<string, string>();

export async function blobAt(uri: string, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(uri, { signal, cache: "no-store" });
  if (!response.ok) throw new Error(`Fetching a file gave status ${response.status}.`);
  return response.blob();
}

function pathsUnder(folder: string): Promise<IDBValidKey[]> {
  const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
  return store("readonly", (files) => promisifyRequest(files.getAllKeys(range)));
}

async function remove(path: string): Promise<void> {
  await del(path, store);
  URL.revokeObjectURL(objectUrls.get(path) ?? "");
  objectUrls.delete(path);
}

/** Files as IndexedDB values, keyed by path: text as strings and photos as blobs. */
export const browserFiles: FileStore = {
  readText: async (path) => (await get<string>(path, store)) ?? null,
  writeText: (path, text) => set(path, text, store),
  async list(folder) {
    const paths = await pathsUnder(folder);
    const names = paths.map((path) =>
      String(path)
        .slice(folder.length + 1)
        .replace(/\/.*/, ""),
    );
    return [...new Set(names)];
  },
  remove,
  async removeFolder(folder) {
    await Promise.all((await pathsUnder(folder)).map((path) => remove(String(path))));
  },
  copyIn: async (uri, path) => set(path, await blobAt(uri), store),
  download: async (url, path, signal) => set(path, await blobAt(url, signal), store),
  async uriOf(path) {
    const blob = await get<Blob>(path, store);
    if (!blob) return null;
    const uri = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, uri);
    return uri;
  },
  sizeOf: async (path) => (await get<Blob>(path, store))?.size ?? 0,
};

export async function swapLockHolder(
  folder: string,
  holderId: string,
): Promise<string | undefined> {
  const path = `${folder}/lock-holder`;
  const lastHolderId = await get<string>(path, store);
  // With storage full, leaving no name makes every tab reload at each turn.
  if (lastHolderId !== holderId) await set(path, holderId, store).catch(() => del(path, store));
  return lastHolderId;
}
