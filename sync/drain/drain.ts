import { thumbnailKeyOf } from "@/domain/photo-keys";
import { photosOf } from "@/domain/queue-item";
import { settledItems } from "@/domain/queue-rules";
import { stopAll } from "@/services/listen";
import { createWorker, logUnexpected, type Step, type Worker } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

import { sendRecords } from "./send-records";
import { uploadFullPhoto } from "./upload-photos";
import { followVerdicts } from "./verdicts";

/** Takes finished items out of the queue. Their thumbnails stay, so they still show offline. */
async function settle(
  { outbox, mirror, thumbnails }: Workspace,
  lostPhotos: ReadonlySet<string>,
): ReturnType<Step> {
  const { items, uploaded } = outbox.store.getState();
  const settled = settledItems(items, new Set([...uploaded, ...lostPhotos]), mirror.getState());

  for (const key of new Set(settled.flatMap(photosOf).map(thumbnailKeyOf))) {
    const uri = await outbox.photos.uriOf(key);
    if (uri) await thumbnails.copyIn(key, uri).catch(logUnexpected);
  }
  await outbox.remove(settled);
  return "idle";
}

/** Empties the queue: records first, then full photos. Each lane retries by itself. */
export function startDrain(workspace: Workspace): Worker {
  const { outbox, mirror, link } = workspace;
  const lostPhotos = new Set<string>();

  const settling = createWorker(() => settle(workspace, lostPhotos));
  const records = createWorker(
    () => sendRecords(workspace),
    (sendFault) => link.setState({ sendFault }),
  );
  const photos = createWorker(
    () => uploadFullPhoto(workspace, lostPhotos).finally(settling.wake),
    (uploadFault) => link.setState({ uploadFault }),
  );
  const lanes = [records, photos, settling];
  const wake = (): void => lanes.forEach((lane) => lane.wake());

  wake();
  return {
    wake,
    stop: stopAll([
      followVerdicts(workspace),
      outbox.store.subscribe(wake),
      mirror.subscribe(wake),
      ...lanes.map((lane) => lane.stop),
    ]),
  };
}
