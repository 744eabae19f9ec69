import iconv from "iconv-lite";

import { sheetOf } from "@/domain/import/list-rows";
import { readCsv } from "@/functions/import/read-csv";
import { readTables } from "@/functions/import/read-tables";
import { aToolList, importedValues, previewOf } from "@/tests/support/import";

const namesAndSerials = (file) =>
  previewOf(file).tools.map((tool) => [tool.name, tool.serialNumber]);

test.each([
  ["UTF-8", "utf8", false],
  ["UTF-8 with a byte order mark", "utf8", true],
  ["UTF-16 LE", "utf16le", true],
  ["UTF-16 BE", "utf16be", true],
  ["Windows-1252", "windows-1252", false],
])("a file saved as %s keeps its accents", (_, encoding, addBOM) => {
  const file = iconv.encode("Name\nNivel láser ½ in\n", encoding, { addBOM });

  expect(importedValues("name", file)).toEqual(["Nivel láser ½ in"]);
});

test.each([
  ["commas", "Name,Serial\nDrill,A1\nSaw,A2\n"],
  ["semicolons", "Name;Serial\nDrill;A1\nSaw;A2"],
  ["tabs", "Name\tSerial\nDrill\tA1\nSaw\tA2"],
  ["CRLF", "Name,Serial\r\nDrill,A1\r\nSaw,A2\r\n"],
  ["CR", "Name,Serial\rDrill,A1\rSaw,A2\r"],
  ["mixed line ends", "Name,Serial\r\nDrill,A1\nSaw,A2\r"],
  ["a sep= line", "sep=;\nName;Serial\nDrill;A1\nSaw;A2"],
  ["a title above the header", "Tool list, spring\n\nName;Serial\nDrill;A1\nSaw;A2"],
  ["a title that is also a heading", "Tools,\nName,Serial\nDrill,A1\nSaw,A2"],
  ["empty rows", "\nName,Serial\n,\nDrill,A1\n\n  \nSaw,A2\n,\n"],
  ["empty headings", ",Name,,Serial,\n1,Drill,x,A1,\n2,Saw,y,A2,"],
  ["a repeated heading", "Name,Serial,Serial\nDrill,,A1\nSaw,,A2"],
  ["its header repeated on each page", "Name,Serial\nDrill,A1\nName,Serial\nSaw,A2"],
  [
    "its header repeated beside a page number",
    ",Name,Serial\n,Drill,A1\nPage 2,Name,Serial\n,Saw,A2",
  ],
  ["its header repeated in capitals", "Name,Serial\nDrill,A1\nNAME,SERIAL\nSaw,A2"],
  ["a title with a comma", "Tool list, spring\n\nName,Serial\nDrill,A1\nSaw,A2"],
  ["labels above the header", "Company:,Acme\nCounted:,Monday\nName,Serial\nDrill,A1\nSaw,A2"],
  ["headings in any case", " NAME ,sErIaL\nDrill,A1\nSaw,A2"],
  ["spaces before quoted cells", '"Name", "Serial"\n"Drill", "A1"\n"Saw", "A2"'],
  ["codes wrapped as formulas", 'Name,Serial\nDrill,="A1"\nSaw,="A2"'],
])("a file with %s reads like the clean one", (_, file) => {
  expect(namesAndSerials(file)).toEqual([
    ["Drill", "A1"],
    ["Saw", "A2"],
  ]);
});

test("commas inside a cell don't outvote the header's semicolon", () => {
  expect(importedValues("description", 'Name;Description\nKit;"a,b,c,d,e,f"')).toEqual([
    "a,b,c,d,e,f",
  ]);
});

test("a single column keeps the commas and semicolons in its names", () => {
  const file = 'Name\nDrill, cordless\n"Saw, 10 in"\nKit; large';

  expect(importedValues("name", file)).toEqual(["Drill, cordless", "Saw, 10 in", "Kit; large"]);
});

test("a row whose values are also headings is not taken for the header", () => {
  const file = "Name,Kind,Status\nSaw,Tool,Available\nDrill,Tool,Assigned";

  expect(importedValues("name", file)).toEqual(["Saw", "Drill"]);
});

test.each([
  ["a value is the same as its heading", "Tool,Job Site\nDrill,Job Site"],
  ["a title of two cells is right above it", "Acme,Spring\nTool,Location\nDrill,Yard"],
])("a header of plain words is found when %s", (_, file) => {
  expect(importedValues("name", file)).toEqual(["Drill"]);
});

describe("a second list with other columns", () => {
  const file = "Tool,Serial,Brand,Location\nDrill,A1,Acme,Yard\n\nItem,Qty,Cost\nScrews,5,12.50";

  test("is not read under the first list's header", () => {
    expect(previewOf(file)).toMatchObject({
      tools: [{ name: "Drill" }],
      errors: [{ row: 4 }, { row: 5 }],
    });
  });

  test("is read once its header row is picked", () => {
    expect(sheetOf(readCsv(Buffer.from(file)).rows, 4).rows.at(-1)).toMatchObject({
      row: 5,
      fault: null,
    });
  });
});

