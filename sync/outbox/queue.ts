import pLimit from "p-limit";

import { inQueueOrder, type QueueItem } from "@/domain/queue/queue-item";
import type { QueueStore } from "@/stores/queue-store";
import { logUnexpected } from "@/sync/log";

import type { QueueFiles } from "./queue-files";

type Change = (item: QueueItem) => QueueItem;

/**
 * Changes the queue on disk, and then in its store. The disk has the last word, because a second
 * browser tab may be working on the same queue.
 */
export class Queue {
  private readonly inTurn = pLimit(1);
  private readonly finishedIds = new Set<string>();
  /** Items whose latest progress a full disk would not take. */
  private readonly unwritten = new Map<string, QueueItem>();

  constructor(
    private readonly files: QueueFiles,
    private readonly store: QueueStore,
  ) {}

  get items(): readonly QueueItem[] {
    return this.store.getState().items;
  }

  /** A file that can't be read is left alone. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      await this.files.finishBatches().catch(logUnexpected);
      const found = await Promise.all((await this.files.ids()).map((id) => this.read(id)));
      const items = found.filter((item) => item !== null).sort(inQueueOrder);
      if (JSON.stringify(items) !== JSON.stringify(this.items)) this.store.setState({ items });
    });
  }

  async read(id: string): Promise<QueueItem | null> {
    const stored = await this.files.read(id);
    return stored && (this.unwritten.get(id) ?? stored);
  }

  /** Files that are not among `items`: another tab's, a later release's or damaged ones. */
  textOfUnknownFiles(): Promise<string> {
    return this.inTurn(() => this.files.textOfAllBut(this.queuedIds()));
  }

  /** Adds all or none. An id that is queued or has just arrived is skipped, as on a second tap. */
  add(makeItems: () => QueueItem[]): Promise<void> {
    return this.inTurn(async () => {
      const queued = this.queuedIds();
      const items = makeItems().filter(({ id }) => !queued.has(id) && !this.finishedIds.has(id));
      await this.files.writeAll(items);
      this.show([], items);
    });
  }

  /** Changes items as they stand on disk. One that has gone meanwhile stays gone. */
  update(ids: readonly string[], change: Change): Promise<void> {
    return this.changeEach(ids, change, (item) => this.write(item));
  }

  /**
   * Like `update`, for progress that the server can tell us again. It goes on when the disk is
   * full, because emptying the queue is what makes room.
   */
  advance(ids: readonly string[], change: Change): Promise<void> {
    return this.changeEach(ids, change, (item) =>
      this.write(item).catch(() => this.unwritten.set(item.id, item)),
    );
  }

  finish(ids: readonly string[]): Promise<void> {
    for (const id of ids) this.finishedIds.add(id);
    return this.remove(ids);
  }

  remove(ids: readonly string[]): Promise<void> {
    return this.inTurn(() => this.erase(ids));
  }

  /** Says whether it removed the item. Nothing can change the item between the look and the removal. */
  removeIf(id: string, isRemovable: (item: QueueItem) => boolean): Promise<boolean> {
    return this.inTurn(async () => {
      const item = await this.read(id);
      if (!item || !isRemovable(item)) return false;
      await this.erase([id]);
      return true;
    });
  }

  private changeEach(
    ids: readonly string[],
    change: Change,
    keep: (item: QueueItem) => Promise<unknown>,
  ): Promise<void> {
    return this.inTurn(async () => {
      const items: QueueItem[] = [];
      for (const id of ids) {
        const stored = await this.read(id);
        if (!stored) continue;
        const item = change(stored);
        if (item !== stored) await keep(item);
        items.push(item);
      }
      this.show(ids, items);
    });
  }

  private queuedIds(): Set<string> {
    return new Set(this.items.map(({ id }) => id));
  }

  private async write(item: QueueItem): Promise<void> {
    await this.files.write(item);
    this.unwritten.delete(item.id);
  }

  private async erase(ids: readonly string[]): Promise<void> {
    await this.files.remove(ids);
    for (const id of ids) this.unwritten.delete(id);
    this.show(ids, []);
  }

  private show(outgoingIds: readonly string[], incoming: readonly QueueItem[]): void {
    if (outgoingIds.length === 0 && incoming.length === 0) return;
    const outgoing = new Set(outgoingIds);
    const kept = this.items.filter(({ id }) => !outgoing.has(id));
    this.store.setState({ items: [...kept, ...incoming].sort(inQueueOrder) });
  }
}
