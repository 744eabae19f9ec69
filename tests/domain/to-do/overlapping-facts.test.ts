import { applyRecord } from "@/domain/records/records";
import { applyChange } from "@/domain/tools/tool-change";
import {
  aCheck,
  aProject,
  aReturnUpdate,
  aStock,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { aDirectory } from "@/tests/support/queue-builders";
import { ana, ben, olga, rowsFor } from "@/tests/support/to-do";

const toolAfter = (...records) =>
  records.reduce((tool, record) => applyRecord(tool, record), aTool());
const kindsFor = (member, tool) => rowsFor(member, { tools: [tool] }).map(({ kind }) => kind);

const toBen = aTransfer({
  id: "to-ben",
  capturedAt: at("08:00"),
  toType: "member",
  toId: "ben",
  asksReceipt: true,
});
const lentToBen = { ...toBen, backBy: "2027-01-04" };
const checkByBen = (time, fields) =>
  aCheck({
    capturedAt: at(time),
    byMemberId: "ben",
    whereType: "member",
    whereId: "ben",
    ...fields,
  });
const denial = checkByBen("09:00", { result: "not_here", transferId: "to-ben" });
const missing = checkByBen("09:00", { result: "not_here" });

describe("a rented tool that is broken and overdue", () => {
  const tool = toolAfter(
    aReturnUpdate({ update: { type: "rented", vendor: "Sunbelt", day: "2027-01-01" } }),
    toBen,
    checkByBen("09:00", { result: "broken" }),
  );
  const wentBack = aReturnUpdate({
    capturedAt: at("10:00"),
    update: { type: "returned_to_vendor" },
  });

  test("is on its holder's list as both", () => {
    expect(kindsFor(ben, tool).sort()).toEqual(["broken", "rentalDue"]);
  });

  test("leaves its holder's list once it has gone back", () => {
    expect(kindsFor(ben, applyRecord(tool, wentBack))).toEqual([]);
  });

  test("only asks the office to retire it once it has gone back", () => {
    expect(kindsFor(olga, applyRecord(tool, wentBack))).toEqual(["vendorReturn"]);
  });
});

describe("a dispute", () => {
  test("ends when the receiver counts the tool among their own", () => {
    const seen = checkByBen("10:00", { countId: "count" });

    expect(kindsFor(olga, toolAfter(toBen, denial, seen))).toEqual([]);
  });

  test("stays when the receiver finds the tool in a count of the yard", () => {
    const seen = checkByBen("10:00", { countId: "count", whereType: "project", whereId: "yard" });

    expect(kindsFor(olga, toolAfter(toBen, denial, seen))).toEqual(["disputed"]);
  });

  test("stays the tool's one row when a count marks the tool missing", () => {
    const notSeen = checkByBen("10:00", { result: "not_here", countId: "count" });

    expect(kindsFor(olga, toolAfter(toBen, denial, notSeen))).toEqual(["disputed"]);
  });

  test("over a loan does not ask the receiver to bring the tool back", () => {
    expect(kindsFor(ben, toolAfter(lentToBen, denial))).toEqual(["disputed"]);
  });
});

test.each([
  ["waiting for a receipt", [toBen]],
  ["disputed", [toBen, denial]],
  ["missing", [toBen, missing]],
])("a tool that becomes a counted item is no longer %s", (_what, records) => {
  expect(kindsFor(ben, { ...toolAfter(...records), stock: aStock() })).toEqual([]);
});

describe("a lent tool that went missing", () => {
  const tool = toolAfter(lentToBen, missing);
  const retired = applyChange(tool, { type: "retire", reason: "lost" }, at("10:00"));

  test("leaves its lender's list when it is retired", () => {
    expect(kindsFor(ana, retired)).toEqual([]);
  });

  test("is missing and on loan again when it is restored", () => {
    const restored = applyChange(retired, { type: "restore" }, at("11:00"));

    expect(kindsFor(olga, restored)).toEqual(["missing", "loanDue"]);
  });
});

describe("a count that Ben was asked for", () => {
  const countAsk = { memberId: "ben", repeat: "weekly", askedBy: "olga", askedAt: at("08:00") };
  const projects = [aProject({ id: "truck", name: "Truck 4", countAsk })];
  const afterHeLeft = aDirectory({ members: [ana, { ...ben, active: false }, olga], projects });

  test("falls to the office when he is removed", () => {
    expect(rowsFor(olga, afterHeLeft)).toMatchObject([
      {
        title: "Count Truck 4",
        detail: "It was asked of Ben Okafor, who is no longer on the crew.",
      },
    ]);
  });

  test("does not fall to the rest of the crew", () => {
    expect(rowsFor(ana, afterHeLeft)).toEqual([]);
  });

  test("is not on the office's list while he is on the crew", () => {
    expect(rowsFor(olga, aDirectory({ members: [ben, olga], projects }))).toEqual([]);
  });
});
