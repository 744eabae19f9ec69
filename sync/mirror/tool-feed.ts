import { problemOf } from "@/domain/app-error";
import { withTools } from "@/domain/mirror/mirror";
import type { Tool } from "@/domain/tools/tool";
import { reconnectNow } from "@/services/connection.service";
import type { Stop } from "@/services/listen";
import { fetchToolPage, type ToolCursor, watchToolsChangedAfter } from "@/services/tools.service";
import { createWorker, pause, type Step, type Worker } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

import type { Intake } from "./intake";

const PAGE_SIZE = 500;
const SLOW_LINK_PAGE_SIZE = 50;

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
export function startToolFeed({ mirror, services, owner }: Workspace, intake: Intake): Worker {
  const { firebase } = services;
  let pageSize = PAGE_SIZE;
  let stopListening: Stop | undefined;

  function listenAfter(cursor: ToolCursor | null): void {
    const point = listeningPoint(cursor);
    let newest = cursor;
    let reached = cursor;

    stopListening?.();
    stopListening = watchToolsChangedAfter(firebase, owner.companyId, point, (news) => {
      newest = newestOf(newest, news.changed);
      const movesCursor = news.isCurrent && newest !== reached;
      if (movesCursor) reached = newest;
      if (movesCursor || news.changed.length > 0) intake.add({ cursor: reached }, news.changed);
      if (news.size > CROWDED && listeningPoint(reached) > point + OVERLAP_MS) listenAfter(reached);
    });
  }

  async function fetchPage(after: ToolCursor | null): Promise<Tool[]> {
    try {
      return await fetchToolPage(firebase, owner.companyId, { after, size: pageSize });
    } catch (error) {
      // The link is either dead or too slow for this much, and there is no telling which.
      if (problemOf(error).code === "slow") {
        pageSize = SLOW_LINK_PAGE_SIZE;
        await reconnectNow(firebase);
      }
      throw error;
    }
  }

  async function step(): ReturnType<Step> {
    const { isComplete, cursor } = mirror.getState();
    if (isComplete) {
      if (!stopListening) listenAfter(cursor);
      return "idle";
    }

    // Lets the company and its crew be asked for first, so the app opens while tools are loading.
    await pause(0);
    const page = await fetchPage(cursor);
    mirror.setState((state) => ({
      ...withTools(state, page),
      cursor: newestOf(cursor, page),
      isComplete: page.length < pageSize,
    }));
    pageSize = Math.min(pageSize + SLOW_LINK_PAGE_SIZE, PAGE_SIZE);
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
