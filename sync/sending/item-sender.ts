import { RECORD_REJECTED } from "@/domain/queue/refusal";
import { problemOf } from "@/domain/app-error";
import { MAX_RECORDS_A_CALL } from "@/domain/limits";
import { byId } from "@/domain/mirror/mirror";
import {
  hasNeverLeft,
  hasReachedServer,
  photosOf,
  type Progress,
  type QueueItem,
  type RecordItem,
  WAITING,
} from "@/domain/queue/queue-item";
import { readyToSend, recordsToSend } from "@/domain/queue/queue-rules";
import type { ToolRecord } from "@/domain/records/records";
import { reachServer } from "@/services/connection.service";
import type { CompanyServer } from "@/services/firebase";
import { type FailureCounts } from "@/sync/failure-counts";
import { type Outbox } from "@/sync/outbox/outbox";
import type { Step } from "@/sync/worker";

import { type Clock } from "./clock";
import { fetchVerdicts, sendAddition, tryToStore } from "./deliver";

const REJECTED: Progress = { stage: "refused", problem: RECORD_REJECTED };

const MAY_BE_STORED: Progress = { stage: "waiting", mayBeStored: true };

export interface ItemSenderParts {
  server: CompanyServer;
  outbox: Outbox;
  clock: Clock;
  failures: FailureCounts;
  newId: () => string;
  onJudged: (records: ToolRecord[]) => Promise<void>;
}

/** Takes queue items to the server, oldest first, and writes down their verdicts. It sends no photos. */
export class ItemSender {
  /** Accepted items that are to be asked about again, in case the server has lost them since. */
  readonly unconfirmedIds = new Set<string>();
  private isClockMeasured = false;
  private recordsAtOnce = MAX_RECORDS_A_CALL;
  private isStopped = false;

  constructor(private readonly parts: ItemSenderParts) {}

  /** After a break, neither the clock nor the server can be taken to be as they were. */
  checkEverythingAgain(): void {
    this.isClockMeasured = false;
    for (const { id, progress } of this.parts.outbox.queue.items) {
      if (progress.stage === "accepted") this.unconfirmedIds.add(id);
    }
  }

  /** For a server that was restored from a backup. Whatever it still has is not stored twice. */
  sendEverythingAgain(): Promise<void> {
    const { queue } = this.parts.outbox;
    const delivered = queue.items.filter(hasReachedServer).map(({ id }) => id);
    return queue.advance(delivered, (item) => ({ ...item, progress: MAY_BE_STORED }));
  }

  /** Whether there is work to send that is not known to fail. */
  isBusy(): boolean {
    return this.dueItems().some(({ id }) => !this.parts.failures.isStuck(id));
  }

  /** From now on a request would go out in the name of the phone's next user. */
  stop(): void {
    this.isStopped = true;
  }

  async step(): ReturnType<Step> {
    const { outbox, clock, failures } = this.parts;
    await outbox.queue.refresh();
    const due = failures.leastFailed(this.dueItems(), ({ id }) => id);
    if (!this.isClockMeasured || due.some((item) => item.clock.errorMs === null)) {
      await clock.measure();
      this.isClockMeasured = true;
      return "more";
    }

    const [first] = due;
    if (!first) return "idle";
    const records = due
      .filter((item) => item.type === "record")
      .filter((item) => hasReachedServer(item) === hasReachedServer(first))
      .slice(0, this.recordsAtOnce);
    const group = first.type === "record" ? records : [first];
    if ((await this.refuseForBadPhotos(group)) || this.isStopped) return "more";

    try {
      if (first.type !== "record")
        await this.save([await sendAddition(this.parts.server, first)], group);
      else if (hasReachedServer(first)) await this.hearVerdicts(records);
      else await this.store(records);
    } catch (error) {
      for (const { id } of group) failures.add(id);
      // The connection may be too slow for so many at once.
      if (problemOf(error).code === "slow") this.recordsAtOnce = Math.ceil(this.recordsAtOnce / 4);
      throw error;
    }
    return "more";
  }

