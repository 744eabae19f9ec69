import { applyRecord } from "@/domain/records/records";
import { countToDo, toDoOf } from "@/domain/to-do/to-do";
import { at, aTool, aTransfer } from "@/tests/support/builders";
import { ana, ben, olga, rowsFor, toDoFactsFor } from "@/tests/support/to-do";

// Today is Monday, January 4.

const WITH_BEN = { holderType: "member", holderId: "ben" };
const dueOn = (day, id = day) =>
  aTool({ id, ...WITH_BEN, fixedDates: { calibration: { day, enteredOn: "2026-01-01" } } });
const lentByAna = (id, fields = {}) =>
  applyRecord(
    aTool({ id }),
    aTransfer({ toType: "member", toId: "ben", batchId: "load", backBy: "2027-01-03", ...fields }),
  );
const rented = (fields = {}) =>
  aTool({ ...WITH_BEN, rental: { vendor: "Valley Rentals", returnBy: "2027-01-05" }, ...fields });

test.each([
  ["2027-01-03", ["due"], ["overdue"]],
  ["2027-01-04", ["due"], ["due"]],
  ["2027-01-18", ["comingUp"], ["comingUp"]],
  ["2027-01-19", [], []],
])("service due on %s is under %j for its holder and %j for the office", (day, ...sections) => {
  const sectionsFor = (me) => rowsFor(me, { tools: [dueOn(day)] }).map(({ section }) => section);

  expect([ben, olga].map(sectionsFor)).toEqual(sections);
});

test("what is only coming up adds nothing to the badge", () => {
  expect(countToDo(toDoOf(toDoFactsFor(ben, { tools: [dueOn("2027-01-18")] })))).toBe(0);
});

test("other crew are not told of a tool's service or rental", () => {
  expect(rowsFor(ana, { tools: [dueOn("2027-01-03"), rented()] })).toEqual([]);
});

test("the office gets one row for all overdue calibrations", () => {
  expect(rowsFor(olga, { tools: [dueOn("2027-01-03"), dueOn("2027-01-01")] })).toMatchObject([
    { title: "2 calibrations", detail: "The first one due Jan 1, 2027", count: 2 },
  ]);
});

test("a tool that has never passed says so", () => {
  const tools = [aTool({ ...WITH_BEN, intervals: { inspection: { count: 6, unit: "months" } } })];

  expect(rowsFor(ben, { tools })).toMatchObject([
    { section: "due", detail: "No passed inspection on record" },
  ]);
});

test.each([
  ["lender", ana],
  ["holder", ben],
  ["office", olga],
])("a late load is one row for its %s", (_who, me) => {
  expect(rowsFor(me, { tools: [lentByAna("drill"), lentByAna("saw")] })).toMatchObject([
    { title: "2 tools on loan", detail: expect.stringContaining("Due back yesterday") },
  ]);
});

test.each([
  ["one holder names them", "ana", "Due back yesterday · From Ana Reyes"],
  ["two holders names neither", "olga", "Due back yesterday"],
])("a load that was lent from %s", (_what, sawsHolderId, detail) => {
  const from = (fromId) => ({ fromType: "member", fromId });
  const tools = [lentByAna("drill", from("ana")), lentByAna("saw", from(sawsHolderId))];

  expect(rowsFor(ben, { tools })).toMatchObject([{ detail }]);
});

test("a rental names its vendor", () => {
  expect(rowsFor(ben, { tools: [rented()] })).toMatchObject([
    { detail: "Rental due at Valley Rentals tomorrow" },
  ]);
});

test("a rental that went back moves from its holder's list to the office's", () => {
  const tools = [rented({ vendorReturn: { at: at("09:00"), byMemberId: "ben" } })];

  expect([ben, olga].map((me) => rowsFor(me, { tools }))).toMatchObject([
    [],
    [{ section: "toAnswer", detail: "Ben Okafor says it went back to its vendor" }],
  ]);
});
