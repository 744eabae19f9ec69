import { byId } from "@/domain/mirror";
import { inQueueOrder, type QueueItem, queueItemSchema } from "@/domain/queue-item";
import type { FileStore } from "@/services/file-store";
import type { QueueStore } from "@/stores/queue-store";
import { fileFormat } from "@/sync/file-format";
import { createTurns } from "@/sync/in-turn";

const itemFile = fileFormat(1, queueItemSchema);

/**
 * The queue on disk, one file an item, so that a crash can touch only the item being written.
 * The disk has the last word, because a second browser tab may be working on the same queue.
 */
export class Queue {
  private readonly inTurn = createTurns();

  constructor(
    private readonly files: FileStore,
    private readonly folder: string,
    private readonly store: QueueStore,
  ) {}

  get items(): readonly QueueItem[] {
    return this.store.getState().items;
  }

  /** Says whether every file could be read. One that could not is left alone. */
  load(): Promise<boolean> {
    return this.inTurn(async () => {
      const names = await this.files.list(this.folder);
      const found = await Promise.all(
        names.map((name) => itemFile.read(this.files, `${this.folder}/${name}`)),
      );
      const items = found.filter((item) => item !== null).sort(inQueueOrder);
      if (items.length > 0 || this.items.length > 0) this.store.setState({ items });
      return items.length === names.length;
    });
  }

  read(id: string): Promise<QueueItem | null> {
    return itemFile.read(this.files, this.pathOf(id));
  }

  /** Adds all or none. An id that is already queued is left as it is, so a second tap adds nothing. */
  add(makeItems: () => QueueItem[]): Promise<void> {
    return this.inTurn(async () => {
      const queued = byId(this.items);
      const items = makeItems().filter(({ id }) => !queued.has(id));
      try {
        for (const item of items) await this.write(item);
      } catch (error) {
        for (const item of items) await this.files.remove(this.pathOf(item.id));
        throw error;
      }
      this.show([], items);
    });
  }

  /** Changes items as they stand on disk. One that has gone meanwhile stays gone. */
  update(ids: readonly string[], change: (item: QueueItem) => QueueItem): Promise<void> {
    return this.inTurn(async () => {
      const items: QueueItem[] = [];
      for (const id of ids) {
        const stored = await this.read(id);
        if (!stored) continue;
        const item = change(stored);
        if (item !== stored) await this.write(item);
        items.push(item);
      }
      this.show(ids, items);
    });
  }

  remove(ids: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      for (const id of ids) await this.files.remove(this.pathOf(id));
      this.show(ids, []);
    });
  }

  private pathOf(id: string): string {
    return `${this.folder}/${id}.json`;
  }

  private write(item: QueueItem): Promise<void> {
    return itemFile.write(this.files, this.pathOf(item.id), item);
  }

  private show(outgoingIds: readonly string[], incoming: readonly QueueItem[]): void {
    if (outgoingIds.length === 0 && incoming.length === 0) return;
    const outgoing = new Set(outgoingIds);
    const kept = this.items.filter(({ id }) => !outgoing.has(id));
    this.store.setState({ items: [...kept, ...incoming].sort(inQueueOrder) });
  }
}
