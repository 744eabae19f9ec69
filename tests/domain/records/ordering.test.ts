import { millisecondsInDay as DAY } from "date-fns/constants";

import { oldestFirst, trueTimeOf } from "@/domain/records/ordering";
import { at } from "@/tests/support/builders";

/** The server's time for something made and sent at these true times, by a clock that is off. */
const timeOf = ({ made, sent = made, arrived = sent, clockOff = 0, followsAt = null }) =>
  trueTimeOf({
    capturedAt: at(made) + clockOff,
    clockErrorMs: -clockOff,
    createdAt: at(arrived),
    followsAt,
  });

describe.each([
  ["right", 0],
  ["a day ahead", DAY],
  ["a day behind", -DAY],
  ["three minutes behind", -180_000],
])("with a clock that is %s", (_how, clockOff) => {
  test("a transfer sent at once takes its true time", () => {
    expect(timeOf({ made: "09:00", clockOff })).toBe(at("09:00"));
  });

  test("a transfer queued for hours takes its true time", () => {
    expect(timeOf({ made: "09:00", sent: "15:00", clockOff })).toBe(at("09:00"));
  });
});

test("two minutes on a slow link are not taken for a wrong clock", () => {
  expect(timeOf({ made: "09:00", arrived: "09:02" })).toBe(at("09:00"));
});

test("a transfer comes after the last one that its sender knew of", () => {
  expect(timeOf({ made: "09:00", sent: "15:00", followsAt: at("10:00") })).toBe(at("10:00") + 1);
});

test("knowing of an earlier transfer does not move one", () => {
  expect(timeOf({ made: "09:00", followsAt: at("08:00") })).toBe(at("09:00"));
});

test("a clock a minute ahead cannot put a transfer after its arrival", () => {
  expect(timeOf({ made: "09:01", arrived: "09:00" })).toBe(at("09:00"));
});

test("claiming to follow a future event cannot put a transfer after its arrival", () => {
  expect(timeOf({ made: "09:00", followsAt: at("23:00") })).toBe(at("09:00"));
});

test.each([
  ["true time", { orderedAt: 1, capturedAt: 9, id: "z" }],
  ["capture time, at the same true time", { orderedAt: 5, capturedAt: 1, id: "z" }],
  ["id, when both times are the same", { orderedAt: 5, capturedAt: 5, id: "a" }],
])("events are ordered by %s", (_what, earlier) => {
  const later = { orderedAt: 5, capturedAt: 5, id: "m" };

  expect([later, earlier].sort(oldestFirst)).toEqual([earlier, later]);
});
