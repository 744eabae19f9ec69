import { z } from "zod";

import { byId } from "@/domain/mirror/mirror";
import type { Owner } from "@/domain/photos/photo-keys";
import { inQueueOrder, type QueueItem, queueItemSchema } from "@/domain/queue/queue-item";
import type { FileStore, InTurn } from "@/services/file-store";
import type { QueueStore } from "@/stores/queue-store";
import { fileFormat } from "@/sync/file-format";
import { outboxFolder } from "@/sync/folders";
import { logUnexpected } from "@/sync/log";
import type { SyncServices } from "@/sync/sync-services";

import { Version1Queue } from "./version-1-queue";

const itemFile = fileFormat(2, queueItemSchema);
const saveFile = fileFormat(2, z.array(queueItemSchema));

type Change = (item: QueueItem) => QueueItem;

/**
 * Changes the queue on disk, and then in its store. Each item has a file of its own, so a crash can
 * touch only the item being written. A Save of several items is first written whole, under `saving/`.
 */
export class Queue {
  /** The paths of files that are damaged, or from a later release. They are left as they are. */
  unreadablePaths: string[] = [];
  private readonly files: FileStore;
  private readonly folder: string;
  private readonly inTurn: InTurn;
  /** Of every item that is queued or has lately arrived, so that a second tap on Save adds nothing. */
  private readonly knownIds = new Set<string>();

  constructor(
    services: Pick<SyncServices, "files" | "lockFolder">,
    private readonly owner: Owner,
    private readonly store: QueueStore,
  ) {
    this.files = services.files;
    this.folder = outboxFolder(owner);
    this.inTurn = services.lockFolder(this.folder, () => this.readAll());
  }

  get items(): readonly QueueItem[] {
    return this.store.getState().items;
  }

  load(): Promise<void> {
    return this.inTurn(() => this.readAll());
  }

  /** Resolves once `items` has every change that was made before now. */
  refresh(): Promise<void> {
    return this.inTurn(async () => {});
  }

  /** Adds all or none. */
  add(makeItems: () => QueueItem[]): Promise<void> {
    return this.inTurn(async () => {
      const items = makeItems().filter(({ id }) => !this.knownIds.has(id));
      await this.writeTogether(items);
      this.showAdded(items.sort(inQueueOrder));
    });
  }

  /** An item that has gone meanwhile stays gone. */
  update(ids: readonly string[], change: Change): Promise<void> {
    return this.changeEach(ids, change, (item) => this.write(item));
  }

  /**
   * Like `update`, for progress that the server can tell us again. It goes on when the disk is
   * full, because emptying the queue is what makes room.
   */
  advance(ids: readonly string[], change: Change): Promise<void> {
    return this.changeEach(ids, change, (item) => this.write(item).catch(logUnexpected));
  }

  /** For items that have arrived. */
  finish(ids: readonly string[]): Promise<void> {
    return this.inTurn(() => this.erase(ids));
  }

  /** Throws away those of the items that pass the test, and says whether there were any. */
  remove(
    ids: readonly string[],
    isRemovable: (item: QueueItem) => boolean = () => true,
  ): Promise<boolean> {
    return this.inTurn(async () => {
      const removable = this.items.filter((item) => ids.includes(item.id) && isRemovable(item));
      await this.erase(removable.map(({ id }) => id));
      for (const { id } of removable) this.knownIds.delete(id);
      return removable.length > 0;
    });
  }

  private async readAll(): Promise<void> {
    const found = new Map<string, QueueItem>();
    const version1 = new Version1Queue(this.files, this.owner);
    const [itemPaths, savePaths] = await Promise.all([
      this.pathsIn("queue"),
      this.pathsIn("saving"),
    ]);
    const unreadablePaths: string[] = [];
    const unwritten: QueueItem[] = [];

    await Promise.all(
      itemPaths.map(async (path) => {
        const item = await itemFile.read(this.files, path);
        if (item) found.set(item.id, item);
        else if (!(await version1.read(path))) unreadablePaths.push(path);
      }),
    );
    for (const path of savePaths) {
      const items = await saveFile.read(this.files, path);
      if (items) unwritten.push(...items);
      else if (!(await version1.read(path))) unreadablePaths.push(path);
    }

    const due = [...(await version1.upgrade()), ...unwritten].filter(({ id }) => !found.has(id));
    const finishedSaves = savePaths.filter((path) => !unreadablePaths.includes(path));
    await this.writeOut(due, finishedSaves).catch(logUnexpected);

    const items = [...found.values(), ...byId(due).values()].sort(inQueueOrder);
    for (const { id } of items) this.knownIds.add(id);
    this.unreadablePaths = unreadablePaths;
    this.store.setState({ items });
  }

  /** Gives each item its own file, after which the files of whole Saves are no longer needed. */
  private async writeOut(items: readonly QueueItem[], savePaths: readonly string[]): Promise<void> {
    for (const item of items) await this.write(item);
    for (const path of savePaths) await this.files.remove(path);
  }

  private async writeTogether(items: QueueItem[]): Promise<void> {
    const [first, second] = items;
    if (!first || !second) return this.writeOut(items, []);

    const savePath = `${this.folder}/saving/${first.id}.json`;
    await saveFile.write(this.files, savePath, items);
    try {
      await this.writeOut(items, [savePath]);
    } catch (error) {
      for (const { id } of items) await this.files.remove(this.pathOf(id));
      await this.files.remove(savePath);
      throw error;
    }
  }

  private changeEach(
    ids: readonly string[],
    change: Change,
    keep: (item: QueueItem) => Promise<void>,
  ): Promise<void> {
    const wanted = new Set(ids);
    return this.inTurn(async () => {
      const changed = new Map<string, QueueItem>();
      for (const before of this.items.filter(({ id }) => wanted.has(id))) {
        const item = change(before);
        if (item === before) continue;
        await keep(item);
        changed.set(item.id, item);
      }
      if (changed.size === 0) return;
      this.store.setState({ items: this.items.map((item) => changed.get(item.id) ?? item) });
    });
  }

  private async erase(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) await this.files.remove(this.pathOf(id));
    const gone = new Set(ids);
    this.store.setState({ items: this.items.filter(({ id }) => !gone.has(id)) });
  }

  private showAdded(added: readonly QueueItem[]): void {
    const [first, last] = [added[0], this.items.at(-1)];
    if (!first) return;
    for (const { id } of added) this.knownIds.add(id);
    const items = this.items.concat(added);
    const isInOrder = !last || inQueueOrder(last, first) < 0;
    this.store.setState({ items: isInOrder ? items : items.sort(inQueueOrder) });
  }

  private write(item: QueueItem): Promise<void> {
    return itemFile.write(this.files, this.pathOf(item.id), item);
  }

  private async pathsIn(subfolder: string): Promise<string[]> {
    const folder = `${this.folder}/${subfolder}`;
    return (await this.files.list(folder)).map((name) => `${folder}/${name}`);
  }

  private pathOf(id: string): string {
    return `${this.folder}/queue/${id}.json`;
  }
}
