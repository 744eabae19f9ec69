import type { Progress, RecordItem } from "@/domain/queue-item";
import type { ToolRecord } from "@/domain/records";
import { RETIRED_REASON } from "@/domain/verdict";
import type { Stop } from "@/services/listen";
import { watchVerdict } from "@/services/records.service";
import { createWorker, type Step } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

function progressOf({ state, reason, orderedAt, toolRevision }: ToolRecord): Progress {
  if (state !== "refused") return { stage: "accepted", state, orderedAt, toolRevision };
  const code = reason === RETIRED_REASON ? "tool-retired" : "conflict";
  return { stage: "refused", problem: { code, message: reason ?? "The server refused this." } };
}

/** Listens to each sent record until the server has judged it, and writes that into the queue. */
export function followVerdicts({ outbox, histories, services }: Workspace): Stop {
  const listeners = new Map<string, Stop>();
  const heard = new Map<string, ToolRecord | null>();
  const writer = createWorker(writeVerdicts);

  function sentItems(): RecordItem[] {
    return outbox.queue.items
      .filter((item) => item.type === "record")
      .filter(({ progress }) => progress.stage === "sent");
  }

  async function writeVerdicts(): ReturnType<Step> {
    const judged = sentItems().filter(({ record }) => heard.get(record.id));
    await histories.remember(judged.flatMap(({ record }) => heard.get(record.id) ?? []));
    await outbox.queue.update(
      judged.map(({ id }) => id),
      (item) => {
        const verdict = item.type === "record" && heard.get(item.record.id);
        return verdict ? { ...item, progress: progressOf(verdict) } : item;
      },
    );

    // Only a note can vanish, deleted by its author on another device.
    await outbox.remove(
      sentItems().filter(({ record }) => record.kind === "note" && heard.get(record.id) === null),
    );
    return "idle";
  }

  function listenToSentRecords(): void {
    const records = new Map(sentItems().map(({ record }) => [record.id, record]));
    for (const [id, stop] of listeners) {
      if (records.has(id)) continue;
      stop();
      listeners.delete(id);
      heard.delete(id);
    }
    for (const [id, record] of records) {
      if (listeners.has(id)) continue;
      const stop = watchVerdict(services.firebase, record, (verdict) => {
        heard.set(id, verdict);
        writer.wake();
      });
      listeners.set(id, stop);
    }
  }

  listenToSentRecords();
  const unsubscribe = outbox.store.subscribe(listenToSentRecords);
  return () => {
    unsubscribe();
    writer.stop();
    listeners.forEach((stop) => stop());
  };
}
