/** A slow link can hold a record this long, so a smaller gap says nothing about the clock. */
const CLOCK_TOLERANCE_MS = 2 * 60_000;

interface Times {
  capturedAt: number;
  sentAt: number;
  createdAt: number;
  followsAt: number | null;
}

export interface PlaceInTime {
  orderedAt: number;
  capturedAt: number;
  id: string;
}

/** A record comes after the last event that its author knew of, whatever their clock said. */
export function afterKnownEvents(time: number, followsAt: number | null): number {
  return followsAt === null ? time : Math.max(time, followsAt + 1);
}

/** When something really happened, even if the phone's clock was wrong. */
export function trueTimeOf({ capturedAt, sentAt, createdAt, followsAt }: Times): number {
  const clockError = createdAt - sentAt;
  const corrected =
    Math.abs(clockError) > CLOCK_TOLERANCE_MS ? capturedAt + clockError : capturedAt;
  // A clock that jumped between capture and sending can give a time too early to store.
  return Math.min(afterKnownEvents(Math.max(corrected, 0), followsAt), createdAt);
}

/** Orders text the same way on every phone and on the server, unlike `localeCompare`. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function oldestFirst(a: PlaceInTime, b: PlaceInTime): number {
  return a.orderedAt - b.orderedAt || a.capturedAt - b.capturedAt || compareText(a.id, b.id);
}
