import { z } from "zod";

/*
 * A phone's clock may be wrong, and may be changed at any time. Its "error" is what must be added to
 * it to get the server's time. The app's uptime can't be changed, so it shows when the clock was, but
 * it may stand still while the phone sleeps, and it starts again with each run of the app.
 */

/** The clock and the uptime drift apart by less than this without anyone changing the clock. */
const DRIFT_MS = 250;

export const readingSchema = z.object({
  /** What the clock said. */
  time: z.number(),
  /** Uptimes can be compared only within one run of the app. */
  runId: z.string(),
  uptimeMs: z.number(),
});
export type ClockReading = z.infer<typeof readingSchema>;

export const measurementSchema = readingSchema.extend({ errorMs: z.number() });
export type ClockMeasurement = z.infer<typeof measurementSchema>;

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

export function durationOf({ asked, answered }: RoundTrip): number {
  return Math.max(answered.uptimeMs - asked.uptimeMs, answered.time - asked.time);
}

/**
 * The server read its clock at some moment of the round trip, which gives a range of errors. The
 * known error, or else none at all, stands if it is in that range. So a slow trip changes nothing.
 */
export function errorShownBy(trip: RoundTrip, knownErrorMs: number): number {
  const least = trip.serverTime - trip.answered.time;
  const most = least + durationOf(trip);
  const standing = [knownErrorMs, 0].find((error) => least <= error && error <= most);
  return standing ?? Math.round((least + most) / 2);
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
  }

  // Going back from the later measurement, each jump is undone in turn.
  let errorMs = after.errorMs;
  const errors: number[] = [];
  for (const gap of gapsAfter.reverse()) {
    errorMs += gap.jumpMs;
    errors.push(Math.round(errorMs));
  }
  return errors.reverse();
}
