import type { QueueItem } from "@/domain/queue/queue-item";
import { isInMirror, isRefusalOutdated, settledItems } from "@/domain/queue/queue-rules";
import { type Stop, stopAll } from "@/services/listen";
import type { MirrorStore } from "@/stores/mirror-store";
import type { Connection } from "@/sync/connection";
import { FailureCounts } from "@/sync/failure-counts";
import { type Outbox } from "@/sync/outbox/outbox";
import { createWorker, pause, type Step } from "@/sync/worker";

import { type ItemSender } from "./item-sender";
import { PhotoSender } from "./photo-sender";

interface SendingParts {
  outbox: Outbox;
  mirror: MirrorStore;
  connection: Connection;
  itemSender: ItemSender;
  /** Puts on disk all that the phone needs to go on showing these items once they have left the queue. */
  keepResultsOf: (items: readonly QueueItem[]) => Promise<void>;
}

export interface Sending {
  /** Sends all that can be sent now. It resolves when nothing is left, or when an attempt has failed. */
  sendAll: () => Promise<void>;
  stop: Stop;
}

/** Takes finished items out of the queue. */
async function settle(parts: SendingParts, lostKeys: ReadonlySet<string>): ReturnType<Step> {
  const { outbox, mirror, itemSender, keepResultsOf } = parts;
  const { items, uploaded } = outbox.store.getState();
  const settled = settledItems(
    items,
    new Set([...uploaded, ...lostKeys]),
    mirror.getState(),
  ).filter(({ id }) => !itemSender.unconfirmedIds.has(id));
  if (settled.length === 0) return "idle";

  await keepResultsOf(settled);
  await outbox.finish(settled);
  // On a full disk the mirror fits only now that the photos have gone.
  await keepResultsOf([]);
  await outbox.pauseToGatherChanges();
  return "idle";
}

/**
 * Sends a refused item again when the reason has gone. For a record, the tool's revision tells. A new
 * tool's reason must first have shown in the mirror, which may otherwise just be behind the server.
 */
function retryOutdatedRefusals({ outbox, mirror }: SendingParts): Step {
  const refusedItems = (): QueueItem[] =>
    outbox.queue.items.filter(({ progress }) => progress.stage === "refused");
  const idsWithKnownReason = new Set(refusedItems().map(({ id }) => id));
  return async () => {
    const dueIds: string[] = [];
    for (const item of refusedItems()) {
      if (!isRefusalOutdated(item, mirror.getState())) idsWithKnownReason.add(item.id);
      else if (idsWithKnownReason.delete(item.id) || item.type === "record") dueIds.push(item.id);
    }
    if (dueIds.length > 0) await outbox.retry(dueIds);
    return "idle";
  };
}

/** Empties the queue, and goes on doing so. Each part waits and tries again by itself after a failure. */
export function startSending(parts: SendingParts): Sending {
  const { outbox, mirror, connection, itemSender } = parts;
  const photoSender = new PhotoSender(outbox, new FailureCounts(connection.store));

  const retrying = createWorker(retryOutdatedRefusals(parts));
  const settling = createWorker(() => settle(parts, photoSender.lostKeys));
  const uploading = createWorker(
    () => photoSender.step({ areItemsWaiting: itemSender.isBusy() }).finally(settling.wake),
    (uploadFault) => connection.store.setState({ uploadFault }),
  );
  const delivering = createWorker(
    () => itemSender.step(),
    (sendFault) => {
      connection.store.setState({ sendFault });
      uploading.wake();
    },
  );
  const workers = [retrying, delivering, uploading, settling];

  function isOverdue(item: QueueItem): boolean {
    const known = mirror.getState();
    return known.isComplete && item.progress.stage === "accepted" && !isInMirror(item, known);
  }

  /** The pause lets a Save reach the screen before the whole queue is looked through. */
  const starting = createWorker(async () => {
    await pause(0);
    workers.forEach((worker) => worker.wake());
    return "idle";
  });

  function startOver(): void {
    itemSender.checkEverythingAgain();
    starting.wake();
  }

  function expectChanges(): void {
    connection.expectChanges(() => outbox.queue.items.some(isOverdue), startOver);
  }

  startOver();
  expectChanges();
  return {
    async sendAll() {
      starting.wake();
      for (const worker of workers) await worker.run();
    },
    stop: stopAll([
      () => itemSender.stop(),
      outbox.store.subscribe(({ items }, before) => {
        if (items === before.items) return;
        starting.wake();
        const hasProgressed = items.some(
          ({ progress }, index) => progress.stage !== before.items[index]?.progress.stage,
        );
        if (hasProgressed) expectChanges();
      }),
      mirror.subscribe(() => {
        retrying.wake();
        settling.wake();
      }),
      connection.store.subscribe(({ status }, before) => {
        if (status !== "online" || before.status === "online") return;
        if (before.status === "offline") startOver();
        else starting.wake();
      }),
      ...[starting, ...workers].map((worker) => worker.stop),
    ]),
  };
}
