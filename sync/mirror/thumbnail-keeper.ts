import { thumbnailKeyOf } from "@/domain/photo-keys";
import { readyToSend } from "@/domain/queue-rules";
import { photoKeysOf } from "@/domain/records";
import { coverKeyOf, type Tool } from "@/domain/tool";
import { type Stop, stopAll } from "@/services/listen";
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
  /** Each key gets one try for each stretch of signal, so that a missing photo costs little. */
  const tried = new Set<string>();
  const worker = createWorker(step);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function isLinkFree(): boolean {
    const isSending = readyToSend(outbox.queue.items, mirror.getState()).length > 0;
    return !workspace.isClosed && link.getState().connection === "online" && !isSending;
  }

  async function download(key: string): Promise<void> {
    tried.add(key);
    await thumbnails.download(key, await services.media.getUrl(key));
  }

  async function step(): ReturnType<Step> {
    if (!isLinkFree() || !mirror.getState().isComplete) return "idle";
    const missing = await thumbnails.makeRoomFor(wantedThumbnails(workspace));
    const keys = missing.filter((key) => !tried.has(key)).slice(0, SIGNED_AT_ONCE);
    if (keys.length === 0) return "idle";

    // Asked for together, the URLs are signed in one call.
    await Promise.all(keys.map((key) => services.media.getUrl(key)));
    while (keys.length > 0 && isLinkFree()) {
      await Promise.allSettled(keys.splice(0, DOWNLOADED_AT_ONCE).map(download));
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
    mirror.subscribe(wakeSoon),
    outbox.store.subscribe(wakeSoon),
    histories.store.subscribe(wakeSoon),
    link.subscribe(() => {
      tried.clear();
      wakeSoon();
    }),
    () => clearTimeout(timer),
    worker.stop,
  ]);
}
