import { createStore } from "zustand/vanilla";

import {
  countHeadSchema,
  type OpenCount,
  type Tick,
  tickSchema,
  type TickTime,
  timesIn,
} from "@/domain/counts/open-count";
import { byId } from "@/domain/mirror/mirror";
import type { Owner } from "@/domain/photos/photo-keys";
import type { ClockReading } from "@/domain/queue/clock-error";
import type { FileStore, InTurn } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";
import { outboxFolder } from "@/sync/folders";
import { logUnexpected } from "@/sync/log";
import type { SyncServices } from "@/sync/sync-services";

const headFile = fileFormat(1, countHeadSchema);
const tickFile = fileFormat(1, tickSchema);

/**
 * Keeps open counts on disk, and then in its store. Each tick has a file of its own, so a scan writes
 * as little in a large count as in a small one.
 */
export class OpenCounts {
  readonly store = createStore<readonly OpenCount[]>(() => []);
  /** Whoever changes a count does so in turn, having first seen what other browser tabs have done. */
  readonly inTurn: InTurn;
  private readonly files: FileStore;
  private readonly folder: string;
  private lastOrder = 0;

  constructor(services: Pick<SyncServices, "files" | "lockFolder">, owner: Owner) {
    this.files = services.files;
    this.folder = `${outboxFolder(owner)}/counts`;
    this.inTurn = services.lockFolder(this.folder, () => this.readAll());
  }

  load(): Promise<void> {
    return this.inTurn(() => this.readAll());
  }

  nextOrder(): number {
    return ++this.lastOrder;
  }

  /** Writes all of the count but its ticks. */
  async keepHead(count: OpenCount): Promise<void> {
    await this.writeHead(count);
    this.show(count);
  }

  async keepTick(count: OpenCount, tick: Tick): Promise<OpenCount> {
    await this.writeTick(count, tick);
    const ticked = { ...count, ticks: new Map(count.ticks).set(tick.toolId, tick) };
    this.show(ticked);
    return ticked;
  }

  async removeTick(count: OpenCount, toolId: string): Promise<void> {
    await this.files.remove(this.tickPath(count, toolId));
    const ticks = new Map(count.ticks);
    ticks.delete(toolId);
    this.show({ ...count, ticks });
  }

  async remove({ id }: OpenCount): Promise<void> {
    // The head goes first, so that a crash can't leave a count with only some of its ticks.
    await this.files.remove(`${this.folder}/${id}/count.json`);
    this.store.setState((counts) => counts.filter((count) => count.id !== id), true);
    await this.files.removeFolder(`${this.folder}/${id}`);
  }

  /** Gives the clock's error to each tick that lacks one. */
  setClockErrors(errorsAt: (readings: readonly ClockReading[]) => number[]): Promise<void> {
    return this.inTurn(async () => {
      for (const count of this.store.getState()) {
        const untimed = timesIn(count).filter(({ errorMs }) => errorMs === null);
        const errors = errorsAt(untimed);
        const errorByTime = new Map(untimed.map((when, index) => [when, errors[index]]));
        if (untimed.length > 0) await this.keepErrors(count, errorByTime).catch(logUnexpected);
      }
    });
  }

  private async keepErrors(
    count: OpenCount,
    errors: ReadonlyMap<TickTime, number | undefined>,
  ): Promise<void> {
    const timed = (when: TickTime): TickTime => ({
      ...when,
      errorMs: errors.get(when) ?? when.errorMs,
    });
    const changed = [...count.ticks.values()]
      .filter(({ when }) => errors.has(when))
      .map((tick) => ({ ...tick, when: timed(tick.when) }));
    const after = {
      ...count,
      started: timed(count.started),
      unknownCodes: count.unknownCodes.map((each) => ({ ...each, when: timed(each.when) })),
      ticks: byToolId([...count.ticks.values(), ...changed]),
    };
    // Shown first, so that the times are right even if the disk is full.
    this.show(after);
    await this.writeHead(after);
    for (const tick of changed) await this.writeTick(after, tick);
  }

  private async readAll(): Promise<void> {
    const ids = await this.files.list(this.folder);
    const read = await Promise.all(ids.map((id) => this.read(`${this.folder}/${id}`)));
    const counts = read.filter((count) => count !== null);
    for (const { order } of counts.flatMap(timesIn))
      this.lastOrder = Math.max(this.lastOrder, order);
    this.store.setState(counts, true);
  }

  private async read(folder: string): Promise<OpenCount | null> {
    const head = await headFile.read(this.files, `${folder}/count.json`);
    if (!head) return null;
    const names = await this.files.list(`${folder}/ticks`);
    const ticks = await Promise.all(
      names.map((name) => tickFile.read(this.files, `${folder}/ticks/${name}`)),
    );
    const inOrder = ticks
      .filter((tick) => tick !== null)
      .sort((a, b) => a.when.order - b.when.order);
    return { ...head, ticks: byToolId(inOrder) };
  }

  private writeHead({ id, holder, started, unknownCodes }: OpenCount): Promise<void> {
    const path = `${this.folder}/${id}/count.json`;
    return headFile.write(this.files, path, { id, holder, started, unknownCodes });
  }

  private writeTick(count: OpenCount, tick: Tick): Promise<void> {
    return tickFile.write(this.files, this.tickPath(count, tick.toolId), tick);
  }

  private tickPath({ id }: OpenCount, toolId: string): string {
    return `${this.folder}/${id}/ticks/${toolId}.json`;
  }

  private show(count: OpenCount): void {
    this.store.setState((counts) => [...byId([...counts, count]).values()], true);
  }
}

function byToolId(ticks: readonly Tick[]): Map<string, Tick> {
  return new Map(ticks.map((tick) => [tick.toolId, tick]));
}
