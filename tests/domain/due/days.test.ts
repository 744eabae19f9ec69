import { createStore } from "zustand/vanilla";

import { startIn, timeZoneField } from "@/domain/company/time-zone";
import { describeTimeLeft } from "@/domain/due/due-words";
import { dayAfter } from "@/domain/due/interval";
import { usualReturnDays } from "@/domain/due/return-dates";
import { viewOf } from "@/domain/mirror/company-view";
import { captureRecord } from "@/domain/records/records";
import { updateToday } from "@/stores/view-store";
import { aCompany, aServiceEntry, aTool } from "@/tests/support/builders";
import { aMirror } from "@/tests/support/queue-builders";

const HOUR_MS = 3_600_000;
const ANA = { companyId: "acme", userId: "ana" };

afterEach(() => jest.useRealTimers());

test.each([
  ["2027-01-31", 1, "months", "2027-02-28"],
  ["2028-01-31", 1, "months", "2028-02-29"],
  ["2027-08-31", 6, "months", "2028-02-29"],
  ["2028-02-29", 12, "months", "2029-02-28"],
  ["2028-02-28", 2, "days", "2028-03-01"],
  ["2027-03-10", 1, "weeks", "2027-03-17"],
  ["2027-11-06", 2, "days", "2027-11-08"],
])("%s plus %i %s is %s", (day, count, unit, after) => {
  expect(dayAfter(day, { count, unit })).toBe(after);
});

test.each([
  ["America/Los_Angeles", "2027-01-04"],
  ["America/New_York", "2027-01-05"],
  ["Australia/Sydney", "2027-01-05"],
])("at 06:00 UTC on January 5, a phone anywhere shows a company in %s %s", (timeZone, day) => {
  const mirror = aMirror({ company: aCompany({ timeZone }) });

  expect(viewOf(mirror, [], ANA, null, Date.parse("2027-01-05T06:00Z")).today).toBe(day);
});

test("today turns over at the company's midnight", () => {
  jest.useFakeTimers({ now: Date.parse("2027-01-04T23:59-07:00") });
  const mirror = aMirror({ company: aCompany({ timeZone: "America/Denver" }) });
  const view = createStore(() => viewOf(mirror, [], ANA));

  jest.advanceTimersByTime(60_000);
  updateToday(view);

  expect(view.getState().today).toBe("2027-01-05");
});

test.each([
  ["2027-03-14", "2027-03-15", 23],
  ["2027-11-07", "2027-11-08", 25],
])("when the clocks change, Chicago's %s ends at %s after %i hours", (day, next, hours) => {
  expect(startIn("America/Chicago", next) - startIn("America/Chicago", day)).toBe(hours * HOUR_MS);
});

describe("a service entry for January 4, from a phone in any zone,", () => {
  const dayEndedAt = (moment) =>
    captureRecord(
      aServiceEntry({ corrects: undefined }),
      { capturedAt: Date.parse(moment), followsAt: null },
      aTool(),
      "Pacific/Honolulu",
    ).dayEndedAt;

  test("is not back-dated until the company's day is over", () => {
    expect(dayEndedAt("2027-01-04T23:59-10:00")).toBeNull();
  });

  test("is then back-dated to the company's day", () => {
    expect(dayEndedAt("2027-01-05T00:01-10:00")).toBe(Date.parse("2027-01-05T00:00-10:00"));
  });
});

test.each(["", "Mars/Olympus", "+05:00"])("“%s” is not a time zone", (name) => {
  expect(timeZoneField.safeParse(name).success).toBe(false);
});

test.each([
  ["Monday", "2027-01-04", "2027-01-08"],
  ["Thursday", "2027-01-07", "2027-01-11"],
  ["Sunday", "2027-01-10", "2027-01-15"],
])("on %s %s, the third usual return day is %s", (_weekday, today, day) => {
  expect(usualReturnDays(today)[2]).toBe(day);
});

test.each([
  ["2027-01-01", "3 days late"],
  ["2027-01-04", "Today"],
  ["2027-01-05", "Tomorrow"],
  ["2027-01-13", "In 9 days"],
])("on January 4, %s reads “%s”", (day, words) => {
  expect(describeTimeLeft(day, "2027-01-04")).toBe(words);
});
