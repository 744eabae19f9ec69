import { withColumn } from "@/domain/import/columns";
import { guessColumns } from "@/domain/import/guess-columns";
import { previewOf, readSheet } from "@/tests/support/import";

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
  ["Location", "holder"],
  ["Job site", "project"],
  ["Who has it", "crewMember"],
  ["Employee name", "crewMember"],
  ["acme.serial_number", "serialNumber"],
  ["Model/Part No", "model"],
  ["Asset Tag ID", "tagCode"],
  ["NumeroSerie", "serialNumber"],
  ["Fecha de compra", "purchasedOn"],
  ["Désignation", "name"],
  ["N° de série", "serialNumber"],
  ["Prix d'achat", "cost"],
  ["Cal. due", "nextCalibration"],
  ["Total cost", null],
  ["Stock No.", "internalNumber"],
  ["Number in stock", "stockAmount"],
  ["Checked by", null],
  ["In service date", null],
  ["Assigned To", "crewMember"],
  ["Tags", null],
  ["Purchase amount", "cost"],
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
  expect(previewOf("Name,Tags,,Colour\nDrill,red,x,90").columnsLeftOut).toEqual([
    "Tags",
    "Column 3",
    "Colour",
  ]);
});

test.each([
  ["1, 2, 3 is a line number", "Item,Description\n1,Saw\n2,Drill\n3,Level", [null, "name"]],
  ["tags may run 1, 2, 3", "Tag,Name\n1,Saw\n2,Drill\n3,Level", ["tagCode", "name"]],
  ["codes are not names", "Tool,Description\nT-8,Saw\nT-3,Drill", ["internalNumber", "name"]],
  [
    "of two tags the unique one wins",
    "Tag,New tag,Name\nA1,71,Saw\nA1,75,Drill",
    [null, "tagCode", "name"],
  ],
  [
    "a category that never varies loses",
    "Name,Category,Group\nSaw,Asset,Saws\nDrill,Asset,Drills",
    ["name", null, "category"],
  ],
  [
    "with no heading for names, the words are the names",
    "Modelo,Tipo\nT-1,Taladro\nE-2,Sierra",
    ["model", "name"],
  ],
  ["unknown headings still give names", "Nummer,Werkzeug\nW-7,Hammer\nW-9,Zange", [null, "name"]],
])("%s", (_, file, columns) => {
  expect(guessColumns(readSheet(file))).toEqual(columns);
});

test("beside one type of service, a plain due date is that type's", () => {
  expect(guess("Last calibrated", "Due date")).toEqual(["lastCalibration", "nextCalibration"]);
});

test("any number of columns can be kept in the description", () => {
  expect(withColumn(["extra", null], 1, "extra")).toEqual(["extra", "extra"]);
});
