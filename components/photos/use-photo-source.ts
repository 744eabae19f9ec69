import { createContext, use, useEffect, useState } from "react";

import { WorkspaceContext } from "@/hooks/use-workspace";
import type { Presence } from "@/services/media-store";
import type { OwnPhotos } from "@/sync/outbox/own-photos";
import { retryDelayMs } from "@/sync/worker";

/** A removed member has no workspace, only the photos of their own unsent work. */
export const LeftoverPhotosContext = createContext<OwnPhotos | null>(null);

export interface PhotoSource {
  uri: string | null;
  /** True only when the bucket is known to lack the image. */
  isAbsent: boolean;
  /** Call it when the image at `uri` would not load. */
  tryAgainLater: () => void;
}

interface Lookup {
  key: string | null;
  uri: string | null;
  failures: number;
  /** Whether the image was known to be in the bucket at the last failure. */
  failedWhileStored: boolean;
}

const FIRST_LOOKUP = { uri: null, failures: 0, failedWhileStored: false };

function usePresence(key: string | null): Presence {
  const media = use(WorkspaceContext)?.services.media;
  const [report, setReport] = useState<{ key: string; presence: Presence } | null>(null);
  useEffect(() => {
    if (key !== null) return media?.watch(key, (presence) => setReport({ key, presence }));
  }, [media, key]);
  return report?.key === key ? report.presence : "unknown";
}

/**
 * Finds where an image can be loaded from, and keeps trying while it is on screen. The bucket is
 * asked about it only after a load has failed, so an image that loads costs nothing more.
 */
export function usePhotoSource(key: string | null): PhotoSource {
  const workspace = use(WorkspaceContext);
  const leftovers = use(LeftoverPhotosContext);
  const [lookup, setLookup] = useState<Lookup>({ key, ...FIRST_LOOKUP });
  // A recycled list cell still holds the lookup of the photo that it showed before.
  const { uri, failures, failedWhileStored } = lookup.key === key ? lookup : FIRST_LOOKUP;
  const presence = usePresence(failures > 0 ? key : null);
  const isAbsent = presence === "absent";
  const isStored = presence === "stored";

  useEffect(() => {
    if (key === null || uri !== null || isAbsent) return;
    let isWanted = true;
    const look = async (): Promise<void> => {
      const search = workspace ? workspace.photoUriOf(key) : leftovers?.uriOf(key);
      const found = (await search?.catch(() => null)) ?? null;
      if (!isWanted) return;
      if (found) setLookup({ key, uri: found, failures, failedWhileStored });
      else setLookup({ key, uri: null, failures: failures + 1, failedWhileStored: isStored });
    };
    const hasJustArrived = isStored && !failedWhileStored;
    const delayMs = failures === 0 || hasJustArrived ? 0 : retryDelayMs(failures);
    const timer = setTimeout(() => void look(), delayMs);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [workspace, leftovers, key, uri, failures, failedWhileStored, isAbsent, isStored]);

  function tryAgainLater(): void {
    setLookup({ key, uri: null, failures: failures + 1, failedWhileStored: isStored });
  }

  return { uri, isAbsent, tryAgainLater };
}
