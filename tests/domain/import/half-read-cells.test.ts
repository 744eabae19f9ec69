import { byId } from "@/domain/mirror/mirror";
import { aPerson } from "@/tests/support/builders";
import { importedValues, previewOf } from "@/tests/support/import";

/** The tool and the warnings of a cell that stands under one that is plain. */
function rowWith(heading, plain, cell) {
  const { tools, warnings } = previewOf(`Name|${heading}\nDrill|${plain}\nSaw|${cell}`);
  return { ...tools[1], warnings: warnings.map(({ message }) => message) };
}

test.each(["300 for both", "$90/day", "$300 (set of 3)", "est 300", "300 or so"])(
  "a cost of %s is left out, with a warning",
  (cell) => {
    expect(rowWith("Cost", "20", cell)).toMatchObject({
      cost: { costCents: null },
      warnings: [expect.stringContaining(cell)],
    });
  },
);

test.each(["$300 each", "US$300 ea.", "300 pesos c/u", "MXN 300", "300 € HT", "$300 (USD)"])(
  "a cost of %s is that of one",
  (cell) => {
    expect(rowWith("Cost", "20", cell)).toMatchObject({
      cost: { costCents: 30_000 },
      warnings: [],
    });
  },
);

test("a cost may be by the row's own unit", () => {
  expect(importedValues("cost", "Name,Qty,Cost\nScrews,4 boxes,$12/box")).toMatchObject([
    { costCents: 1200 },
  ]);
});

test.each([
  ["2 (1 broken)", "(1 broken)"],
  ["2 broken", "broken"],
  ["2 on order", "on order"],
])("a quantity of %s is 2, with a warning about the rest", (cell, rest) => {
  expect(rowWith("Qty", "5", cell)).toMatchObject({
    stock: { amounts: [{ amount: 2 }], unit: null },
    warnings: [`Quantity: “${rest}” can't be read, and is left out.`],
  });
});

test.each(["boxes", "sq ft"])("a quantity may be in %s", (unit) => {
  expect(rowWith("Qty", "5", `2 ${unit}`)).toMatchObject({ stock: { unit }, warnings: [] });
});

test.each(["failed 8/14/26", "before August 14, 2026"])("%s is no inspection passed", (cell) => {
  const { lastDates, warnings } = rowWith("Last inspection", "8/20/26", cell);

  expect([lastDates, warnings.length]).toEqual([{}, 1]);
});

test.each(["Fri 8/14/26 at 9:30 AM", "Friday, August 14th, 2026"])("%s is a day", (cell) => {
  expect(rowWith("Purchased", "8/20/26", cell).cost.purchasedOn).toBe("2026-08-14");
});

test("an interval with another in brackets is left out", () => {
  expect(rowWith("Service interval", "Annual", "6 months (or 250 hours)").intervals).toEqual({});
});

test.each([
  ["Assigned to", "Mike/Joe"],
  ["Assigned to", "Mike & Joe"],
  ["Location", "Mike and Joe"],
])("under %s, %s is the first of the two, with a warning", (heading, cell) => {
  expect(rowWith(heading, "Ana", cell)).toMatchObject({
    holder: { kind: "person", name: "Mike" },
    warnings: [expect.stringContaining("Joe is left out")],
  });
});

test("one cell may name a person and a place", () => {
  expect(rowWith("Assigned to", "Ana", "Mike / Truck 4")).toMatchObject({
    holder: { name: "Mike" },
    at: { name: "Truck 4" },
  });
});

test.each([
  ["Assigned to", "Smith & Sons"],
  ["Assigned to", "Mike (day/night)"],
  ["Location", "Shop/Shelf 2"],
  ["Job", "Mike and Ana"],
])("under %s, %s is one name", (heading, name) => {
  expect(rowWith(heading, "Ana", name).holder.name).toBe(name);
});

test("a name that the company has is never split", () => {
  const people = byId([aPerson({ id: "pair", name: "Mike/Joe" })]);

  expect(previewOf("Name,Assigned to\nSaw,Mike/Joe", { people }).tools[0].holder.id).toBe("pair");
});

test.each([
  ["a rental statement", "Equipment,Rate,Amount\nLift,150,450"],
  ["a rental statement with cents", "Equipment,Off rent,Amount\nLift,8/14/26,$450.00"],
  ["a list with quantities", "Item,Qty,Amount\nLift,1,$450.00"],
])("the Amount of %s is left out", (_what, file) => {
  expect(previewOf(file).columnsLeftOut).toContain("Amount");
});

test.each([
  ["stockUnit", "Name,Qty,Unit\nNails,4,kg\nScrews,,boxes"],
  ["reorderLevel", "Name,Qty,Min\nNails,4,2\nScrews,,5"],
])("a %s with no quantity gets a warning", (field, file) => {
  expect(previewOf(file).warnings).toMatchObject([{ row: 3, field }]);
});

test("a counted item's service date is left out, with a warning", () => {
  expect(previewOf("Name,Qty,Next inspection\nHarness,4,2027-08-14")).toMatchObject({
    warnings: [{ field: "nextInspection" }],
  });
});

test.each([
  ["problem", "Name,Toolhand status,Problem\nSaw,Available,Dull"],
  ["caseNumber", "Name,Toolhand status,Case number\nSaw,Retired: Stolen,C-17"],
])("a %s that the tool can't keep gets a warning", (field, file) => {
  expect(previewOf(file).warnings).toMatchObject([{ field }]);
});
