import { createContext, use, useEffect, useState } from "react";

import { WorkspaceContext } from "@/hooks/use-workspace";
import type { OwnPhotos } from "@/sync/outbox/own-photos";
import { photoUriOf } from "@/sync/photo-uri";
import { retryDelayMs } from "@/sync/worker";

/** A removed member has no workspace, only the photos of their own unsent work. */
export const LeftoverPhotosContext = createContext<OwnPhotos | null>(null);

export interface PhotoSource {
  uri: string | null;
  /** For an image that would not load, such as a full photo that is not uploaded yet. */
  tryAgainLater: () => void;
}

interface Lookup {
  key: string | null;
  uri: string | null;
  failures: number;
}

/** Finds where a photo can be loaded from, and keeps trying while it is on screen. */
export function usePhotoSource(key: string | null): PhotoSource {
  const workspace = use(WorkspaceContext);
  const leftovers = use(LeftoverPhotosContext);
  const [lookup, setLookup] = useState<Lookup>({ key, uri: null, failures: 0 });
  // A recycled list cell still holds the lookup of the photo that it showed before.
  const { uri, failures } = lookup.key === key ? lookup : { uri: null, failures: 0 };

  useEffect(() => {
    if (key === null || uri !== null) return;
    let isWanted = true;
    const look = async (): Promise<void> => {
      const search = workspace ? photoUriOf(workspace, key) : leftovers?.uriOf(key);
      const found = (await search?.catch(() => null)) ?? null;
      if (isWanted) setLookup({ key, uri: found, failures: found ? failures : failures + 1 });
    };
    const timer = setTimeout(() => void look(), failures === 0 ? 0 : retryDelayMs(failures));
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [workspace, leftovers, key, uri, failures]);

  return { uri, tryAgainLater: () => setLookup({ key, uri: null, failures: failures + 1 }) };
}
