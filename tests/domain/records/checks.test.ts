import fc from "fast-check";

import { applyRecord } from "@/domain/records/records";
import { awaitsReceipt } from "@/domain/tools/problems";
import { worstStandingOf } from "@/domain/tools/standing";
import {
  aCheck,
  aCompany,
  aProject,
  aRepair,
  aServiceEntry,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { aDirectory } from "@/tests/support/queue-builders";

const made =
  (build, fields) =>
  (time, more = {}) =>
    build({ capturedAt: at(time), ...fields, ...more });
const here = made(aCheck, { result: "here" });
const broken = made(aCheck, { result: "broken" });
const notHere = made(aCheck, { result: "not_here" });
const fixed = made(aRepair, { setsInService: false, outcome: "fixed" });
const sentOut = made(aRepair, {});
const failed = made(aServiceEntry, { outcome: "failed" });
const toClinic = made(aTransfer, {});
const returned = made(aTransfer, { toType: "none", toId: null });
const toBen = made(aTransfer, { id: "to-ben", toType: "member", toId: "ben", asksReceipt: true });
const denied = made(aCheck, { result: "not_here", byMemberId: "ben", transferId: "to-ben" });

const FACTS = {
  categories: new Map(),
  today: "2027-01-04",
  ...aDirectory({ projects: [aProject({ id: "yard", kind: "yard" })] }),
  company: aCompany(),
};
const toolAfter = (records) => records.reduce((tool, record) => applyRecord(tool, record), aTool());
const atClinic = { whereType: "project", whereId: "clinic" };

test.each([
  ["broken", "a report", [broken("09:00")]],
  ["broken", "a failed inspection", [failed("09:00")]],
  ["broken", "a report and a return", [broken("09:00"), returned("10:00")]],
  ["broken", "a fix and a new report", [fixed("09:00"), broken("10:00")]],
  ["available", "a report and a fix", [broken("09:00"), fixed("10:00")]],
  ["available", "a fix and an earlier report that syncs late", [fixed("10:00"), broken("09:00")]],
  ["available", "going out for repair and a fix", [sentOut("09:00"), fixed("10:00")]],
  ["available", "a transfer to a yard", [toClinic("09:00", { toId: "yard" })]],
  ["missing", "a search of its holder", [toClinic("08:00"), notHere("09:00", atClinic)]],
  [
    "missing",
    "a search of the place where a person has it",
    [toBen("08:00", { atId: "clinic" }), notHere("09:00", atClinic)],
  ],
  ["assigned", "a search of a place that it had left", [toClinic("08:00"), notHere("09:00")]],
  [
    "available",
    "a sighting and an earlier search that syncs late",
    [here("10:00"), notHere("09:00")],
  ],
  [
    "missing",
    "a search and a correction to the same holder",
    [notHere("09:00"), returned("10:00", { isCorrection: true })],
  ],
  ["notReceived", "a transfer to another member", [toBen("08:00")]],
  ["notReceived", "a transfer and someone else's sighting", [toBen("08:00"), here("09:00")]],
  [
    "notReceived",
    "an answer and a second hand-over",
    [toBen("08:00"), here("09:00", { byMemberId: "ben" }), toBen("10:00", { id: "again" })],
  ],
  [
    "notReceived",
    "the denial of an earlier hand-over",
    [toBen("08:00"), toBen("09:00", { id: "again" }), denied("10:00")],
  ],
  [
    "missing",
    "a denial and a search",
    [toBen("08:00"), denied("09:00"), notHere("10:00", { whereType: "member", whereId: "ben" })],
  ],
  ["assigned", "the receiver's answer", [toBen("08:00"), here("09:00", { byMemberId: "ben" })]],
  ["disputed", "the receiver's denial", [toBen("08:00"), denied("09:00")]],
  [
    "assigned",
    "a denial and the receiver's find",
    [toBen("08:00"), denied("09:00"), here("10:00", { byMemberId: "ben" })],
  ],
  [
    "assigned",
    "a denial and a correction",
    [toBen("08:00"), denied("09:00"), toClinic("10:00", { isCorrection: true })],
  ],
])("a tool stands as %s after %s", (standing, _events, records) => {
  expect(worstStandingOf(toolAfter(records), FACTS)).toBe(standing);
});

test("nobody is asked for a receipt in a company that has switched them off", () => {
  expect(awaitsReceipt(toolAfter([toBen("08:00")]), aCompany({ receiptsEnabled: false }))).toBe(
    false,
  );
});

test("checks, transfers and repairs give the same tool in any order of arrival", () => {
  const event = fc.tuple(
    fc.constantFrom(
      here,
      broken,
      notHere,
      denied,
      fixed,
      sentOut,
      failed,
      toClinic,
      returned,
      toBen,
    ),
    fc.constantFrom("08:00", "09:00", "10:00", "11:00", "12:00", "13:00"),
    fc.constantFrom("ana", "ben"),
  );
  const twoOrders = fc.array(event, { maxLength: 10 }).chain((events) => {
    const records = events.map(([make, time, byMemberId], id) =>
      make(time, { id: `record-${id}`, byMemberId }),
    );
    return fc.tuple(
      fc.constant(records),
      fc.shuffledSubarray(records, { minLength: records.length }),
    );
  });

  fc.assert(
    fc.property(twoOrders, ([inOrder, shuffled]) => {
      expect(toolAfter(shuffled)).toEqual(toolAfter(inOrder));
    }),
    { seed: 1, numRuns: 500 },
  );
});
