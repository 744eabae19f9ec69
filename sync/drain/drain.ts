import { thumbnailsOf } from "@/domain/queue/queue-item";
import { settledItems } from "@/domain/queue/queue-rules";
import { stopAll } from "@/services/listen";
import { logUnexpected } from "@/sync/log";
import { rest } from "@/sync/pace";
import { createWorker, type Step, type Worker } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

import { PhotoLane } from "./photo-lane";
import { RecordLane } from "./record-lane";
import { followVerdicts } from "./verdicts";
import { watchForSilence } from "./watchdog";

/** Takes finished items out of the queue. Their thumbnails stay, so they still show offline. */
async function settle(workspace: Workspace, lostPhotos: ReadonlySet<string>): ReturnType<Step> {
  const { outbox, mirror, thumbnails } = workspace;
  const { items, uploaded } = outbox.store.getState();
  const settled = settledItems(items, new Set([...uploaded, ...lostPhotos]), mirror.getState());
  if (settled.length === 0) return "idle";

  // Or else a restart with no signal would find the work in neither the queue nor the mirror.
  await workspace.saveMirror();
  for (const key of new Set(settled.flatMap(thumbnailsOf))) {
    const uri = await outbox.photos.uriOf(key);
    if (uri) await thumbnails.copyIn(key, uri).catch(logUnexpected);
  }
  await outbox.finish(settled);
  // On a full disk the mirror fits only now that the photos have gone.
  await workspace.saveMirror();
  await rest(workspace);
  return "idle";
}

/** Empties the queue: records first, then full photos. Each lane retries by itself. */
export function startDrain(workspace: Workspace): Worker {
  const { outbox, mirror, link } = workspace;
  const recordLane = new RecordLane(workspace);
  const photoLane = new PhotoLane(workspace);

  const settling = createWorker(() => settle(workspace, photoLane.lost));
  const photos = createWorker(
    async () => (recordLane.needsLink() ? "idle" : photoLane.step().finally(settling.wake)),
    (uploadFault) => link.setState({ uploadFault }),
  );
  const records = createWorker(
    () => recordLane.step(),
    (sendFault) => {
      link.setState({ sendFault });
      photos.wake();
    },
  );
  const workers = [records, photos, settling];
  const wake = (): void => workers.forEach((worker) => worker.wake());

  wake();
  return {
    wake,
    stop: stopAll([
      followVerdicts(workspace),
      watchForSilence(workspace),
      outbox.store.subscribe((now, before) => {
        if (now.items !== before.items) wake();
        else settling.wake();
      }),
      mirror.subscribe((now, before) => {
        // A transfer may be waiting for the id of a new project.
        if (now.projects !== before.projects) records.wake();
        settling.wake();
      }),
      ...workers.map((worker) => worker.stop),
    ]),
  };
}
