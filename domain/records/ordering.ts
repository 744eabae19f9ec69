interface Times {
  capturedAt: number;
  clockErrorMs: number;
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

/** When something really happened: the phone's corrected time, but never later than its arrival. */
export function trueTimeOf({ capturedAt, clockErrorMs, createdAt, followsAt }: Times): number {
  // Firestore can't store a time that is thousands of years early.
  const corrected = Math.max(capturedAt + clockErrorMs, 0);
  return Math.floor(Math.min(afterKnownEvents(corrected, followsAt), createdAt));
}

/** Orders text the same way on every phone and on the server, unlike `localeCompare`. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function oldestFirst(a: PlaceInTime, b: PlaceInTime): number {
  return a.orderedAt - b.orderedAt || a.capturedAt - b.capturedAt || compareText(a.id, b.id);
}
