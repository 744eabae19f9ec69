import { z } from "zod";

/*
 * A phone's clock may be wrong, and may be changed at any time. Its "error" is what must be added to
 * it to get the server's time. The app's uptime can't be changed, so it shows when the clock was, but
 * it may stand still while the phone sleeps, and it starts again with each run of the app.
 */

/** The clock and the uptime drift apart by less than this without anyone changing the clock. */
const DRIFT_MS = 250;

/** A longer round trip, as on a cold server or a weak signal, says little about the clock. */
const SLOW_TRIP_MS = 1500;

/** How far from the truth the error that a quick trip found can be. */
const MARGIN_MS = SLOW_TRIP_MS / 2;

export const readingSchema = z.object({
  /** What the clock said. */
  time: z.number(),
  /** Uptimes can be compared only within one run of the app. */
  runId: z.string(),
  uptimeMs: z.number(),
});
export type ClockReading = z.infer<typeof readingSchema>;

export const measurementSchema = readingSchema.extend({
  errorMs: z.number(),
  /** Every round trip since the clock may have been changed was slow, so the error is a best guess. */
  isRough: z.boolean().default(false),
});
export type ClockMeasurement = z.infer<typeof measurementSchema>;

/** Rounding can give -0, which Firestore stores as a fraction and the rules then reject. */
function inWholeMs(ms: number): number {
  return Math.round(ms) || 0;
}

/** How far the clock moved beyond what the uptime explains. Below zero, it was set back. */
function unexplainedMs(from: ClockReading, to: ClockReading): number {
  const seenToPass = from.runId === to.runId ? to.uptimeMs - from.uptimeMs : 0;
  const unexplained = to.time - from.time - seenToPass;
  return Math.abs(unexplained) < DRIFT_MS ? 0 : unexplained;
}

/** True only if the app watched the clock all the way from one reading to the other. */
export function ranSteadily(from: ClockReading, to: ClockReading): boolean {
  return from.runId === to.runId && unexplainedMs(from, to) === 0;
}

export interface RoundTrip {
  asked: ClockReading;
  serverTime: number;
  answered: ClockReading;
}

/** The server read its clock at some moment of each trip, so the error lies between these two. */
function boundsShownBy(trips: readonly RoundTrip[]): { least: number; most: number } {
  const leastOf = ({ serverTime, answered }: RoundTrip): number => serverTime - answered.time;
  const durationOf = ({ asked, answered }: RoundTrip): number =>
    Math.max(answered.uptimeMs - asked.uptimeMs, answered.time - asked.time);
  return {
    least: Math.max(...trips.map(leastOf)),
    most: Math.min(...trips.map((trip) => leastOf(trip) + durationOf(trip))),
  };
}

/** Likeliest first: the clock was left alone, it was moved by the jump that the app saw, or it is right. */
function likelyErrors(before: ClockMeasurement | null, now: ClockReading): number[] {
  if (!before) return [0];
  const jumpMs = unexplainedMs(before, now);
  const ifLeftAlone = jumpMs >= 0 ? [before.errorMs] : [];
  const ifMoved = before.runId === now.runId ? [before.errorMs - jumpMs] : [];
  return [...ifLeftAlone, ...ifMoved, 0];
}

/**
 * What a trip shows, together with the earlier trips of the same measurement. A likely error that
 * fits them is moved no further than they demand, so a slow trip never spoils what was known.
 */
export function measurementAfter(
  before: ClockMeasurement | null,
  trip: RoundTrip,
  earlierTrips: readonly RoundTrip[] = [],
): ClockMeasurement {
  const now = trip.answered;
  const onThisClock = earlierTrips.filter(({ answered }) => ranSteadily(answered, now));
  const { least, most } = boundsShownBy([...onThisClock, trip]);
  const likely = likelyErrors(before, now).find(
    (error) => least - MARGIN_MS <= error && error <= most + MARGIN_MS,
  );
  const errorMs = Math.min(Math.max(likely ?? (least + most) / 2, least), most);
  const wasKnown = before !== null && !before.isRough && ranSteadily(before, now);
  return {
    ...now,
    errorMs: inWholeMs(errorMs),
    isRough: !wasKnown && most - least > SLOW_TRIP_MS,
  };
}

/** The time between two readings in a row. */
interface Gap {
  unexplainedMs: number;
  wasWatched: boolean;
  /** How far the clock is taken to have been moved forward in this gap. */
  jumpMs: number;
}

/** A jump back always shows. A jump forward looks the same as time spent asleep or closed. */
function gapBetween(from: ClockReading, to: ClockReading): Gap {
  const unexplained = unexplainedMs(from, to);
  return {
    unexplainedMs: unexplained,
    wasWatched: ranSteadily(from, to),
    jumpMs: Math.min(unexplained, 0),
  };
}

/** Finds where the clock was moved by this much. Of several gaps that fit, it takes the first. */
function placeJump(gaps: readonly Gap[], jumpMs: number): void {
  const roomIn = (gap: Gap): number => gap.unexplainedMs - gap.jumpMs;
  const unwatched = gaps.filter((gap) => !gap.wasWatched);
  const seen = unwatched.find((gap) =>
    jumpMs < 0 ? gap.jumpMs < 0 : Math.abs(roomIn(gap) - jumpMs) < DRIFT_MS,
  );
  const found = seen ?? unwatched.find((gap) => roomIn(gap) >= jumpMs);
  if (found) {
    found.jumpMs += jumpMs;
    return;
  }

  // No one gap is long enough, so the clock was moved more than once.
  let left = jumpMs;
  for (const gap of unwatched.sort((a, b) => roomIn(b) - roomIn(a))) {
    const share = Math.min(roomIn(gap), left);
    gap.jumpMs += share;
    left -= share;
  }
}

/** Whether the jumps that the app saw since this reading account for the whole of the error. */
function wasRightAt(reading: ClockReading, after: ClockMeasurement): boolean {
  const errorMs = after.errorMs + unexplainedMs(reading, after);
  return reading.runId === after.runId && Math.abs(errorMs) < MARGIN_MS;
}

/** The clock's error at each of the readings, which were taken in order between two measurements. */
export function errorsBetween(
  before: ClockMeasurement | null,
  readings: readonly ClockReading[],
  after: ClockMeasurement,
): number[] {
  const gapsAfter = readings.map((reading, index) =>
    gapBetween(reading, readings[index + 1] ?? after),
  );
  if (before) {
    const gaps = [gapBetween(before, readings[0] ?? after), ...gapsAfter];
    const seenMs = gaps.reduce((sum, gap) => sum + gap.jumpMs, 0);
    placeJump(gaps, before.errorMs - after.errorMs - seenMs);
  } else {
    // Nothing says how far the clock was moved. But if it was right before the jumps, they were no sleep.
    const rightAt = readings.findIndex((reading) => wasRightAt(reading, after));
    if (rightAt !== -1) for (const gap of gapsAfter.slice(rightAt)) gap.jumpMs = gap.unexplainedMs;
  }

  // Going back from the later measurement, each jump is undone in turn.
  let errorMs = after.errorMs;
  const errors: number[] = [];
  for (const gap of gapsAfter.reverse()) {
    errorMs += gap.jumpMs;
    errors.push(inWholeMs(errorMs));
  }
  return errors.reverse();
}