  /**
   * Verdicts come first, because other work may be waiting for them. A count whose lines are all
   * stored waits for none, and the office is waiting for it.
   */
  private dueItems(): QueueItem[] {
    const { items } = this.parts.outbox.queue;
    const unheard = items.filter(
      ({ id, progress: { stage } }) =>
        stage === "sent" || (stage === "accepted" && this.unconfirmedIds.has(id)),
    );
    const ready = readyToSend(items);
    const isOnlyCountLeft =
      unheard.every(({ progress }) => progress.stage === "sent") &&
      items.every(({ type, progress }) => type === "count" || progress.stage !== "waiting");
    return isOnlyCountLeft ? [...ready, ...unheard] : [...unheard, ...ready];
  }

  /** A photo can be replaced only until its item has left. Says whether any item was refused. */
  private async refuseForBadPhotos(items: readonly QueueItem[]): Promise<boolean> {
    const waiting = items.filter((item) => !hasReachedServer(item));
    const problems = await this.parts.outbox.photos.findProblems(waiting.flatMap(photosOf));
    const refused = waiting.flatMap((item): QueueItem[] => {
      const problem = photosOf(item)
        .map((key) => problems.get(key))
        .find(Boolean);
      return problem ? [{ ...item, progress: { stage: "refused", problem } }] : [];
    });
    await this.save(refused, items);
    return refused.length > 0;
  }

  private async store(given: readonly RecordItem[]): Promise<void> {
    const { server, outbox } = this.parts;
    const items = await this.markNotesAsLeaving(given);
    if (items.length === 0 || this.isStopped) return;

    if (await tryToStore(server, recordsToSend(items, outbox.queue.items))) {
      this.recordsAtOnce = Math.min(2 * this.recordsAtOnce, MAX_RECORDS_A_CALL);
      return this.save(
        items.map((item) => ({ ...item, progress: { stage: "sent" } })),
        items,
      );
    }

    const notStored = await this.askAbout(items);
    if (notStored.length < items.length) return;
    // None was stored before, so the rules reject one of them. Halving the group finds which.
    this.recordsAtOnce = Math.ceil(items.length / 2);
    if (items.length === 1)
      await this.save(
        items.map((item) => ({ ...item, progress: REJECTED })),
        items,
      );
  }

  /**
   * Once a note may have left, deleting it takes a signal. So it is marked only when the server is
   * known to answer. Gives back the items as they then stand, without any that were deleted meanwhile.
   */
  private async markNotesAsLeaving(items: readonly RecordItem[]): Promise<readonly RecordItem[]> {
    const notes = items.filter((item) => item.record.kind === "note" && hasNeverLeft(item));
    if (notes.length === 0) return items;

    const { queue } = this.parts.outbox;
    await reachServer(this.parts.server);
    await this.save(
      notes.map((note) => ({ ...note, progress: MAY_BE_STORED })),
      notes,
    );
    const ids = new Set(items.map(({ id }) => id));
    return queue.items.filter((item) => item.type === "record").filter(({ id }) => ids.has(id));
  }

  private async hearVerdicts(items: readonly RecordItem[]): Promise<void> {
    const notStored = await this.askAbout(items);
    // A note that is gone was deleted by its author. Anything else that is gone is sent again.
    await this.parts.outbox.finish(notStored.filter(({ record }) => record.kind === "note"));
    await this.save(
      notStored.map((item) => ({ ...item, progress: WAITING })),
      items,
    );
  }

  /** Saves the verdicts that the server has, and gives back the items that it knows nothing of. */
  private async askAbout(items: readonly RecordItem[]): Promise<RecordItem[]> {
    if (this.isStopped) return [];
    const { server, newId, onJudged } = this.parts;
    const { judged, records, notStored } = await fetchVerdicts(server, items, newId);
    await onJudged(records);
    await this.save(judged, items);
    return notStored;
  }

  /** Writes items' new progress, except where an item has moved on since it stood as in `asSent`. */
  private async save(results: readonly QueueItem[], asSent: readonly QueueItem[]): Promise<void> {
    if (this.isStopped || results.length === 0) return;
    const [after, before] = [byId(results), byId(asSent)];
    for (const { id } of results) this.unconfirmedIds.delete(id);
    await this.parts.outbox.queue.advance([...after.keys()], (item) => {
      const isAsSent = item.progress.stage === before.get(item.id)?.progress.stage;
      return (isAsSent && after.get(item.id)) || item;
    });
  }
}
