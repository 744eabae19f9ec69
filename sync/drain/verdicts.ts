import { type QueueItem, type RecordItem, WAITING } from "@/domain/queue/queue-item";
import { awaitsVerdict } from "@/domain/queue/queue-rules";
import type { ToolRecord } from "@/domain/records/records";
import type { Stop } from "@/services/listen";
import { watchVerdict } from "@/services/records.service";
import { rest } from "@/sync/pace";
import { createWorker, type Step } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

/** Firestore advises at most a hundred listeners on a device. The rest wait their turn. */
const MOST_LISTENERS = 60;

function judged(item: RecordItem, verdict: ToolRecord, newId: () => string): RecordItem {
  const { state, reason, orderedAt, toolRevision } = verdict;
  if (state !== "refused") {
    return { ...item, progress: { stage: "accepted", state, orderedAt, toolRevision } };
  }
  const code = verdict.refusalCode === "tool-retired" ? "tool-retired" : "conflict";
  return {
    ...item,
    // The server keeps a refused record under its id, so the next try needs another. Nothing else
    // may change the id: an earlier try could still land, and the work would then be there twice.
    record: { ...item.record, id: newId() },
    progress: {
      stage: "refused",
      problem: { code, message: reason ?? "The server refused this." },
    },
  };
}

/** Listens to each sent record until the server has judged it, and writes that into the queue. */
export function followVerdicts(workspace: Workspace): Stop {
  const { outbox, histories, services } = workspace;
  const listeners = new Map<string, Stop>();
  /** Not yet written, by record id. Null when the server has no such record. */
  const heard = new Map<string, ToolRecord | null>();
  const writer = createWorker(writeVerdicts);

  function unjudgedItems(): RecordItem[] {
    return outbox.queue.items.filter((item) => item.type === "record").filter(awaitsVerdict);
  }

  async function writeVerdicts(): ReturnType<Step> {
    const news = new Map(heard);
    const items = unjudgedItems().filter(({ record }) => news.has(record.id));
    if (items.length === 0) return "idle";

    function withNews(item: QueueItem): QueueItem {
      if (item.type !== "record" || !awaitsVerdict(item) || !news.has(item.record.id)) return item;
      const verdict = news.get(item.record.id);
      return verdict ? judged(item, verdict, services.newId) : { ...item, progress: WAITING };
    }

    // A note that is gone was deleted by its author. Anything else that is gone is sent again.
    await outbox.finish(
      items.filter(({ record }) => record.kind === "note" && !news.get(record.id)),
    );
    await histories.remember(items.flatMap(({ record }) => news.get(record.id) ?? []));
    await outbox.queue.advance(
      items.map(({ id }) => id),
      withNews,
    );
    for (const [id, verdict] of news) if (heard.get(id) === verdict) heard.delete(id);
    await rest(workspace);
    return "idle";
  }

  function listenToUnjudged(): void {
    // A request can wait for days, so it takes only a place that is left over.
    const isRequest = ({ progress }: RecordItem): number => Number(progress.stage === "accepted");
    const followed = unjudgedItems()
      .sort((a, b) => isRequest(a) - isRequest(b))
      .slice(0, MOST_LISTENERS);
    const records = new Map(followed.map(({ record }) => [record.id, record]));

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

  listenToUnjudged();
  const unsubscribe = outbox.store.subscribe((now, before) => {
    if (now.items !== before.items) listenToUnjudged();
  });
  return () => {
    unsubscribe();
    writer.stop();
    listeners.forEach((stop) => stop());
  };
}
