import { guessStatus } from "@/domain/import/cells/status-meaning";
import { importedValues, previewOf } from "@/tests/support/import";

const costsIn = (file) => importedValues("cost", file).map(({ costCents }) => costCents);

test.each([
  ["１，２５０", 125000],
  ["$1.2k", 120000],
  ["15 mil", 1500000],
])("a cost of %s is %d cents", (cell, cents) => {
  expect(costsIn(`Name;Cost\nDrill;${cell}`)).toEqual([cents]);
});

test("a quantity takes its decimal mark from the costs beside it", () => {
  const [stock] = importedValues("stock", "Item;Qty;Unit;Price\nSolder;2,500;kg;12,50");
  expect(stock.amounts[0].amount).toBe(2.5);
});

test.each(["Twice a year", "2x per year", "250 hours / 6 months", "1 year 6 months", "Bi-weekly"])(
  "the interval %s gets a warning, not a wrong length",
  (cell) => {
    const { tools, warnings } = previewOf(`Name,Calibration interval\nGauge 1,${cell}`);
    expect(tools[0].intervals).toEqual({});
    expect(warnings).toMatchObject([{ field: "calibrationInterval" }]);
  },
);

test("a counted row that names a person and a place warns that the place is left out", () => {
  const { warnings } = previewOf("Item,Qty,Assigned to,Job\nCord,4,Ana Reyes,Elm Street");
  expect(warnings).toMatchObject([
    { row: 2, message: expect.stringContaining("the place is left out") },
  ]);
});

test("a counted item's later row fills in what its first left blank", () => {
  const { tools } = previewOf(
    "Item,Qty,Category,Supplier,Cost\nHarness,4,,Acme,\nHarness,3,Safety,,80",
  );
  expect(tools).toMatchObject([
    { category: "Safety", cost: { supplier: "Acme", costCents: 8000 } },
  ]);
});

test("a counted item's later row warns where it disagrees with the first", () => {
  const { warnings } = previewOf("Item,Qty,Cost\nSling,4,20\nSling,3,25");
  expect(warnings).toMatchObject([{ row: 3, field: "cost" }]);
});

test.each([1, 40])("%d in stock is a counted item that is used up", (amount) => {
  expect(importedValues("stock", `Name,In Stock\nBlades,${amount}`)).toMatchObject([
    { amounts: [{ amount }], comesBack: false },
  ]);
});

test.each(["Cost Code", "Cost Center", "Repair Cost", "Salvage Value"])(
  "%s is not the cost",
  (heading) => {
    expect(costsIn(`Name,${heading}\nDrill,4100`)).toEqual([null]);
  },
);

test("how many are damaged is not the quantity", () => {
  expect(importedValues("stock", "Name,Qty Damaged\nCone,2")).toEqual([null]);
});

test("an Amount with cents and no unit is a cost", () => {
  expect(costsIn("Description,Amount\nGenerator,1250.00\nDrill,199.99")).toEqual([125000, 19999]);
});

test("an employee's name is chosen over their ID", () => {
  const { tools } = previewOf("Tool,Employee ID,Employee Name\nDrill,E12,Rosa Vega");
  expect(tools).toMatchObject([{ holder: { name: "Rosa Vega" } }]);
});

test("a ditto mark stands for the cell above it", () => {
  expect(importedValues("brand", 'Name,Brand\nDrill,Makita\nSaw,""""\nSander,idem')).toEqual([
    "Makita",
    "Makita",
    "Makita",
  ]);
});

test("a total of anything is known by its sum", () => {
  const file =
    "Name,Cost\nGenerator,4500\nCompactor,2100\nTotal heavy machinery,6600\nTotal station,9000";
  expect(importedValues("name", file)).toEqual(["Generator", "Compactor", "Total station"]);
});

test.each(["Doesn't work", "Non-functional", "Inservible", "No operativo", "Ne fonctionne pas"])(
  "%s means broken",
  (cell) => {
    expect(guessStatus(cell)).toBe("broken");
  },
);

test("two people with one first name are told apart by a column of last names", () => {
  const file = "Tool,Employee First Name,Employee Last Name\nDrill 1,Juan,Perez\nSaw 2,Juan,Lopez";
  expect(importedValues("holder", file)).toMatchObject([
    { name: "Juan Perez" },
    { name: "Juan Lopez" },
  ]);
});

test("a count under a holder's name is not another holder", () => {
  expect(importedValues("holder", "Item,Yard,Truck 1,Truck 2\nCord,10,4,3")).toEqual([null]);
});

test("a model year is not the model", () => {
  expect(importedValues("model", "Name,Model Year\nLift,2020")).toEqual([null]);
});
