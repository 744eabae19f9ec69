import { z } from "zod";

import { type QueueItem, queueItemSchema } from "@/domain/queue/queue-item";
import type { FileStore } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";

const itemFile = fileFormat(1, queueItemSchema);
const batchFile = fileFormat(1, z.array(queueItemSchema));

/** The queue on disk: one file an item, so that a crash can touch only the item being written. */
export class QueueFiles {
  private readonly itemFolder: string;
  private readonly batchFolder: string;

  constructor(
    private readonly files: FileStore,
    outboxFolder: string,
  ) {
    this.itemFolder = `${outboxFolder}/queue`;
    this.batchFolder = `${outboxFolder}/saving`;
  }

  async ids(): Promise<string[]> {
    return (await this.files.list(this.itemFolder)).map((name) => name.replace(/\.json$/, ""));
  }

  read(id: string): Promise<QueueItem | null> {
    return itemFile.read(this.files, this.pathOf(id));
  }

  write(item: QueueItem): Promise<void> {
    return itemFile.write(this.files, this.pathOf(item.id), item);
  }

  /** All or none. Several items are first written as one batch, which a crash can't split. */
  async writeAll(items: QueueItem[]): Promise<void> {
    const [first, second] = items;
    if (!first) return;
    if (!second) return this.write(first);

    const batchPath = `${this.batchFolder}/${first.id}.json`;
    await batchFile.write(this.files, batchPath, items);
    try {
      for (const item of items) await this.write(item);
    } catch (error) {
      await this.remove(items.map(({ id }) => id));
      throw error;
    } finally {
      await this.files.remove(batchPath);
    }
  }

  /** Writes out the rest of any batch that a crash cut short. */
  async finishBatches(): Promise<void> {
    for (const batchPath of await this.batchPaths()) {
      const items = (await batchFile.read(this.files, batchPath)) ?? [];
      const written = new Set(await this.ids());
      for (const item of items) if (!written.has(item.id)) await this.write(item);
      if (items.length > 0) await this.files.remove(batchPath);
    }
  }

  async remove(ids: readonly string[]): Promise<void> {
    for (const id of ids) await this.files.remove(this.pathOf(id));
  }

  async textOfAllBut(ids: ReadonlySet<string>): Promise<string> {
    const others = (await this.ids()).filter((id) => !ids.has(id));
    const paths = [...others.map((id) => this.pathOf(id)), ...(await this.batchPaths())];
    return (await Promise.all(paths.map((path) => this.files.readText(path)))).join("\n");
  }

  private async batchPaths(): Promise<string[]> {
    return (await this.files.list(this.batchFolder)).map((name) => `${this.batchFolder}/${name}`);
  }

  private pathOf(id: string): string {
    return `${this.itemFolder}/${id}.json`;
  }
}
