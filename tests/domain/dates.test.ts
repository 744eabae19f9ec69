import {
  dayOf,
  formatDay,
  formatMomentInSentence,
  formatSince,
  startOf,
} from "@/domain/language/dates";

const local = (time: string) => new Date(time).getTime();
const now = local("2027-01-07T00:05");

test("a stored day is that day in the viewer's own time zone", () => {
  expect(startOf("2027-01-31")).toBe(local("2027-01-31T00:00"));
  expect(dayOf(local("2027-01-31T23:59"))).toBe("2027-01-31");
});

test.each([
  ["2027-01-07T00:01", "Today", "today, 12:01 AM"],
  ["2027-01-06T23:59", "Yesterday", "yesterday"],
  ["2027-01-04T08:00", "Mon, Jan 4", "Monday"],
  ["2026-12-31T08:00", "Dec 31, 2026", "Dec 31, 2026"],
])("just after midnight on January 7, %s reads as %s", (time, day, since) => {
  expect([formatDay(local(time), now), formatSince(local(time), now)]).toEqual([day, since]);
});

test.each([
  ["2027-01-06T15:40", "yesterday, 3:40 PM"],
  ["2027-01-04T15:40", "Mon, Jan 4, 3:40 PM"],
])("inside a sentence, %s reads as %s", (time, words) => {
  expect(formatMomentInSentence(local(time), now)).toBe(words);
});
