import type { Owner } from "@/domain/photos/photo-keys";
import { photosOf, type QueueItem, type UnreadableItem, WAITING } from "@/domain/queue/queue-item";
import { dependentsOf } from "@/domain/queue/queue-rules";
import { countQueued, createQueueStore } from "@/stores/queue-store";
import { Drafts } from "@/sync/drafts/drafts";
import { outboxFolder, userFolder } from "@/sync/folders";
import type { SyncServices } from "@/sync/sync-services";
import { pause } from "@/sync/worker";

import { OwnPhotos } from "./own-photos";
import { Queue } from "./queue";

/** A younger photo may be on its way into a draft. */
const STRAY_PHOTO_AGE_MS = 24 * 60 * 60_000;

const SHORTEST_PAUSE_MS = 50;
const PAUSE_MS_AN_ITEM = 1;

/** A transfer's id is its form's id, "_" and its tool's id. Any other item has its form's id. */
function partsOfId(itemId: string): { formId: string; toolId: string | null } {
  const [formId = itemId, ...rest] = itemId.split("_");
  return { formId, toolId: rest.join("_") || null };
}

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
    this.queue = new Queue(services, owner, this.store);
    this.drafts = new Drafts(services.files, `${outboxFolder(owner)}/drafts`);
    this.photos = new OwnPhotos(services, owner, this.store);
  }

  async load(): Promise<void> {
    await Promise.all([this.photos.load(), this.queue.load()]);
    const unreadable = await Promise.all(
      this.queue.unreadablePaths.map((path) => this.salvage(path)),
    );
    this.store.setState({ unreadable });
  }

  /** Clears away what a crash left: drafts of forms that were saved, and photos that nothing names. */
  async tidy(): Promise<void> {
    for (const { name } of await this.drafts.all()) {
      const wasSaved = this.queue.items.some(({ id }) => partsOfId(id).formId === name);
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

  /** Puts refused items back in line, each in its old place. Any other item is left as it is. */
  retry(ids: readonly string[], correct = (item: QueueItem): QueueItem => item): Promise<void> {
    return this.queue.update(ids, (item) =>
      item.progress.stage === "refused" ? { ...correct(item), progress: WAITING } : item,
    );
  }

  /** Throws an item away. A new tool takes its queued work with it. */
  async discard(item: QueueItem): Promise<void> {
    const items = [...dependentsOf(item, this.queue.items), item];
    await this.queue.remove(items.map(({ id }) => id));
    await this.releasePhotos(items.flatMap(photosOf));
  }

  async discardUnreadable({ path, photoKeys }: UnreadableItem): Promise<void> {
    await this.services.files.remove(path);
    this.store.setState(({ unreadable }) => ({
      unreadable: unreadable.filter((item) => item.path !== path),
    }));
    await this.releasePhotos(photoKeys);
  }

  async dropDraft(name: string): Promise<void> {
    const draft = await this.drafts.read(name);
    await this.drafts.remove(name);
    await this.releasePhotos(draft?.photoKeys ?? []);
  }

  /** Items can share a photo, so it is deleted only when no item or draft names it. */
  async releasePhotos(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    const salvaged = this.store.getState().unreadable.flatMap((item) => item.photoKeys);
    await this.photos.remove((await this.unclaimed(keys)).filter((key) => !salvaged.includes(key)));
  }

  /**
   * Most changes to the mirror or the queue lay the whole queue over the mirror again. So the longer
   * the queue is, the longer changes are left to gather.
   */
  pauseToGatherChanges(): Promise<void> {
    return pause(Math.max(SHORTEST_PAUSE_MS, this.queue.items.length * PAUSE_MS_AN_ITEM));
  }

  /** Those of the photos that no draft and no readable item names. */
  private async unclaimed(keys: readonly string[]): Promise<string[]> {
    // Drafts are read first, since a Save writes the item before it drops the draft.
    const drafted = (await this.drafts.all()).flatMap((draft) => draft.photoKeys);
    await this.queue.refresh();
    const claimed = new Set([...drafted, ...this.queue.items.flatMap(photosOf)]);
    return [...new Set(keys)].filter((key) => !claimed.has(key));
  }

  /** What can be told of a damaged file's work, from its name, what is left of its text, and the photos. */
  private async salvage(path: string): Promise<UnreadableItem> {
    const id = path.replace(/^.*\/|\.json$/g, "");
    const { formId, toolId } = partsOfId(id);
    const text = (await this.services.files.readText(path)) ?? "";
    const allPhotos = await this.photos.keysTakenBefore(Infinity);
    const named = allPhotos.filter((key) => text.includes(key));
    const sameLoad = this.queue.items.find((item) => partsOfId(item.id).formId === formId);
    const groupPhoto = sameLoad ? photosOf(sameLoad).slice(-1) : [];
    return {
      id,
      path,
      toolId: toolId ?? /"toolId":"([^"]+)"/.exec(text)?.[1] ?? null,
      isTransfer: toolId !== null,
      photoKeys: [...new Set([...named, ...(await this.unclaimed(allPhotos)), ...groupPhoto])],
    };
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
  return outboxes.filter((outbox) => countQueued(outbox.store.getState()) > 0);
}
