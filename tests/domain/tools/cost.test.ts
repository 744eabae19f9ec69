import { NO_COST, totalOf, wholeCostOf } from "@/domain/tools/cost";
import { aStock, aTool } from "@/tests/support/builders";

test("a total counts tools with no cost apart from those that cost nothing", () => {
  expect(totalOf([34_900, null, 0, null])).toEqual({ cents: 34_900, unknownCount: 2 });
});

test("a counted item costs its amount times the cost of one", () => {
  const cords = aTool({ stock: aStock({ amount: 14 }) });

  expect(wholeCostOf(cords, { ...NO_COST, costCents: 4500 })).toBe(63_000);
});
