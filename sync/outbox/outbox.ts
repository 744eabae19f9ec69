import type { Owner } from "@/domain/photos/photo-keys";
import { photosOf, type QueueItem } from "@/domain/queue/queue-item";
import { dependentsOf } from "@/domain/queue/queue-rules";
import { createQueueStore } from "@/stores/queue-store";
import { Drafts } from "@/sync/drafts/drafts";
import { outboxFolder, userFolder } from "@/sync/folders";
import type { SyncServices } from "@/sync/sync-services";

import { OwnPhotos } from "./own-photos";
import { Queue } from "./queue";
import { QueueFiles } from "./queue-files";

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
    this.queue = new Queue(new QueueFiles(services.files, outboxFolder(owner)), this.store);
    this.drafts = new Drafts(services.files, `${outboxFolder(owner)}/drafts`);
    this.photos = new OwnPhotos(services, owner, this.store);
  }

  async load(): Promise<void> {
    await Promise.all([this.photos.load(), this.queue.load()]);
  }

  /** Clears away what a crash left: drafts of forms that were saved, and photos that nothing names. */
  async tidy(): Promise<void> {
    for (const { name } of await this.drafts.all()) {
      const wasSaved = this.queue.items.some(({ id }) => id === name || id.startsWith(`${name}_`));
      if (wasSaved) await this.dropDraft(name);
    }
    const cutOff = this.services.now() - STRAY_PHOTO_AGE_MS;
    await this.releasePhotos(await this.photos.keysTakenBefore(cutOff));
  }

  /** For items that have arrived. */
  async finish(items: readonly QueueItem[]): Promise<void> {
    await this.queue.finish(items.map(({ id }) => id));
    await this.releasePhotos(items.flatMap(photosOf));
  }

  /** Throws an item away. A new tool takes its queued work with it. */
  async discard(item: QueueItem): Promise<void> {
    const items = [...dependentsOf(item, this.queue.items), item];
    await this.queue.remove(items.map(({ id }) => id));
    await this.releasePhotos(items.flatMap(photosOf));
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
    const unknownItems = await this.queue.textOfUnknownFiles();
    await this.photos.remove(
      unqueued().filter((key) => !drafted.includes(key) && !unknownItems.includes(key)),
    );
  }
}

/** What a user still has on this phone from companies that they are no longer in. */
export async function findLeftoverWork(
  services: SyncServices,
  userId: string,
  presentCompanyId: string | null = null,
): Promise<Outbox[]> {
  const companyIds = await services.files.list(userFolder(userId));
  const outboxes = companyIds
    .filter((companyId) => companyId !== presentCompanyId)
    .map((companyId) => new Outbox(services, { userId, companyId }));
  await Promise.all(outboxes.map((outbox) => outbox.load()));
  return outboxes.filter((outbox) => outbox.queue.items.length > 0);
}
