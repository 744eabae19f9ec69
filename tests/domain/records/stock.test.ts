import { applyStockChange } from "@/domain/stock/amount-changes";
import { describeStock, isLowStock, needsRecount } from "@/domain/stock/stock";
import { aStock, aStockChange, aTool } from "@/tests/support/builders";

const addToStock = (stock, event) => applyStockChange(aTool({ stock }), event).stock;

const stockAfter = (amount, ...changes) =>
  changes
    .map((change, index) => aStockChange({ id: `change-${index}`, change }))
    .reduce(addToStock, aStock({ amount }));

test("using 3 and 4 of 10 leaves 3", () => {
  expect(stockAfter(10, -3, -4).amount).toBe(3);
});

test("a change is counted once", () => {
  const change = aStockChange({ id: "used", change: -3 });

  expect(
    [change, change].reduce((stock, event) => addToStock(stock, event), aStock({ amount: 10 }))
      .amount,
  ).toBe(7);
});

test("fractions add up as they would on paper", () => {
  expect(stockAfter(0.3, -0.1).amount).toBe(0.2);
});

test("using more than was recorded is kept", () => {
  expect(stockAfter(2, -5).amount).toBe(-3);
});

test("what a tool remembers of its changes does not grow for ever", () => {
  const remembered = (count) => stockAfter(0, ...Array(count).fill(1)).recentChangeIds.length;

  expect(remembered(1000)).toBe(remembered(500));
});

test.each([
  [-1, true],
  [0, false],
])("at an amount of %d, needing a recount is %s", (amount, expected) => {
  expect(needsRecount(aStock({ amount }))).toBe(expected);
});

test.each([
  [2, true],
  [3, false],
])("at %d with a reorder level of 2, low stock is %s", (amount, expected) => {
  expect(isLowStock(aStock({ amount, reorderLevel: 2 }))).toBe(expected);
});

test("a tool that is not a consumable is never low", () => {
  expect(isLowStock(null)).toBe(false);
});

test.each([
  [3, "boxes", "3 boxes"],
  [1, "boxes", "1 box"],
  [1, "tubes", "1 tube"],
  [1, "boxes of fifty", "1 box of fifty"],
  [1, "gross", "1 gross"],
])("%d of the unit %s reads as %s", (amount, unit, words) => {
  expect(describeStock({ amount, unit })).toBe(words);
});

test("a member's last change is known to be counted, however many others have made since", () => {
  const own = aStockChange({ id: "own", change: -3 });
  const others = Array.from({ length: 40 }, (_, id) =>
    aStockChange({ id, byMemberId: "ben", change: 0 }),
  );

  expect(
    [own, ...others, own].reduce((stock, event) => addToStock(stock, event), aStock()).amount,
  ).toBe(7);
});
