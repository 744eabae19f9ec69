import {
  describeRefusal,
  PHOTO_DAMAGED,
  PHOTO_MISSING,
  type Refusal,
} from "@/domain/queue/refusal";
import { AppError } from "@/domain/app-error";
import { MAX_PHOTO_BYTES } from "@/domain/limits";
import {
  type Owner,
  ownPhotoPrefix,
  photoKeyFor,
  thumbnailKeyOf,
} from "@/domain/photos/photo-keys";
import type { QueueStore } from "@/stores/queue-store";
import { diskFull } from "@/sync/file-format";
import { outboxFolder } from "@/sync/folders";
import type { SyncServices } from "@/sync/sync-services";

/** An empty file with this ending stands beside each photo that has reached the bucket. */
const UPLOADED = ".uploaded";

/** A photo's id ends with its size and its thumbnail's, so a file that was cut short can be told. */
function expectedSizeOf(key: string): number | null {
  const [, full, thumbnail, isThumbnail] = /_(\d+)_(\d+)(\.thumb)?\.jpg$/.exec(key) ?? [];
  return full ? Number(isThumbnail ? thumbnail : full) : null;
}

export interface ResizedPhoto {
  fullUri: string;
  thumbnailUri: string;
}

/** Photos taken on this phone that a queued item or a draft still needs. */
export class OwnPhotos {
  private readonly folder: string;
  private readonly prefix: string;
  private readonly uploads = new AbortController();

  constructor(
    private readonly services: SyncServices,
    private readonly owner: Owner,
    private readonly store: QueueStore,
  ) {
    this.folder = `${outboxFolder(owner)}/photos`;
    this.prefix = ownPhotoPrefix(owner);
  }

  async load(): Promise<void> {
    const names = await this.services.files.list(this.folder);
    const keys = names
      .filter((name) => name.endsWith(UPLOADED))
      .map((name) => this.prefix + name.slice(0, -UPLOADED.length));
    if (keys.every((key) => this.isUploaded(key))) return;
    this.store.setState(({ uploaded }) => ({ uploaded: new Set([...uploaded, ...keys]) }));
  }

  /** Takes a photo out of the cache, which the system may purge, and gives it its key. */
  async keep({ fullUri, thumbnailUri }: ResizedPhoto): Promise<string> {
    const { files, now, newId, sizeOfUri } = this.services;
    const sizes = await Promise.all([sizeOfUri(fullUri), sizeOfUri(thumbnailUri)]);
    const key = photoKeyFor(this.owner, `${now()}-${newId()}_${sizes.join("_")}`);
    await files.copyIn(fullUri, this.pathOf(key)).catch(diskFull);
    await files.copyIn(thumbnailUri, this.pathOf(thumbnailKeyOf(key))).catch(diskFull);
    return key;
  }

  async keysTakenBefore(time: number): Promise<string[]> {
    const names = await this.services.files.list(this.folder);
    const ids = new Set(names.map((name) => name.replace(/\..*/, "")));
    return [...ids]
      .filter((id) => Number.parseInt(id, 10) < time)
      .map((id) => photoKeyFor(this.owner, id));
  }

  async uriOf(key: string): Promise<string | null> {
    return key.startsWith(this.prefix) ? this.services.files.uriOf(this.pathOf(key)) : null;
  }

  isUploaded(key: string): boolean {
    return this.store.getState().uploaded.has(key);
  }

  /** By key, for the photos that are not fit to send. A missing full photo's thumbnail stands in for it. */
  async findProblems(photoKeys: readonly string[]): Promise<Map<string, Refusal>> {
    const problems = new Map<string, Refusal>();
    for (const key of new Set(photoKeys)) {
      const [thumbnail, full] = await Promise.all([
        this.check(thumbnailKeyOf(key)),
        this.check(key),
      ]);
      const problem = thumbnail ?? (full === PHOTO_MISSING ? null : full);
      if (problem) problems.set(key, problem);
    }
    return problems;
  }

  async upload(key: string): Promise<void> {
    if (this.isUploaded(key)) return;
    const [uri, problem] = await Promise.all([this.uriOf(key), this.check(key)]);
    if (!uri || problem) throw new AppError("bad-photo", describeRefusal(problem ?? PHOTO_MISSING));

    await this.services.media.put(uri, key, this.uploads.signal);
    // Without the mark the photo is only put again after a restart, so a full disk stops nothing.
    await Promise.allSettled([this.services.files.writeText(this.pathOf(key) + UPLOADED, "")]);
    this.store.setState(({ uploaded }) => ({ uploaded: new Set(uploaded).add(key) }));
  }

  /** Ends the uploads that are under way, and lets no other start. */
  stopUploads(): void {
    this.uploads.abort();
  }

  async remove(photoKeys: readonly string[]): Promise<void> {
    const own = photoKeys.filter((key) => key.startsWith(this.prefix));
    const keys = new Set(own.flatMap((key) => [key, thumbnailKeyOf(key)]));
    if (keys.size === 0) return;

    for (const key of keys) {
      await this.services.files.remove(this.pathOf(key));
      await this.services.files.remove(this.pathOf(key) + UPLOADED);
    }
    this.store.setState(({ uploaded }) => ({
      uploaded: new Set([...uploaded].filter((key) => !keys.has(key))),
    }));
  }

  private async check(key: string): Promise<Refusal | null> {
    if (this.isUploaded(key)) return null;
    if (!(await this.uriOf(key))) return PHOTO_MISSING;
    const bytes = await this.services.files.sizeOf(this.pathOf(key));
    const isWhole = bytes > 0 && bytes === (expectedSizeOf(key) ?? bytes);
    return isWhole && bytes <= MAX_PHOTO_BYTES ? null : PHOTO_DAMAGED;
  }

  private pathOf(key: string): string {
    return `${this.folder}/${key.slice(this.prefix.length)}`;
  }
}
