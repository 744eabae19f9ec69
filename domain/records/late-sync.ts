/** Longer than a weak signal explains. */
const LATE_AFTER_MS = 15 * 60_000;

export function isSyncedLate(happenedAt: number, arrivedAt: number): boolean {
  return arrivedAt - happenedAt > LATE_AFTER_MS;
}
