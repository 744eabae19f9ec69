import { companyPhotoPrefix, type Owner } from "@/domain/photo-keys";
import { mirrorFolder } from "@/sync/folders";
import type { SyncServices } from "@/sync/sync-services";

const DOWNLOAD_DEADLINE_MS = 30_000;

/** What a thumbnail is taken to weigh until it is here. Real ones are smaller. */
const GUESSED_BYTES = 60_000;

/** Thumbnails kept on the phone, under a size cap. The system cannot purge them, unlike a cache. */
export class Thumbnails {
  private readonly folder: string;
  private sizes: Promise<Map<string, number>> | undefined;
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

  async copyIn(key: string, uri: string): Promise<void> {
    await this.services.files.copyIn(uri, this.pathOf(key));
    await this.admit(this.pathOf(key));
  }

  async download(key: string, url: string): Promise<void> {
    const signal = AbortSignal.timeout(DOWNLOAD_DEADLINE_MS);
    await this.services.files.download(url, this.pathOf(key), signal);
    await this.admit(this.pathOf(key));
  }

  /**
   * Takes keys from most to least wanted, and gives back those that fit under the cap and are not
   * here yet. Other thumbnails are removed only as far as their room is needed.
   */
  async makeRoomFor(wanted: readonly string[]): Promise<string[]> {
    const sizes = await this.sizesByPath();
    const fitting = new Set<string>();
    const missing: string[] = [];
    let room = this.services.thumbnailCapBytes;

    for (const key of wanted) {
      const path = this.pathOf(key);
      const bytes = sizes.get(path) ?? GUESSED_BYTES;
      if (bytes > room) continue;
      room -= bytes;
      fitting.add(path);
      if (!sizes.has(path)) missing.push(key);
    }
    for (const [path, bytes] of sizes) {
      if (fitting.has(path)) continue;
      if (bytes <= room) room -= bytes;
      else await this.remove(path);
    }
    return missing;
  }

  close(): void {
    this.isClosed = true;
  }

  private async admit(path: string): Promise<void> {
    const sizes = await this.sizesByPath();
    sizes.set(path, await this.services.files.sizeOf(path));
    const total = [...sizes.values()].reduce((sum, bytes) => sum + bytes, 0);
    if (this.isClosed || total > this.services.thumbnailCapBytes) await this.remove(path);
  }

  private async remove(path: string): Promise<void> {
    await this.services.files.remove(path);
    (await this.sizesByPath()).delete(path);
  }

  private sizesByPath(): Promise<Map<string, number>> {
    return (this.sizes ??= this.measure());
  }

  private async measure(): Promise<Map<string, number>> {
    const { files } = this.services;
    const sizes = new Map<string, number>();
    for (const name of await files.list(this.folder)) {
      const path = `${this.folder}/${name}`;
      sizes.set(path, await files.sizeOf(path));
    }
    return sizes;
  }

  private pathOf(key: string): string {
    const name = key.slice(companyPhotoPrefix(this.owner.companyId).length).replaceAll("/", ".");
    return `${this.folder}/${name}`;
  }
}
