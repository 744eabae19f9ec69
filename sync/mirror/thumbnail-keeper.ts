import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { readyToSend } from "@/domain/queue/queue-rules";
import { photoKeysOf } from "@/domain/records/records";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { type Stop, stopAll } from "@/services/listen";
import { Setbacks } from "@/sync/setbacks";
import { createWorker, type Step } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

/** Leaves the link to the photos on screen first, and lets a burst of changes pass. */
const START_DELAY_MS = 5000;
const SIGNED_AT_ONCE = 100;
const DOWNLOADED_AT_ONCE = 4;
const TRANSFERS_A_HISTORY = 5;

/** The viewer's own tools first, then recent hand-overs that they looked at, then the busiest tools. */
function wantedThumbnails({ mirror, histories, owner }: Workspace): string[] {
  const active = mirror.getState().tools.filter((tool) => tool.status !== "retired");
  const coversOf = (tools: Tool[]): string[] => tools.flatMap((tool) => coverKeyOf(tool) ?? []);
  const handOvers = Object.values(histories.store.getState()).flatMap(
    (history) => history?.transfer?.slice(0, TRANSFERS_A_HISTORY) ?? [],
  );
  const keys = new Set([
    ...coversOf(active.filter((tool) => tool.holderId === owner.userId)),
    ...handOvers.flatMap(photoKeysOf),
    ...coversOf(active.sort((a, b) => b.updatedAt - a.updatedAt)),
  ]);
  return [...keys].map(thumbnailKeyOf);
}

/** Fetches thumbnails ahead of need, so that the grid has its pictures with no signal. */
export function keepThumbnails(workspace: Workspace): Stop {
  const { mirror, link, outbox, histories, thumbnails, services } = workspace;
  /** One that was fetched and then lost its room is not fetched again until the next start. */
  const fetched = new Set<string>();
  const setbacks = new Setbacks(link);
  const worker = createWorker(step);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function isLinkFree(): boolean {
    const { connection, sendFault } = link.getState();
    const isSending = !sendFault && readyToSend(outbox.queue.items, mirror.getState()).length > 0;
    return !workspace.isClosed && connection === "online" && !isSending;
  }

  async function download(key: string): Promise<void> {
    try {
      await thumbnails.download(key, await services.media.getUrl(key));
      fetched.add(key);
    } catch (error) {
      setbacks.note(key);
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
    if (!isLinkFree() || !mirror.getState().isComplete) return "idle";
    const wanted = wantedThumbnails(workspace).filter((key) => !setbacks.isStuck(key));
    const missing = (await thumbnails.plan(wanted)).filter((key) => !fetched.has(key));
    const keys = setbacks.leastFailedFirst(missing, (key) => key).slice(0, SIGNED_AT_ONCE);
    if (keys.length === 0) return "idle";

    // Asked for together, the URLs are signed in one call.
    await Promise.all(keys.map((key) => services.media.getUrl(key)));
    while (keys.length > 0 && isLinkFree()) {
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
    outbox.store.subscribe(wakeSoon),
    histories.store.subscribe(wakeSoon),
    link.subscribe(({ connection }) => {
      if (connection === "online") wakeSoon();
    }),
    () => clearTimeout(timer),
    worker.stop,
  ]);
}
