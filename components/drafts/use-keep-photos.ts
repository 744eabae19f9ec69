import type { Device } from "@/device/device";
import { resizePhoto } from "@/device/resize-photo";
import { type Problem, problemOf } from "@/domain/app-error";
import { PHOTO_LONGEST_SIDE, THUMBNAIL_LONGEST_SIDE } from "@/domain/limits";
import { useServices } from "@/hooks/use-services";
import { useWorkspace } from "@/hooks/use-workspace";
import { logUnexpected } from "@/sync/log";
import type { OwnPhotos } from "@/sync/outbox/own-photos";

export interface KeptPhotos {
  keys: string[];
  /** Why one of the photos was not kept. The others still are. */
  problem: Problem | null;
}

export type KeepPhotos = (pickedUris: readonly string[]) => Promise<KeptPhotos>;

async function keepPhoto(photos: OwnPhotos, device: Device, pickedUri: string): Promise<string> {
  const cached = [pickedUri];
  try {
    const fullUri = await resizePhoto(pickedUri, PHOTO_LONGEST_SIDE);
    cached.push(fullUri);
    const thumbnailUri = await resizePhoto(fullUri, THUMBNAIL_LONGEST_SIDE);
    cached.push(thumbnailUri);
    return await photos.keep({ fullUri, thumbnailUri });
  } finally {
    for (const uri of cached) await device.removeCached(uri).catch(logUnexpected);
  }
}

/** Resizes what a picker gave and moves it out of the cache, one at a time to spare memory. */
export function useKeepPhotos(): KeepPhotos {
  const { photos } = useWorkspace().outbox;
  const { device } = useServices();

  return async (pickedUris) => {
    const kept: KeptPhotos = { keys: [], problem: null };
    for (const uri of pickedUris) {
      try {
        kept.keys.push(await keepPhoto(photos, device, uri));
      } catch (error) {
        logUnexpected(error);
        kept.problem = problemOf(error);
      }
    }
    return kept;
  };
}
