const REMIND_AFTER_MS = 60 * 60_000;

/**
 * When to remind the user of unsent work, which is given oldest first: an hour after the oldest was
 * saved, and once that has passed, an hour after the newest. Null once both have passed.
 */
export function reminderTimeOf(
  unsent: readonly { capturedAt: number }[],
  now: number,
): number | null {
  const oldestAndNewest = [...unsent.slice(0, 1), ...unsent.slice(-1)];
  // Work can seem to be from the future if the clock has been put back since.
  const times = oldestAndNewest.map(
    ({ capturedAt }) => Math.min(capturedAt, now) + REMIND_AFTER_MS,
  );
  return times.find((time) => time > now) ?? null;
}
