import { problemOf } from "@/domain/app-error";
import { photosOf } from "@/domain/queue-item";
import { readyToSend } from "@/domain/queue-rules";
import type { Step } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

/**
 * Uploads one full photo of an accepted item, unless a record is waiting for the link.
 * A photo whose file is gone is added to `lost`; its thumbnail stands in for it.
 */
export async function uploadFullPhoto(
  { outbox, mirror }: Workspace,
  lost: Set<string>,
): ReturnType<Step> {
  const { items } = outbox.queue;
  if (readyToSend(items, mirror.getState()).length > 0) return "idle";

  const key = items
    .filter(({ progress }) => progress.stage === "accepted")
    .flatMap(photosOf)
    .find((photo) => !outbox.photos.isUploaded(photo) && !lost.has(photo));
  if (!key) return "idle";

  try {
    await outbox.photos.upload(key);
  } catch (error) {
    if (problemOf(error).code !== "not-found") throw error;
    lost.add(key);
  }
  return "more";
}
