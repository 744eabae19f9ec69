import { useEffect, useState } from "react";

import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { useServices } from "@/hooks/use-services";
import { stopAll } from "@/services/listen";

/**
 * Those of these photos whose thumbnail is known to be in the bucket. The set grows as they arrive,
 * and leaves out any that could not be checked.
 */
export function useStoredPhotos(photoKeys: readonly string[]): ReadonlySet<string> {
  const { media } = useServices();
  const [stored, setStored] = useState<ReadonlySet<string>>(new Set());
  // As text, the same keys in a new array don't start the watches again.
  const keyList = photoKeys.join();

  useEffect(() => {
    const keys = keyList ? keyList.split(",") : [];
    const stops = keys.map((key) =>
      media.watch(thumbnailKeyOf(key), (presence) => {
        if (presence !== "stored") return;
        setStored((known) => (known.has(key) ? known : new Set(known).add(key)));
      }),
    );
    return stopAll(stops);
  }, [media, keyList]);

  return stored;
}
