import { withTools } from "@/domain/mirror";
import type { Tool } from "@/domain/tool";
import type { FirebaseClient } from "@/services/firebase";
import type { Stop } from "@/services/listen";
import { fetchToolPage, type ToolCursor, watchToolsChangedAfter } from "@/services/tools.service";
import { type MirrorStore, takeInTools } from "@/stores/mirror-store";
import { createWorker, type Step, type Worker } from "@/sync/worker";

const PAGE_SIZE = 500;

/** A write's time is set before it commits, so a slightly older one may still be on its way. */
const OVERLAP_MS = 5 * 60_000;

/** A listener that has gathered this many tools is replaced by one that starts later. */
const CROWDED = 200;

function newestOf(cursor: ToolCursor | null, tools: readonly Tool[]): ToolCursor | null {
  return tools.reduce(
    (newest, { updatedAt, id }) =>
      newest && newest.updatedAt > updatedAt ? newest : { updatedAt, id },
    cursor,
  );
}

function listeningPoint(cursor: ToolCursor | null): number {
  return cursor ? cursor.updatedAt - OVERLAP_MS : 0;
}

/** Loads every tool once, page by page, and from then on listens only for changes. */
export function startToolFeed(
  firebase: FirebaseClient,
  companyId: string,
  mirror: MirrorStore,
): Worker {
  let stopListening: Stop | undefined;

  function listen(): void {
    let newest = mirror.getState().cursor;
    const point = listeningPoint(newest);

    stopListening?.();
    stopListening = watchToolsChangedAfter(firebase, companyId, point, (news) => {
      newest = newestOf(newest, news.changed);
      if (!news.isCurrent) return takeInTools(mirror, news.changed);

      mirror.setState((state) => ({ ...withTools(state, news.changed), cursor: newest }));
      if (news.size > CROWDED && listeningPoint(newest) > point + OVERLAP_MS) listen();
    });
  }

  async function step(): ReturnType<Step> {
    const { isComplete, cursor } = mirror.getState();
    if (isComplete) {
      if (!stopListening) listen();
      return "idle";
    }

    const page = await fetchToolPage(firebase, companyId, { after: cursor, size: PAGE_SIZE });
    mirror.setState((state) => ({
      ...withTools(state, page),
      cursor: newestOf(cursor, page),
      isComplete: page.length < PAGE_SIZE,
    }));
    return "more";
  }

  const worker = createWorker(step);
  worker.wake();
  return {
    wake: worker.wake,
    stop: () => {
      worker.stop();
      stopListening?.();
    },
  };
}
