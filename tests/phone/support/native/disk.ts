import { randomUUID } from "node:crypto";

import { phoneState } from "./phone-state";

/** The in-memory file system that expo-file-system ships for tests. */
export const memory = jest.requireActual(
  require.resolve("expo-file-system/package.json").replace("package.json", "mocks/FileSystem"),
);

const state = phoneState(() => {
  memory.__resetMockFileSystem();
  return { isFull: false, documentsFolder: String(memory.documentDirectory) };
});

for (const method of ["write", "copySync"]) {
  const original = memory.FileSystemFile.prototype[method];
  memory.FileSystemFile.prototype[method] = function (...args: unknown[]) {
    if (state.isFull) throw new Error("ENOSPC (No space left on device)");
    return original.apply(this, args);
  };
}

function filesUnder(folder: string): string[] {
  const entries: { uri: string; isDirectory: boolean }[] = new memory.FileSystemDirectory(
    folder,
  ).listAsRecords();
  return entries.flatMap(({ uri, isDirectory }) => (isDirectory ? filesUnder(uri) : [uri]));
}

export const disk = {
  documentsFolder: () => state.documentsFolder,
  documents: () => filesUnder(state.documentsFolder),
  cache: () => filesUnder(memory.cacheDirectory),
  read: (uri: string) => Buffer.from(new memory.FileSystemFile(uri).bytesSync()),
  write(uri: string, content: string | Uint8Array) {
    new memory.FileSystemFile(uri).write(content);
  },
  addToCache(extension: string, content: string | Uint8Array) {
    const uri = `${memory.cacheDirectory}${randomUUID()}${extension}`;
    disk.write(uri, content);
    return uri;
  },
  purgeCache() {
    for (const uri of disk.cache()) new memory.FileSystemFile(uri).delete();
  },
  /** Deleting the app does this to all of them. */
  removeDocuments(matching = /./) {
    const uris = disk.documents().filter((uri) => matching.test(uri));
    for (const uri of uris) new memory.FileSystemFile(uri).delete();
  },
  /** As iOS does with each update of the app. */
  moveDocuments() {
    const name = `document-${randomUUID()}`;
    new memory.FileSystemDirectory(state.documentsFolder).rename(name);
    state.documentsFolder = new URL(`../${name}/`, state.documentsFolder).href;
  },
  fillUp() {
    state.isFull = true;
  },
  freeUp() {
    state.isFull = false;
  },
};
