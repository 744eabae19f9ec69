import { guessStatus } from "@/domain/import/cells/status-meaning";
import { importedValues, previewOf } from "@/tests/support/import";

const listOf = (heading, cells) =>
  [`Name;${heading}`, ...cells.map((cell) => `Drill;${cell}`)].join("\n");
const purchaseDays = (cells, choices) =>
  previewOf(listOf("Purchased", cells), {}, choices).tools.map(({ cost }) => cost.purchasedOn);
const amountsIn = (file) =>
  importedValues("stock", file).map((stock) => stock?.amounts.map(({ amount }) => amount));

test.each([
  "2026-08-14",
  "8/14/26",
  "14.08.2026",
  "14-Aug-26",
  "August 14, 2026",
  "14 de agosto de 2026",
  "14 août 2026",
  "2026-08-14T09:30:00Z",
  "46248",
])("%s is read as a day", (cell) => {
  expect(purchaseDays([cell])).toEqual(["2026-08-14"]);
});

test("one date that can only start with its day settles the column", () => {
  expect(purchaseDays(["03/02/2026", "25/02/2026"])).toEqual(["2026-02-03", "2026-02-25"]);
});

test("a column that doesn't tell day from month is asked about, not guessed", () => {
  expect(previewOf(listOf("Purchased", ["03/02/2026"]))).toMatchObject({
    tools: [{ cost: { purchasedOn: null } }],
    dayQuestions: [{ column: 1, example: "03/02/2026" }],
  });
});

test("the admin's answer settles day and month", () => {
  expect(purchaseDays(["03/02/2026"], { dayOrders: [[1, "monthFirst"]] })).toEqual(["2026-03-02"]);
});

test.each([
  [
    ["$1,250.00", "99"],
    [125_000, 9900],
  ],
  [
    ["1.250", "12,50 €"],
    [125_000, 1250],
  ],
  [["1 250,50 EUR"], [125_050]],
])("the costs %j are read in cents", (cells, cents) => {
  expect(importedValues("cost", listOf("Cost", cells)).map(({ costCents }) => costCents)).toEqual(
    cents,
  );
});

test.each([
  ["Calibration interval", "Annual", { count: 12, unit: "months" }],
  ["Calibration interval", "Cada 2 semanas", { count: 2, unit: "weeks" }],
  ["Calibration interval (days)", "90", { count: 90, unit: "days" }],
])("under %s, %s is an interval", (heading, cell, calibration) => {
  expect(importedValues("intervals", listOf(heading, [cell]))).toEqual([{ calibration }]);
});

test.each([
  ["In service", "fine"],
  ["Repaired", "fine"],
  ["Out of service", "broken"],
  ["Needs repair", "broken"],
  ["En reparación", "inRepair"],
  ["Missing", "missing"],
  ["Volé", "stolen"],
])("the status %s is guessed to mean %s", (cell, meaning) => {
  expect(guessStatus(cell)).toBe(meaning);
});

test("the admin can change what a status means", () => {
  const { tools } = previewOf(listOf("Status", ["Gone"]), {}, { statuses: [["gone", "stolen"]] });

  expect(tools[0].status.retiredAs).toBe("stolen");
});

test("rows of one counted item at several holders become one item", () => {
  expect(amountsIn("Name,Qty,Location\nCord,14,Yard\nCord,1,Truck 2")).toEqual([[14, 1]]);
});

test("namesakes that each have a quantity of 1 stay single tools", () => {
  expect(amountsIn("Name,Qty,Location\nDrill,1,Yard\nDrill,1,Truck 2")).toEqual([
    undefined,
    undefined,
  ]);
});

test("counted namesakes with different descriptions stay apart", () => {
  expect(amountsIn("Name,Qty,Notes\nCord,4,50 ft\nCord,6,100 ft")).toEqual([[4], [6]]);
});

test("lost cords are not added to those in use", () => {
  expect(amountsIn("Name,Qty,Status\nCord,4,OK\nCord,2,Lost")).toEqual([[4], [2]]);
});

test("a quantity of 1 is counted when it has a real unit or a reorder level", () => {
  const file = "Name,Quantity,Unit,Min Level\nDrill,1,each,\nScrews,1,box,\nBlades,1,each,10";

  expect(amountsIn(file)).toEqual([undefined, [1], [1]]);
});
