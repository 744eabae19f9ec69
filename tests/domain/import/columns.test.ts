import { withColumn } from "@/domain/import/columns";
import { guessColumns } from "@/domain/import/headings";
import { importedValues, previewOf } from "@/tests/support/import";

const guess = (...headings) => guessColumns({ headings, rows: [] });

test.each([
  ["Item Name", "name"],
  ["Title", "name"],
  ["Name *", "name"],
  ["S/N", "serialNumber"],
  ["Serial No.", "serialNumber"],
  ["serial_number", "serialNumber"],
  ["serialNumber", "serialNumber"],
  ["Serial # (optional)", "serialNumber"],
  ["Asset #", "internalNumber"],
  ["Barcode", "tagCode"],
  ["Make", "brand"],
  ["Location", "project"],
  ["Assigned To", "crewMember"],
  ["Tags", null],
])("the heading %s is guessed as %s", (heading, field) => {
  expect(guess(heading)).toEqual([field]);
});

test("of two name-like columns the surer one wins", () => {
  expect(guess("Item", "Name")).toEqual([null, "name"]);
});

test("Description is the name when nothing else is", () => {
  expect(guess("Description", "Serial")).toEqual(["name", "serialNumber"]);
});

test("giving a field to another column takes it from the first", () => {
  expect(withColumn(["name", null], 1, "name")).toEqual([null, "name"]);
});

test("columns that are left out are listed", () => {
  expect(previewOf("Name,Tags,,Price\nDrill,red,x,90").columnsLeftOut).toEqual([
    "Tags",
    "Column 3",
    "Price",
  ]);
});

test("a plain Quantity column makes no consumables", () => {
  expect(importedValues("stock", "Name,Quantity\nShovel,3")).toEqual([null]);
});

test("a Stock column makes consumables of the rows that fill it", () => {
  const stock = importedValues("stock", "Name,Stock\nScrews,12\nDrill,");

  expect(stock).toEqual([{ amount: 12, unit: "pcs", reorderLevel: 0, comesBack: false }, null]);
});

test("in a list that counts everything, only a row with a real unit or a reorder level is a consumable", () => {
  const file = "Name,Quantity,Unit,Min Level\nDrill,1,each,\nScrews,12,boxes,\nBlades,30,each,10";

  expect(importedValues("stock", file).map((stock) => stock?.amount)).toEqual([undefined, 12, 30]);
});
