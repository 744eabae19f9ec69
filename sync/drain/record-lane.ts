import { type Progress, type QueueItem, thumbnailsOf } from "@/domain/queue/queue-item";
import { readyToSend } from "@/domain/queue/queue-rules";
import { Setbacks } from "@/sync/setbacks";
import type { Step } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

import { deliver } from "./deliver";

const RECORDS_AT_ONCE = 20;

function serverIdOf(item: QueueItem): string {
  return item.type === "newTool" ? item.tool.id : item.record.id;
}

/** Sends records and new tools, oldest first. One that fails goes behind those that have not. */
export class RecordLane {
  private readonly setbacks: Setbacks;

  constructor(private readonly workspace: Workspace) {
    this.setbacks = new Setbacks(workspace.link);
  }

  needsLink(): boolean {
    return this.ready().some((item) => !this.setbacks.isStuck(this.hurdleOf(item)));
  }

  async step(): ReturnType<Step> {
    const batch = this.nextBatch();
    if (batch.length === 0) return "idle";

    const reached = new Map<string, Progress>();
    const attempts = batch.map((item) => this.send(item, reached));
    await Promise.allSettled(attempts);
    if (this.workspace.isClosed) return "idle";

    await this.writeProgress(batch, reached);
    await Promise.all(attempts);
    return "more";
  }

  private ready(): QueueItem[] {
    return readyToSend(this.workspace.outbox.queue.items, this.workspace.mirror.getState());
  }

  private missingThumbnailOf(item: QueueItem): string | undefined {
    return thumbnailsOf(item).find((key) => !this.workspace.outbox.photos.isUploaded(key));
  }

  /** What has to get through next. Items that share a photo fail, and make way, together. */
  private hurdleOf(item: QueueItem): string {
    return this.missingThumbnailOf(item) ?? item.id;
  }

  /** One item, or a run of records with no thumbnail left to upload, as after a group photo. */
  private nextBatch(): QueueItem[] {
    const line = this.setbacks.leastFailedFirst(this.ready(), (item) => this.hurdleOf(item));
    // After a time-out, the link may be too slow for several at once.
    const isSlow = this.workspace.link.getState().sendFault?.code === "slow";
    const next = line.slice(0, isSlow ? 1 : RECORDS_AT_ONCE);
    const firstAlone = next.findIndex(
      (item) => item.type === "newTool" || this.missingThumbnailOf(item),
    );
    return firstAlone === -1 ? next : next.slice(0, Math.max(firstAlone, 1));
  }

  private async send(known: QueueItem, reached: Map<string, Progress>): Promise<void> {
    const { queue } = this.workspace.outbox;
    // Another browser tab may have sent, changed or discarded it.
    const item = await queue.read(known.id);
    if (item?.progress.stage !== "waiting") return queue.update([known.id], (stored) => stored);

    try {
      reached.set(serverIdOf(item), await deliver(this.workspace, item));
    } catch (error) {
      this.setbacks.note(this.hurdleOf(item));
      throw error;
    }
  }

  private async writeProgress(batch: QueueItem[], reached: Map<string, Progress>): Promise<void> {
    if (reached.size === 0) return;
    const ids = batch.map(({ id }) => id);
    await this.workspace.outbox.queue.advance(ids, (item) => {
      const progress = reached.get(serverIdOf(item));
      return progress && item.progress.stage === "waiting" ? { ...item, progress } : item;
    });
  }
}
