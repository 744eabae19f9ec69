import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { FileStore } from "@/services/file-store";

/** A phone's storage, on a temporary folder. Its URIs are plain paths. */
export class Disk {
  private readonly root = fs.mkdtempSync(path.join(tmpdir(), "toolhand-"));
  private readonly cache = path.join(this.root, "cache");
  documents = path.join(this.root, "documents");
  /** How many more files fit. */
  room = Infinity;

  constructor() {
    fs.mkdirSync(this.documents);
  }

  pathOf(file: string) {
    return path.join(this.documents, file);
  }

  /** Every file in documents whose path matches. */
  find(pattern: RegExp) {
    return fs
      .readdirSync(this.documents, { recursive: true, encoding: "utf8" })
      .filter((file) => pattern.test(file) && fs.statSync(this.pathOf(file)).isFile());
  }

  bytesIn(pattern: RegExp) {
    return this.find(pattern).reduce((sum, file) => sum + fs.statSync(this.pathOf(file)).size, 0);
  }

  rewrite(pattern: RegExp, change: (text: string) => string) {
    const files = this.find(pattern).map((file) => this.pathOf(file));
    if (files.length === 0) throw new Error(`No file matches ${pattern}.`);
    for (const file of files) fs.writeFileSync(file, change(fs.readFileSync(file, "utf8")));
  }

  delete(pattern: RegExp) {
    for (const file of this.find(pattern)) fs.rmSync(this.pathOf(file));
  }

  addToCache(content: Buffer) {
    const uri = path.join(this.cache, randomUUID());
    fs.mkdirSync(this.cache, { recursive: true });
    fs.writeFileSync(uri, content);
    return uri;
  }

  purgeCache() {
    fs.rmSync(this.cache, { recursive: true });
  }

  /** As iOS does at each update. */
  moveDocuments() {
    const moved = path.join(this.root, randomUUID());
    fs.renameSync(this.documents, moved);
    this.documents = moved;
  }

  erase() {
    fs.rmSync(this.root, { recursive: true, force: true });
  }

  fileStore(reroute = (url: string) => url): FileStore {
    const exists = (file: string) => fs.existsSync(this.pathOf(file));
    return {
      readText: async (file) => (exists(file) ? fs.readFileSync(this.pathOf(file), "utf8") : null),
      writeText: async (file, text) => this.write(file, text),
      list: async (folder) => (exists(folder) ? fs.readdirSync(this.pathOf(folder)) : []),
      remove: async (file) => {
        if (exists(file)) this.room += 1;
        fs.rmSync(this.pathOf(file), { force: true });
      },
      removeFolder: async (folder) =>
        fs.rmSync(this.pathOf(folder), { recursive: true, force: true }),
      copyIn: async (uri, file) => this.write(file, fs.readFileSync(uri)),
      download: async (url, file, signal) => {
        const response = await fetch(reroute(url), { signal });
        if (!response.ok) throw new Error(`The download gave status ${response.status}.`);
        this.write(file, Buffer.from(await response.arrayBuffer()));
      },
      uriOf: async (file) => (exists(file) ? this.pathOf(file) : null),
      sizeOf: async (file) => (exists(file) ? fs.statSync(this.pathOf(file)).size : 0),
    };
  }

  private write(file: string, content: string | Buffer) {
    if (this.room <= 0) throw new Error("ENOSPC (No space left on device)");
    this.room -= 1;
    const part = path.join(this.root, "part");
    fs.writeFileSync(part, content);
    fs.mkdirSync(path.dirname(this.pathOf(file)), { recursive: true });
    fs.renameSync(part, this.pathOf(file));
  }
}
