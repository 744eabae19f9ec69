import pLimit from "p-limit";

import { companyPhotoPrefix, type Owner } from "@/domain/photos/photo-keys";
import { noConnection } from "@/services/connection-errors";
import { diskFull } from "@/sync/file-format";
import { mirrorFolder } from "@/sync/folders";
import type { SyncServices } from "@/sync/sync-services";

const DOWNLOAD_DEADLINE_MS = 30_000;

/** What a thumbnail is taken to weigh until it is here. Real ones are smaller. */
const GUESSED_BYTES = 60_000;

/** Thumbnails kept on the phone, under a size cap. The system cannot purge them, unlike a cache. */
export class Thumbnails {
  private readonly folder: string;
  private readonly inTurn = pLimit(1);
  /** Of the files that are here, by path. */
  private readonly sizes = new Map<string, number>();
  private readonly arriving = new Map<string, Promise<void>>();
  private readonly downloads = new Set<AbortController>();
  /** Paths that may go when room is needed, the least wanted last. */
  private spare: string[] = [];
  private totalBytes = 0;
  private isMeasured = false;
  private isClosed = false;

  constructor(
    private readonly services: SyncServices,
    private readonly owner: Owner,
  ) {
    this.folder = `${mirrorFolder(owner)}/thumbnails`;
  }

  uriOf(key: string): Promise<string | null> {
    return this.services.files.uriOf(this.pathOf(key));
  }

  copyIn(key: string, uri: string): Promise<void> {
    return this.bringIn(key, (path) => this.services.files.copyIn(uri, path).catch(diskFull));
  }

  download(key: string, url: string): Promise<void> {
    return this.bringIn(key, async (path) => {
      const download = new AbortController();
      const deadline = setTimeout(() => download.abort(), DOWNLOAD_DEADLINE_MS);
      this.downloads.add(download);
      try {
        await this.services.files.download(url, path, download.signal);
      } catch {
        throw noConnection();
      } finally {
        clearTimeout(deadline);
        this.downloads.delete(download);
      }
    });
  }

  /**
   * Takes keys from most to least wanted, and gives back those that fit under the cap and are not
   * here yet. Nothing is removed until a more wanted thumbnail has arrived and needs the room.
   */
  plan(wanted: readonly string[]): Promise<string[]> {
    return this.inTurn(async () => {
      await this.measure();
      const missing: string[] = [];
      const beyondCap: string[] = [];
      const unwanted = new Set(this.sizes.keys());
      let room = this.services.thumbnailCapBytes;

      for (const key of wanted) {
        const path = this.pathOf(key);
        const isHere = unwanted.delete(path);
        room -= this.sizes.get(path) ?? GUESSED_BYTES;
        if (room >= 0 && !isHere) missing.push(key);
        if (room < 0 && isHere) beyondCap.push(path);
      }
      this.spare = [...beyondCap, ...unwanted];
      return missing;
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.downloads.forEach((download) => download.abort());
    await Promise.allSettled([...this.arriving.values()]);
  }

  private async bringIn(key: string, write: (path: string) => Promise<void>): Promise<void> {
    const path = this.pathOf(key);
    if (this.isClosed || this.sizes.has(path)) return;

    const arrival =
      this.arriving.get(path) ?? write(path).then(() => this.inTurn(() => this.admit(path)));
    this.arriving.set(path, arrival);
    await arrival.finally(() => this.arriving.delete(path));
  }

  private async admit(path: string): Promise<void> {
    await this.measure();
    await this.weigh(path);
    while (this.totalBytes > this.services.thumbnailCapBytes && this.sizes.has(path)) {
      await this.remove(this.spare.pop() ?? path);
    }
  }

  private async measure(): Promise<void> {
    if (this.isMeasured) return;
    for (const name of await this.services.files.list(this.folder)) {
      await this.weigh(`${this.folder}/${name}`);
    }
    this.isMeasured = true;
  }

  private async weigh(path: string): Promise<void> {
    if (this.sizes.has(path)) return;
    const bytes = await this.services.files.sizeOf(path);
    this.sizes.set(path, bytes);
    this.totalBytes += bytes;
  }

  private async remove(path: string): Promise<void> {
    await this.services.files.remove(path);
    this.totalBytes -= this.sizes.get(path) ?? 0;
    this.sizes.delete(path);
  }

  private pathOf(key: string): string {
    const name = key.slice(companyPhotoPrefix(this.owner.companyId).length).replaceAll("/", ".");
    return `${this.folder}/${name}`;
  }
}
