import { currentMailMorning, nextMailMorning } from "@/domain/reminders/mornings";

const CHICAGO = "America/Chicago";

test.each([
  ["is today's until six", "2027-01-05T05:59-06:00", "2027-01-05T06:00-06:00"],
  ["is tomorrow's from six", "2027-01-05T06:00-06:00", "2027-01-06T06:00-06:00"],
  ["skips the weekend", "2027-01-08T06:00-06:00", "2027-01-11T06:00-06:00"],
  ["follows the company's day, not UTC's", "2027-01-07T23:00-06:00", "2027-01-08T06:00-06:00"],
  ["crosses a month's end", "2027-03-31T06:00-05:00", "2027-04-01T06:00-05:00"],
  ["crosses a year's end", "2027-12-31T06:00-06:00", "2028-01-03T06:00-06:00"],
  ["can be a leap day", "2028-02-28T06:00-06:00", "2028-02-29T06:00-06:00"],
  ["is at six after daylight saving begins", "2027-03-12T06:00-06:00", "2027-03-15T06:00-05:00"],
  ["is at six after daylight saving ends", "2027-11-05T06:00-05:00", "2027-11-08T06:00-06:00"],
])("the next mail morning %s", (_idea, now, expected) => {
  expect(nextMailMorning(CHICAGO, Date.parse(now)).startsAt).toBe(Date.parse(expected));
});

test("Monday morning in Auckland is a mail morning, though it is Sunday in UTC", () => {
  expect(currentMailMorning("Pacific/Auckland", Date.parse("2027-01-10T17:00Z"))).toEqual({
    startsAt: Date.parse("2027-01-11T06:00+13:00"),
    endsAt: Date.parse("2027-01-11T12:00+13:00"),
  });
});

test.each([
  ["before six", "2027-01-05T05:59-06:00"],
  ["from noon", "2027-01-05T12:00-06:00"],
  ["on a Saturday", "2027-01-09T07:00-06:00"],
])("it is no mail morning %s", (_when, now) => {
  expect(currentMailMorning(CHICAGO, Date.parse(now))).toBeNull();
});
