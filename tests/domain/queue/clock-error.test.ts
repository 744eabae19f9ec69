import fc from "fast-check";

import { errorsBetween, errorShownBy } from "@/domain/queue/clock-error";
import { at } from "@/tests/support/builders";

const HOUR = 3_600_000;

/** What a phone read at a true time, in a run of the app that has never slept. */
const read = (trueTime, { fastBy = 0, runId = trueTime } = {}) => ({
  time: at(trueTime) + fastBy,
  runId,
  uptimeMs: at(trueTime),
  errorMs: 0 - fastBy,
});

const trueTimesOf = (before, readings, after) =>
  errorsBetween(before, readings, after).map((error, index) => readings[index].time + error);

describe("a round trip", () => {
  const trip = (durationMs, fastBy) => ({
    asked: { time: at("09:00") + fastBy, uptimeMs: 0 },
    serverTime: at("09:00") + durationMs / 2,
    answered: { time: at("09:00") + fastBy + durationMs, uptimeMs: durationMs },
  });

  test("finds a clock that is five seconds slow", () => {
    expect(errorShownBy(trip(300, -5000), 0)).toBe(5000);
  });

  test("finds no error in a clock that may be right", () => {
    expect(errorShownBy(trip(300, 100), 0)).toBe(0);
  });

  test("that is slow leaves the known error standing", () => {
    expect(errorShownBy(trip(14_000, -9000), 5000)).toBe(5000);
  });
});

describe("work between two measurements, with the app closed in between,", () => {
  test.each([
    ["on a clock that was slow all along", -90_000, -90_000, -90_000],
    ["before the clock was set a day fast", 0, 0, 24 * HOUR],
    ["after the clock was set a day fast", 0, 24 * HOUR, 24 * HOUR],
    ["before a clock that was a day fast was set right", 24 * HOUR, 24 * HOUR, 0],
    ["after a clock that was a day fast was set right", 24 * HOUR, 0, 0],
    ["after a change so small that either measurement would fit", 60_000, 0, 0],
  ])("takes its true time if it was done %s", (_when, atFirst, atSave, atLast) => {
    const [before, after] = [read("08:00", { fastBy: atFirst }), read("15:00", { fastBy: atLast })];

    expect(trueTimesOf(before, [read("09:00", { fastBy: atSave })], after)).toEqual([at("09:00")]);
  });

  test("is not dragged into the future by earlier work on a fast clock", () => {
    const fast = { fastBy: 3 * HOUR };

    const times = trueTimesOf(
      read("08:00", fast),
      [read("09:00", fast), read("09:30")],
      read("15:00"),
    );

    expect(times).toEqual([at("09:00"), at("09:30")]);
  });

  test("takes the later measurement on a phone that has no earlier one", () => {
    const fast = { fastBy: HOUR };

    expect(trueTimesOf(null, [read("09:00", fast)], read("15:00", fast))).toEqual([at("09:00")]);
  });
});

describe("however often the clock is changed", () => {
  const TIMES = ["08:00", "09:00", "10:00", "11:00", "12:00"];
  const fiveErrors = fc.array(fc.integer({ min: -86_400, max: 86_400 }), {
    minLength: 5,
    maxLength: 5,
  });

  function placed(errors, run) {
    const readings = TIMES.map((time, index) =>
      read(time, { fastBy: errors[index] * 1000, ...run }),
    );
    return trueTimesOf(readings[0], readings.slice(1, -1), readings.at(-1));
  }

  test("an app that ran all along knows each true time", () => {
    fc.assert(
      fc.property(fiveErrors, (errors) => {
        expect(placed(errors, { runId: "run" })).toEqual(TIMES.slice(1, -1).map(at));
      }),
      { seed: 1 },
    );
  });

  test("work stays in its order, between the two measurements", () => {
    fc.assert(
      fc.property(fiveErrors, (errors) => {
        const times = [at("08:00"), ...placed(errors, {}), at("12:00")];

        expect(times).toEqual([...times].sort((a, b) => a - b));
      }),
      { seed: 1 },
    );
  });
});