test("a header that is split over two lines is joined, and said to be", () => {
  expect(previewOf("Name,Brand\n,Serial,Next check\nGauge,Acme,G1,2027-03-02")).toMatchObject({
    tools: [{ serialNumber: "G1", nextDates: { inspection: "2027-03-02" } }],
    errors: [{ row: 2, message: expect.stringContaining("split over two lines") }],
  });
});

test.each([
  [
    "no name, and values that are also headings",
    "Name,Category,Location\nDrill\n,Equipment,Job Site",
  ],
  ["the same headings in other words", "Tools,Serial\nDrill,A1\nEquipment,Serial No."],
])("a row with %s is only skipped", (_, file) => {
  expect(previewOf(file)).toMatchObject({ tools: [{ name: "Drill" }], errors: [{ row: 3 }] });
});

test.each([
  ["full rows", "Drill,A1\nLevel,A2\nName,Serial\nSaw,A3", [1, 2]],
  ["sparse rows", "Drill,,A1,,\nLevel\nName,Brand,Serial,Model,Notes\nSaw", [1, 2]],
  ["names alone", "Auger\nDrill\nJack\nLevel\nName\nSaw", [1, 2, 3, 4]],
])("%s that a sort has put above the header are listed as skipped", (_, file, rows) => {
  expect(previewOf(file).errors.map(({ row }) => row)).toEqual(rows);
});

test("inch marks are kept", () => {
  const file = 'Name,Serial\n14" saw,A1\n1/2" drill,A2';

  expect(importedValues("name", file)).toEqual(['14" saw', '1/2" drill']);
});

test("rows are numbered as the spreadsheet numbers them", () => {
  const file = 'Our tools\n\nName,Notes\nDrill,"two\nlines"\n\n,no name';

  expect(previewOf(file).errors).toEqual([{ row: 6, message: "The name is missing." }]);
});

describe("a quote that never closes", () => {
  const file = 'Name,Serial\nDrill,A1\n"Saw,A2\nLevel,A3\n"Rake",A4';

  test("is an error on its row", () => {
    expect(previewOf(file).errors).toEqual([{ row: 3, message: expect.stringContaining("quote") }]);
  });

  test("swallows no other row", () => {
    expect(importedValues("name", file)).toEqual(["Drill", "Level", "Rake"]);
  });

  test.each([
    ["a name", 'Name,Serial\n"Saw,A2\nBit 1/2",A3'],
    ["a single column", 'Name\n"Saw\nBit 1/2"'],
    ["a note", 'Name,Notes\nDrill,"left in van\nLadder,ok\nSaw,blade 14"'],
  ])("is found in %s even when a later inch mark seems to close it", (_, text) => {
    expect(previewOf(text).errors).toEqual([{ row: 2, message: expect.stringContaining("quote") }]);
  });

  test("refuses the file when row after row has one", () => {
    expect(() => previewOf(`Name,Serial\n${'"Saw" x,A\n'.repeat(40)}`)).toThrow(/^Row 2: .*quote/);
  });
});

test("a row with more cells than headings is not guessed at", () => {
  const { errors } = previewOf("Name,Serial\nDrill, cordless,A1");

  expect(errors).toEqual([{ row: 2, message: expect.stringContaining("more cells") }]);
});

test.each([
  ["names and codes", "Drill,A1\nSaw,A2"],
  ["two values that are also headings", "Generator,Equipment,Assigned\nLift,Equipment,Free"],
  ["names alone", "Drill\nSaw"],
  ["a category that is also a heading", "Ladder,Equipment,L-1\nSaw,Saws,S-1"],
])("a file of %s with no header is told that it needs one", (_, file) => {
  expect(previewOf(file).errors).toEqual([
    { row: 1, message: expect.stringContaining("needs a header row") },
  ]);
});

const filledWith = (text) => `Name,Serial\n${text.repeat(5_000_000 / text.length)}`;

test.each([
  ["an empty file", "", "empty"],
  ["a header alone", "Name,Serial\n", "no tools"],
  ["a damaged .xlsx", Buffer.from("504b030414000600", "hex"), "can't be read"],
  ["an .xls", Buffer.from("d0cf11e0a1b11ae1", "hex"), "save it as .xlsx"],
  ["a picture", Buffer.from("89504e470d0a1a0a0000000d", "hex"), "not a CSV"],
  ["2,001 rows", aToolList(2001), "too many rows: an import takes at most 2,000"],
  ["201 columns", `Name\n${"a,".repeat(201)}`, "too many columns"],
  [
    "a file over 5 MB",
    Buffer.alloc(6 * 1024 * 1024, "a"),
    "is 6 MB, and an import takes at most 5 MB",
  ],
  ["millions of short rows", filledWith("a\n"), "too many rows"],
  ["a row of millions of cells", filledWith("a,"), "Row 2 is too long"],
  ["a row of millions of quotes", filledWith('"a'), "Row 2 is too long"],
])("%s is refused with the reason", async (_, file, reason) => {
  await expect(readTables(Buffer.from(file))).rejects.toThrow(reason);
});

test("2,000 rows are taken", () => {
  expect(previewOf(aToolList(2000)).tools).toHaveLength(2000);
});

test("a million empty rows after the list are no reason to refuse it", () => {
  expect(importedValues("name", `Name,Serial\nDrill,A1\n${",\n".repeat(1_000_000)}`)).toEqual([
    "Drill",
  ]);
});
