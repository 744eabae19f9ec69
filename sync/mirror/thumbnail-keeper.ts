import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { readyToSend } from "@/domain/queue/queue-rules";
import { photoKeysOf } from "@/domain/records/records";
import { disputeOf } from "@/domain/tools/problems";
import { coverKeyOf, isWith, type Tool } from "@/domain/tools/tool";
import { type Stop, stopAll } from "@/services/listen";
import type { MediaStore } from "@/services/media-store";
import type { ConnectionStore } from "@/stores/connection-store";
import type { MirrorStore } from "@/stores/mirror-store";
import type { QueueStore } from "@/stores/queue-store";
import { FailureCounts } from "@/sync/failure-counts";
import { createWorker, type Step } from "@/sync/worker";

import { type Histories } from "./histories";
import { type Thumbnails } from "./thumbnails";

/** Leaves the connection to the photos on screen first, and lets a burst of changes pass. */
const START_DELAY_MS = 5000;
const SIGNED_AT_ONCE = 100;
const DOWNLOADED_AT_ONCE = 4;
const TRANSFERS_A_HISTORY = 5;

/** What decides which thumbnails are wanted, and when they may be fetched. */
interface Watched {
  mirror: MirrorStore;
  queue: QueueStore;
  histories: Histories["store"];
  connection: ConnectionStore;
  userId: string;
}

/** The viewer's own tools first, then hand-overs on their To do or that they looked at, then the busiest tools. */
function wantedThumbnails({ mirror, histories, userId }: Watched): string[] {
  const active = mirror.getState().tools.filter((tool) => tool.status !== "retired");
  const coversOf = (tools: Tool[]): string[] => tools.flatMap((tool) => coverKeyOf(tool) ?? []);
  const handOvers = Object.values(histories.getState()).flatMap(
    (history) => history?.transfer?.records.slice(0, TRANSFERS_A_HISTORY) ?? [],
  );
  const isOnToDo = (tool: Tool): boolean =>
    !!tool.lastTransfer?.asksReceipt && (tool.holderId === userId || disputeOf(tool) !== null);
  const keys = new Set([
    ...coversOf(active.filter((tool) => isWith(tool, { type: "member", id: userId }))),
    ...active.filter(isOnToDo).flatMap((tool) => tool.lastTransfer?.photoKey ?? []),
    ...handOvers.flatMap(photoKeysOf),
    ...coversOf(active.sort((a, b) => b.updatedAt - a.updatedAt)),
  ]);
  return [...keys].map(thumbnailKeyOf);
}

/** Fetches thumbnails ahead of need, so that the grid has its pictures with no signal. */
export function keepThumbnails(thumbnails: Thumbnails, media: MediaStore, watched: Watched): Stop {
  const { mirror, queue, histories, connection } = watched;
  /** One that was fetched and then lost its room is not fetched again until the next start. */
  const fetched = new Set<string>();
  const failures = new FailureCounts(connection);
  const worker = createWorker(step);
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function isConnectionFree(): boolean {
    const { status, sendFault } = connection.getState();
    const isSending = !sendFault && readyToSend(queue.getState().items).length > 0;
    return !isStopped && status === "online" && !isSending;
  }

  async function download(key: string): Promise<void> {
    try {
      await thumbnails.download(key, await media.getUrl(key));
      fetched.add(key);
    } catch (error) {
      failures.add(key);
      throw error;
    }
  }

  /** Rejects if all of them fail, so that a bucket that is down is not asked for every photo. */
  async function downloadTogether(keys: string[]): Promise<void> {
    const downloads = keys.map(download);
    const results = await Promise.allSettled(downloads);
    if (results.every(({ status }) => status === "rejected")) await Promise.all(downloads);
  }

  async function step(): ReturnType<Step> {
    if (!isConnectionFree() || !mirror.getState().isComplete) return "idle";
    const wanted = wantedThumbnails(watched).filter((key) => !failures.isStuck(key));
    const missing = (await thumbnails.plan(wanted)).filter((key) => !fetched.has(key));
    const keys = failures.leastFailed(missing, (key) => key).slice(0, SIGNED_AT_ONCE);
    if (keys.length === 0) return "idle";

    // Asked for together, the URLs are signed in one call.
    await Promise.all(keys.map((key) => media.getUrl(key)));
    while (keys.length > 0 && isConnectionFree()) {
      await downloadTogether(keys.splice(0, DOWNLOADED_AT_ONCE));
    }
    return "more";
  }

  function wakeSoon(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      worker.wake();
    }, START_DELAY_MS);
  }

  return stopAll([
    mirror.subscribe((now, before) => {
      if (now.tools !== before.tools || now.isComplete !== before.isComplete) wakeSoon();
    }),
    queue.subscribe(wakeSoon),
    histories.subscribe(wakeSoon),
    connection.subscribe(({ status }) => {
      if (status === "online") wakeSoon();
    }),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
    worker.stop,
  ]);
}
