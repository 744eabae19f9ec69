import { interleave } from "@/domain/records/history";
import { aCheck, at, aTransfer } from "@/tests/support/builders";

const pageOf = (build, times, hasOlder) => ({
  entries: times.map((time) => build({ id: time, capturedAt: at(time) })),
  hasOlder,
});
const timesIn = (...pages) => interleave(pages).map(({ id }) => id);
const transfers = pageOf(aTransfer, ["12:00", "08:00"], false);

test("checks stand among the transfers, newest first", () => {
  expect(timesIn(transfers, pageOf(aCheck, ["10:00"], false))).toEqual(["12:00", "10:00", "08:00"]);
});

test("history stops where older checks are still to be loaded", () => {
  expect(timesIn(transfers, pageOf(aCheck, ["10:00"], true))).toEqual(["12:00", "10:00"]);
});
