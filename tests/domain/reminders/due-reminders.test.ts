import { execFileSync } from "node:child_process";

import { dueRemindersOf } from "@/domain/reminders/due-reminders";
import { aTool } from "@/tests/support/builders";
import { aBrokenTool } from "@/tests/support/problem-builders";
import { rentedUntil, viewFor } from "@/tests/support/reminders";
import { ana, olga } from "@/tests/support/to-do";

/** With no offset, a time is on the phone's clock. */
const MONDAY_NOON = "2027-01-04T12:00";

const aLift = (returnBy, holder = ana) => aTool({ id: returnBy, ...rentedUntil(returnBy, holder) });

const remindersFor = (member, tools, now = MONDAY_NOON) =>
  dueRemindersOf(viewFor(member, tools), Date.parse(now));

const sevenOn = (day) => Date.parse(`${day}T07:00`);

test("the first reminder is at seven on the day that a tool is due, and is worded for that day", () => {
  expect(remindersFor(ana, [aLift("2027-01-07")])[0]).toEqual({
    at: sevenOn("2027-01-07"),
    title: "1 thing is due",
    body: "Scissor lift · Rental due at Sunbelt today",
  });
});

test("an overdue tool is brought up again on weekdays only", () => {
  const times = remindersFor(ana, [aLift("2027-01-07")]).map(({ at }) => at);

  expect(times.slice(0, 3)).toEqual(["2027-01-07", "2027-01-08", "2027-01-11"].map(sevenOn));
});

test.each([
  ["a Saturday", "2027-01-09", MONDAY_NOON],
  ["the first of next month", "2027-04-01", "2027-03-31T12:00"],
  ["a leap day", "2028-02-29", "2028-02-28T12:00"],
])("a tool due on %s is brought up that morning", (_day, returnBy, now) => {
  expect(remindersFor(ana, [aLift(returnBy)], now)[0].at).toBe(sevenOn(returnBy));
});

test("no reminder is set for a morning that has passed", () => {
  expect(remindersFor(ana, [aLift("2027-01-04")])[0].at).toBe(sevenOn("2027-01-05"));
});

test("each morning counts all that is due by then", () => {
  const [first, second] = remindersFor(ana, [aLift("2027-01-05"), aLift("2027-01-06")]);

  expect([first.title, second.title]).toEqual(["1 thing is due", "2 things are due"]);
});

test("a broken tool raises no reminder", () => {
  expect(remindersFor(ana, [aBrokenTool({ holderType: "member", holderId: ana.id })])).toEqual([]);
});

test("a tool that has never been inspected raises no reminder", () => {
  const intervals = { inspection: { count: 6, unit: "months" } };
  const harness = aTool({ holderType: "member", holderId: ana.id, intervals });

  expect(remindersFor(ana, [harness])).toEqual([]);
});

test("an admin's phone reminds them of their own tools only", () => {
  const tools = [aLift("2027-01-05", ana), aLift("2027-01-06", olga)];

  expect(remindersFor(olga, tools)[0]).toMatchObject({
    at: sevenOn("2027-01-06"),
    title: "1 thing is due",
  });
});

describe("on a phone in a given time zone", () => {
  /** Jest can't change its own time zone, so another process plans the reminders. */
  function firstReminder({ phoneZone, ...facts }) {
    const script = require.resolve("./print-first-reminder.ts");
    const output = execFileSync(process.execPath, ["--import=tsx", script, JSON.stringify(facts)], {
      env: { ...process.env, TZ: phoneZone },
    });
    return JSON.parse(String(output));
  }

  test.each([
    ["begins", "2027-03-12T12:00Z", "2027-03-14", "2027-03-14T07:00-05:00"],
    ["ends", "2027-11-05T12:00Z", "2027-11-07", "2027-11-07T07:00-06:00"],
  ])("it is at seven on the day that daylight saving %s", (_change, now, returnBy, expected) => {
    const zones = { phoneZone: "America/Chicago", companyZone: "America/Chicago" };

    expect(firstReminder({ ...zones, now, returnBy }).at).toBe(Date.parse(expected));
  });

  test.each([
    ["America/Los_Angeles", "2027-01-06T07:00-08:00"],
    ["Asia/Tokyo", "2027-01-07T07:00+09:00"],
  ])(
    "in %s it is on the morning that falls within the company's due day",
    (phoneZone, expected) => {
      const company = { companyZone: "America/New_York", returnBy: "2027-01-06" };

      expect(firstReminder({ ...company, phoneZone, now: "2027-01-04T12:00Z" })).toMatchObject({
        at: Date.parse(expected),
        body: "Scissor lift · Rental due at Sunbelt today",
      });
    },
  );
});
