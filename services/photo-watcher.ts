import { MAX_URLS_A_CALL } from "@/domain/limits";

import type { MediaStore, Presence } from "./media-store";

/** Long enough for a screenful of photos to start watching, so that they share one check. */
const GATHER_MS = 100;
const QUICK_CHECK_MS = 1000;
const QUICK_CHECKS = 30;
const SLOWEST_CHECK_MS = 60_000;

type Listener = (presence: Presence) => void;

function checkDelayMs(checksWithNoArrival: number): number {
  const slowChecks = Math.max(0, checksWithNoArrival - QUICK_CHECKS);
  return Math.min(QUICK_CHECK_MS * 2 ** slowChecks, SLOWEST_CHECK_MS);
}

/**
 * Checks all watched photos together until each is stored: every second at first, then less and
 * less often. A newly watched photo, or an arrival, starts the quick checks again.
 */
export function createPhotoWatcher(
  findStored: (keys: string[]) => Promise<string[]>,
): MediaStore["watch"] {
  const watches = new Set<{ key: string; listener: Listener }>();
  const presences = new Map<string, Presence>();
  let checksWithNoArrival = 0;
  let hasNewWatch = false;
  let isChecking = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function awaitedKeys(): string[] {
    const keys = new Set([...watches].map(({ key }) => key));
    return [...keys].filter((key) => presences.get(key) !== "stored");
  }

  function report(key: string, presence: Presence): void {
    if (presences.get(key) === presence) return;
    presences.set(key, presence);
    for (const watch of watches) if (watch.key === key) watch.listener(presence);
  }

  async function checkBatch(keys: string[]): Promise<void> {
    try {
      const stored = await findStored(keys);
      if (stored.length > 0) checksWithNoArrival = 0;
      for (const key of keys) report(key, stored.includes(key) ? "stored" : "absent");
    } catch {
      // With no signal or no bucket, quick checks would only fail quickly.
      checksWithNoArrival = Math.max(checksWithNoArrival, QUICK_CHECKS);
      for (const key of keys) report(key, "unknown");
    }
  }

  async function check(): Promise<void> {
    const keys = awaitedKeys();
    checksWithNoArrival = hasNewWatch ? 1 : checksWithNoArrival + 1;
    hasNewWatch = false;
    if (keys.length === 0) return;

    isChecking = true;
    while (keys.length > 0) await checkBatch(keys.splice(0, MAX_URLS_A_CALL));
    isChecking = false;
    checkAfter(hasNewWatch ? GATHER_MS : checkDelayMs(checksWithNoArrival));
  }

  function checkAfter(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void check(), delayMs);
  }

  return (key, listener) => {
    const watch = { key, listener };
    const presence = presences.get(key) ?? "unknown";
    watches.add(watch);
    listener(presence);

    if (presence !== "stored" && !hasNewWatch) {
      hasNewWatch = true;
      if (!isChecking) checkAfter(GATHER_MS);
    }
    return () => void watches.delete(watch);
  };
}
