import fc from "fast-check";

import { NOBODY } from "@/domain/holders/holder";
import { applyStockChange } from "@/domain/stock/amount-changes";
import { stockChangeFor, stockFormSchema } from "@/domain/stock/stock-form";
import { lastEventAt } from "@/domain/tools/tool";
import { aStock, aStockChange, at, aTool } from "@/tests/support/builders";

const TEN = aTool({ stock: aStock({ amount: 10 }) });

/** Each is made on a phone that still thinks there are ten. */
const made = (type) => (amount, capturedAt) =>
  aStockChange({ capturedAt, ...stockChangeFor(type, amount, { holder: NOBODY, amount: 10 }) });
const used = made("used");
const restocked = made("restocked");
const counted = made("recounted");

/** As the server does it: each comes with those that have arrived and were made after it. */
function amountAfter(...arrivals) {
  const laterThan = (event, index) =>
    arrivals.slice(0, index).filter(({ orderedAt }) => orderedAt >= event.orderedAt);
  return arrivals.reduce(
    (tool, event, index) => applyStockChange(tool, event, laterThan(event, index)),
    TEN,
  ).stock.amount;
}

test("two people who each count 7 leave 7", () => {
  expect(amountAfter(counted(7, at("09:00")), counted(7, at("09:05")))).toBe(7);
});

test("a use made before a recount is not taken off again when it syncs late", () => {
  expect(amountAfter(counted(7, at("10:00")), used(3, at("09:00")))).toBe(7);
});

test("a recount that syncs late keeps what changed after it", () => {
  expect(amountAfter(restocked(20, at("11:00")), counted(7, at("10:00")))).toBe(27);
});

test("a recount takes its place however many changes came after it", () => {
  const deliveries = Array.from({ length: 40 }, (_, index) => restocked(1, at("11:00") + index));

  expect(amountAfter(...deliveries, counted(7, at("10:00")))).toBe(47);
});

test("changes and recounts give the same amount in any order", () => {
  const deed = fc.tuple(fc.constantFrom(used, restocked, counted), fc.integer({ min: 1, max: 20 }));
  const orders = fc.array(deed, { maxLength: 12 }).chain((deeds) => {
    const inTime = deeds.map(([make, amount], index) => make(amount, at("09:00") + index));
    return fc.tuple(fc.constant(inTime), fc.shuffledSubarray(inTime, { minLength: inTime.length }));
  });

  fc.assert(
    fc.property(orders, ([inTime, shuffled]) => {
      expect(amountAfter(...shuffled)).toBe(amountAfter(...inTime));
    }),
    { seed: 1 },
  );
});

test("work done after seeing a recount follows it, whatever the phone's clock says", () => {
  const tool = applyStockChange(TEN, counted(7, at("10:00")));

  expect(lastEventAt(tool)).toBe(at("10:00"));
});

test.each([
  ["used", "0", "Enter more than 0."],
  ["restocked", "", "Enter a number."],
  ["recounted", "-1", "An amount can't be negative."],
])("%s %j is refused", (type, amount, message) => {
  expect(stockFormSchema(type).safeParse({ amount }).error.issues[0].message).toBe(message);
});

test("a recount may find none", () => {
  expect(stockFormSchema("recounted").parse({ amount: "0" })).toEqual({ amount: 0 });
});
