import type { Owner } from "@/domain/photo-keys";
import { photosOf, type QueueItem } from "@/domain/queue-item";
import { dependentsOf } from "@/domain/queue-rules";
import { createQueueStore } from "@/stores/queue-store";
import { outboxFolder, userFolder } from "@/sync/folders";
import type { SyncServices } from "@/sync/sync-services";

import { Drafts } from "./drafts";
import { OwnPhotos } from "./own-photos";
import { Queue } from "./queue";

/** A younger photo may be on its way into a draft, here or in another browser tab. */
const STRAY_PHOTO_AGE_MS = 24 * 60 * 60_000;

/** One user's unsent work in one company. It needs no network and outlives a sign-out. */
export class Outbox {
  readonly store = createQueueStore();
  readonly queue: Queue;
  readonly drafts: Drafts;
  readonly photos: OwnPhotos;

  constructor(
    private readonly services: SyncServices,
    owner: Owner,
  ) {
    this.queue = new Queue(services.files, `${outboxFolder(owner)}/queue`, this.store);
    this.drafts = new Drafts(services.files, `${outboxFolder(owner)}/drafts`);
    this.photos = new OwnPhotos(services, owner, this.store);
  }

  /** Reads the outbox from disk, and clears away photos that were taken and never used. */
  async load(): Promise<void> {
    await this.photos.load();
    await this.releasePhotos(
      await this.photos.keysTakenBefore(this.services.now() - STRAY_PHOTO_AGE_MS),
    );
    await this.queue.load();
  }

  async remove(items: readonly QueueItem[]): Promise<void> {
    await this.queue.remove(items.map(({ id }) => id));
    await this.releasePhotos(items.flatMap(photosOf));
  }

  /** Throws an item away. A new tool takes its queued work with it. */
  discard(item: QueueItem): Promise<void> {
    return this.remove([...dependentsOf(item, this.queue.items), item]);
  }

  async dropDraft(name: string): Promise<void> {
    const draft = await this.drafts.read(name);
    await this.drafts.remove(name);
    await this.releasePhotos(draft?.photoKeys ?? []);
  }

  /** Items can share a photo, so it goes only when no item or draft names it. */
  async releasePhotos(keys: readonly string[]): Promise<void> {
    const unqueued = (): string[] => {
      const queued = new Set(this.queue.items.flatMap(photosOf));
      return [...new Set(keys)].filter((key) => !queued.has(key));
    };
    if (unqueued().length === 0) return;

    // Drafts are read first, since a save writes the item before it drops the draft.
    const drafted = (await this.drafts.all()).flatMap((draft) => draft.photoKeys);
    const isWholeQueueKnown = await this.queue.load();
    if (!isWholeQueueKnown) return;
    for (const key of unqueued()) {
      if (!drafted.includes(key)) await this.photos.remove(key);
    }
  }
}

/** What a user with no company still has on this phone from the companies that they were in. */
export async function findLeftoverWork(services: SyncServices, userId: string): Promise<Outbox[]> {
  const companyIds = await services.files.list(userFolder(userId));
  const outboxes = companyIds.map((companyId) => new Outbox(services, { userId, companyId }));
  await Promise.all(outboxes.map((outbox) => outbox.load()));
  return outboxes.filter((outbox) => outbox.queue.items.length > 0);
}
