import fc from "fast-check";

import { errorsBetween, measurementAfter, ranSteadily } from "@/domain/queue/clock-error";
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

/** Asked at 09:00. It takes `outMs` to reach the server, and `backMs` to come back. */
function trip(outMs, backMs, { fastBy = 0, runId = "run" } = {}) {
  const asked = read("09:00", { fastBy, runId });
  const durationMs = outMs + backMs;
  const answered = { runId, time: asked.time + durationMs, uptimeMs: asked.uptimeMs + durationMs };
  return { asked, serverTime: at("09:00") + outMs, answered };
}

const measured = (fastBy, fields = {}) => ({
  ...read("08:00", { fastBy, runId: "run" }),
  ...fields,
});

describe("a round trip", () => {
  test("finds a clock that is five seconds slow", () => {
    expect(measurementAfter(null, trip(150, 150, { fastBy: -5000 })).errorMs).toBe(5000);
  });

  test("finds no error in a clock that may be right", () => {
    expect(measurementAfter(null, trip(150, 150, { fastBy: 100 })).errorMs).toBe(0);
  });

  test("forgets the known error of a clock that was set right while the app was closed", () => {
    const after = measurementAfter(measured(-5000), trip(150, 150, { fastBy: 100, runId: "next" }));

    expect(after.errorMs).toBe(0);
  });

  test("mends a rough measurement", () => {
    const rough = measured(HOUR, { errorMs: 4000 - HOUR, isRough: true });

    const after = measurementAfter(rough, trip(150, 150, { fastBy: HOUR }));

    expect(after).toMatchObject({ errorMs: -HOUR, isRough: false });
  });
});

describe("a slow round trip", () => {
  test("leaves the known error standing", () => {
    const after = measurementAfter(measured(-5000), trip(7000, 7000, { fastBy: -5000 }));

    expect(after).toMatchObject({ errorMs: 5000, isRough: false });
  });

  test("that just misses the known error moves it only that little", () => {
    const before = measured(HOUR, { errorMs: -HOUR - 100 });

    const after = measurementAfter(before, trip(9000, 20, { fastBy: HOUR }));

    expect(after.errorMs).toBe(-HOUR - 20);
  });

  test.each([
    ["forward", 3 * HOUR],
    ["back", -8000],
  ])("takes the error from a jump %s that the app saw", (_direction, fastBy) => {
    expect(measurementAfter(measured(0), trip(20, 9000, { fastBy })).errorMs).toBe(-fastBy);
  });

  test("after a restart gives only a rough measurement", () => {
    const after = measurementAfter(measured(0), trip(9000, 20, { runId: "next" }));

    expect(after.isRough).toBe(true);
  });

  test("after a restart leaves the known error standing", () => {
    const after = measurementAfter(measured(HOUR), trip(9000, 20, { fastBy: HOUR, runId: "next" }));

    expect(after.errorMs).toBe(-HOUR);
  });

  test("leaves a rough measurement rough", () => {
    expect(measurementAfter(measured(0, { isRough: true }), trip(9000, 20)).isRough).toBe(true);
  });

  test("is narrowed down by one that was slow the other way", () => {
    const clock = { fastBy: HOUR };
    const [first, second] = [trip(9000, 20, clock), trip(20, 9000, clock)];

    const after = measurementAfter(null, second, [first]);

    expect(after).toMatchObject({ errorMs: -HOUR, isRough: false });
  });

  test("is not narrowed down by one from before the clock was changed", () => {
    const after = measurementAfter(null, trip(2000, 2000, { fastBy: HOUR }), [trip(20, 9000)]);

    expect(after.errorMs).toBe(-HOUR);
  });
});

test("a clock that reads the same after a restart may still have been changed", () => {
  expect(ranSteadily(read("09:00"), read("09:00", { runId: "next run" }))).toBe(false);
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

  test("keeps its spacing when the clock was set forward both before and after it", () => {
    const saves = ["09:00", "09:30"].map((time) => read(time, { fastBy: 10 * HOUR }));

    const [first, second] = trueTimesOf(read("08:00"), saves, read("10:00", { fastBy: 20 * HOUR }));

    expect(second - first).toBe(HOUR / 2);
  });

  test("takes the later measurement on a phone that has no earlier one", () => {
    const fast = { fastBy: HOUR };

    expect(trueTimesOf(null, [read("09:00", fast)], read("15:00", fast))).toEqual([at("09:00")]);
  });
});

describe("work on a phone that has not yet measured its clock", () => {
  const run = { runId: "run" };

  test("keeps its time when the right clock is then set forward", () => {
    const fast = { ...run, fastBy: 8000 };

    const times = trueTimesOf(null, [read("09:00", run), read("09:10", fast)], read("09:20", fast));

    expect(times).toEqual([at("09:00"), at("09:10")]);
  });

  test("is not moved by a sleep", () => {
    const fast = { ...run, fastBy: 8000 };
    const afterSleep = { ...read("10:00", fast), uptimeMs: at("09:01") };

    expect(trueTimesOf(null, [read("09:00", fast)], afterSleep)).toEqual([at("09:00")]);
  });
});

test("an error just below zero is a plain 0, which the rules take for a whole number", () => {
  const after = read("10:00", { runId: "run", fastBy: -8000 });
  const saved = { ...read("09:00", { runId: "run" }), uptimeMs: at("09:00") - 0.3 };

  expect(errorsBetween(null, [saved], after)[0]).toBe(0);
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
