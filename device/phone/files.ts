import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/services/file-store";

/*
 * A write can stop half-way, and a move deletes its target first. So a file is filled as "x.part",
 * becomes "x.whole" once complete, and only then replaces "x". After a crash a ".part" is ignored
 * and a ".whole" finishes its move.
 */
const PART = ".part";
const WHOLE = ".whole";

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function recovered(path: string): File {
  const whole = fileAt(path + WHOLE);
  if (whole.exists) whole.moveSync(fileAt(path), { overwrite: true });
  return fileAt(path);
}

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A `fill` that is not asynchronous is followed at once by the move, so no other write slips in. */
async function replace(path: string, fill: (part: File) => Promise<unknown> | void): Promise<void> {
  const part = fileAt(path + PART);
  part.parentDirectory.create({ intermediates: true, idempotent: true });
  removeIfThere(part);
  try {
    const filling = fill(part);
    if (filling) await filling;
  } catch (error) {
    removeIfThere(part);
    throw error;
  }
  recovered(path);
  part.moveSync(fileAt(path + WHOLE));
  recovered(path);
}

export const phoneFiles: FileStore = {
  async readText(path) {
    const file = recovered(path);
    // Read at once, so that no replacement can slip in between the look and the read.
    return file.exists ? file.textSync() : null;
  },
  writeText: (path, text) => replace(path, (part) => part.write(text)),
  async list(path) {
    const folder = new Directory(Paths.document, path);
    const names = (folder.exists ? folder.list() : [])
      .map(({ name }) => (name.endsWith(WHOLE) ? name.slice(0, -WHOLE.length) : name))
      .filter((name) => !name.endsWith(PART));
    return [...new Set(names)];
  },
  remove: async (path) => removeIfThere(recovered(path)),
  removeFolder: async (path) => removeIfThere(new Directory(Paths.document, path)),
  copyIn: (uri, path) => replace(path, (part) => new File(uri).copy(part)),
  download: (url, path, signal) =>
    replace(path, (part) => File.downloadFileAsync(url, part, { signal })),
  async uriOf(path) {
    const file = recovered(path);
    return file.exists ? file.uri : null;
  },
  sizeOf: async (path) => recovered(path).size,
};
