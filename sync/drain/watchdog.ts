import { MAX_RECORDS_A_CALL } from "@/domain/limits";
import type { QueueItem } from "@/domain/queue/queue-item";
import { isInMirror } from "@/domain/queue/queue-rules";
import { callOperation } from "@/services/api.service";
import { reconnectNow } from "@/services/connection.service";
import { type Stop, stopAll } from "@/services/listen";
import { logUnexpected } from "@/sync/log";
import type { Workspace } from "@/sync/workspace";

const FIRST_WAIT_MS = 10_000;
const LONGEST_WAIT_MS = 5 * 60_000;

/**
 * Acts when the server has the queue's work but nothing more is heard of it. A trigger can be lost,
 * and a listener's connection can die without a word, and neither shows as a failure.
 */
export function watchForSilence({ outbox, mirror, link, services, owner }: Workspace): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function expectsNews(item: QueueItem): boolean {
    const { stage } = item.progress;
    return stage === "sent" || (stage === "accepted" && !isInMirror(item, mirror.getState()));
  }

  async function askAgain(): Promise<void> {
    const silent = outbox.queue.items.filter(expectsNews);
    if (silent.length === 0) return;

    await reconnectNow(services.firebase);
    const records = silent
      .filter((item) => item.type === "record")
      .filter(({ progress }) => progress.stage === "sent")
      .slice(0, MAX_RECORDS_A_CALL)
      .map(({ record: { kind, id } }) => ({ kind, id }));
    if (records.length === 0) return;
    await callOperation(services.firebase, owner.companyId, "judgeRecords", { records });
  }

  function wait(ms: number): void {
    clearTimeout(timer);
    if (!outbox.queue.items.some(expectsNews)) return;
    timer = setTimeout(() => {
      if (link.getState().connection !== "online") return wait(ms);
      wait(Math.min(2 * ms, LONGEST_WAIT_MS));
      askAgain().catch(logUnexpected);
    }, ms);
  }

  wait(FIRST_WAIT_MS);
  return stopAll([outbox.store.subscribe(() => wait(FIRST_WAIT_MS)), () => clearTimeout(timer)]);
}
