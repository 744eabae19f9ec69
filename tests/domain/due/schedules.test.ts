import { dueOn } from "@/domain/due/due";
import { scheduleFormSchema } from "@/domain/due/schedule-form";
import { serviceEntrySchema } from "@/domain/records/kinds/service-entry";
import { applyRecord } from "@/domain/records/records";
import { worstStandingOf } from "@/domain/tools/standing";
import { handOverWarnings } from "@/domain/tools/warnings";
import {
  aCategory,
  aCompany,
  aCorrectionOf,
  aRetiredTool,
  aServiceEntry,
  aStock,
  aTool,
} from "@/tests/support/builders";
import { aDirectory } from "@/tests/support/queue-builders";

const months = (count) => ({ inspection: { count, unit: "months" } });
const categories = new Map([["drills", aCategory({ intervals: months(6) })]]);
const factsOn = (today) => ({ ...aDirectory(), company: aCompany(), categories, today });

const passed = (date, fields = {}) =>
  aServiceEntry({ id: date, date, outcome: "passed", ...fields });
const drillAfter = (records, fields = {}) =>
  records.reduce(
    (tool, record) => applyRecord(tool, record),
    aTool({ categoryId: "drills", ...fields }),
  );
const nextDayOf = (tool) => dueOn(tool, categories)[0].day;

test("a tool with no interval has nothing due", () => {
  expect(dueOn(drillAfter([passed("2027-01-04")], { categoryId: null }), categories)).toEqual([]);
});

test("the next date is the category's interval after the entry's own day", () => {
  expect(nextDayOf(drillAfter([passed("2026-08-31")]))).toBe("2027-02-28");
});

test("a tool's own interval takes the place of its category's", () => {
  expect(nextDayOf(drillAfter([passed("2027-01-04")], { intervals: months(1) }))).toBe(
    "2027-02-04",
  );
});

test("an older entry that is logged later leaves the next date alone", () => {
  expect(nextDayOf(drillAfter([passed("2027-01-04"), passed("2026-03-01")]))).toBe("2027-07-04");
});

test("an entry with no outcome counts as passed", () => {
  expect(nextDayOf(drillAfter([passed("2027-01-04", { outcome: null })]))).toBe("2027-07-04");
});

test.each([{ outcome: "failed" }, { type: "calibration" }])(
  "an entry with %j gives no next inspection",
  (fields) => {
    expect(dueOn(drillAfter([passed("2027-01-04", fields)]), categories)).toEqual([
      { kind: "inspection", day: null },
    ]);
  },
);

test.each([
  ["retired tool", aRetiredTool({ categoryId: "drills" })],
  ["counted item", aTool({ categoryId: "drills", stock: aStock() })],
])("a %s has nothing due", (_what, tool) => {
  expect(dueOn(tool, categories)).toEqual([]);
});

describe("a correction of the latest pass", () => {
  const log = [passed("2026-06-01"), passed("2026-09-01"), passed("2027-01-04")];
  const corrected = (fields) => drillAfter([...log, aCorrectionOf(log[2], fields)]);

  test("to an earlier day moves the next date back", () => {
    expect(nextDayOf(corrected({ date: "2026-12-01" }))).toBe("2027-06-01");
  });

  test.each([{ outcome: "failed" }, { type: "other" }])(
    "to %j brings back the pass before it",
    (fields) => {
      expect(nextDayOf(corrected(fields))).toBe("2027-03-01");
    },
  );

  test("and of the one before it finds the third in the server's log", () => {
    const first = aCorrectionOf(log[2], { id: "first", type: "other" });
    const second = aCorrectionOf(log[1], { id: "second", type: "other" });

    const tool = applyRecord(applyRecord(drillAfter(log), first, log), second, [...log, first]);

    expect(nextDayOf(tool)).toBe("2026-12-01");
  });
});

describe("a certificate's date", () => {
  const fixedDates = { inspection: { day: "2027-10-15", enteredOn: "2027-01-04" } };

  test("holds when the work that it certifies is logged afterwards", () => {
    expect(nextDayOf(drillAfter([passed("2027-01-04")], { fixedDates }))).toBe("2027-10-15");
  });

  test("gives way to the interval after the next pass", () => {
    expect(nextDayOf(drillAfter([passed("2027-10-01")], { fixedDates }))).toBe("2028-04-01");
  });

  test("that was already past is met by a pass on the day that it was entered", () => {
    const expired = { inspection: { day: "2026-12-01", enteredOn: "2027-01-04" } };

    expect(nextDayOf(drillAfter([passed("2027-01-04")], { fixedDates: expired }))).toBe(
      "2027-07-04",
    );
  });
});

test.each([
  ["2027-07-04", "available"],
  ["2027-07-05", "overdue"],
])("on %s, a tool that is due on July 4 stands as %s", (today, standing) => {
  expect(worstStandingOf(drillAfter([passed("2027-01-04")]), factsOn(today))).toBe(standing);
});

test("a tool that has never passed is not overdue", () => {
  expect(worstStandingOf(drillAfter([]), factsOn("2030-01-01"))).toBe("available");
});

test("a hand-over's warning names what is overdue", () => {
  expect(
    handOverWarnings([drillAfter([passed("2026-01-04")])], factsOn("2027-01-04")),
  ).toMatchObject([{ sentence: "Hammer drill is overdue for inspection." }]);
});

test.each([
  ["passed", true],
  [null, false],
])("with the outcome %s, an entry with no text is accepted: %s", (outcome, isAccepted) => {
  const entry = aServiceEntry({ outcome, text: " ", corrects: undefined, followsAt: undefined });

  expect(serviceEntrySchema.safeParse(entry).success).toBe(isAccepted);
});

test.each(["0", "-1", "1.5", "six", "1000"])("an interval of “%s” is refused", (count) => {
  const { error } = scheduleFormSchema.safeParse({ count, unit: "months", fixedDate: null });

  expect(error.issues[0].message).toBe("Enter a whole number from 1 to 999.");
});
