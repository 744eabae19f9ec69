import { previewImport } from "@/domain/import/preview";
import { byId, EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { aCategory } from "@/tests/support/builders";
import { importedValues, previewOf, readSheet } from "@/tests/support/import";

const messagesOf = (file) => previewOf(file).errors.map(({ message }) => message);

test.each(["004200", "451234567890123456", "12E345"])("the code %s is kept as written", (code) => {
  expect(importedValues("serialNumber", `Name,Serial\nDrill,${code}`)).toEqual([code]);
});

test.each(["4.51234E+17", "4,51234E+17", "1E+12"])(
  "the serial %s is reported as rounded",
  (code) => {
    expect(previewOf(`Name;Serial\nDrill;${code}`)).toMatchObject({
      tools: [{ serialNumber: null }],
      warnings: [{ message: expect.stringContaining("rounded") }],
    });
  },
);

test("words for nothing give tools with no serial", () => {
  const rows = ["N/A", "n/a", "NIL", "xxx", "-", "-"].map((serial) => `Drill,${serial}`);

  const serials = importedValues("serialNumber", ["Name,Serial", ...rows].join("\n"));

  expect(serials).toEqual([null, null, null, null, null, null]);
});

test("three shovels with no codes are three tools", () => {
  expect(previewOf("Name\nShovel\nShovel\nShovel").tools).toHaveLength(3);
});

test("a code repeated in the file names the other row", () => {
  expect(previewOf("Name,Serial\nDrill,ab-1\nSaw, AB-1 ").errors).toEqual([
    { row: 3, message: "Serial number AB-1 is already on row 2." },
  ]);
});

test("a skipped row does not take its code from a later row", () => {
  expect(importedValues("name", "Name,Serial\n,A1\nSaw,A1")).toEqual(["Saw"]);
});

test("one row's serial may be another's internal number", () => {
  expect(messagesOf("Name,Serial,Asset #\nDrill,17,\nSaw,,17")).toEqual([]);
});

test.each([
  ["Stock", "lots"],
  ["Stock", "1.250"],
  ["Serial", "#REF!"],
  ["Cost", "-5"],
  ["Brand", "x".repeat(81)],
])("a %s of %s warns, and keeps its tool", (heading, cell) => {
  const { tools, warnings } = previewOf(`Name,${heading}\nDrill,7\nSaw,${cell}`);

  expect({ count: tools.length, warnings }).toMatchObject({ count: 2, warnings: [{ row: 3 }] });
});

test("a name that is too long is cut, and kept whole in the description", () => {
  const name = "Long ".repeat(20).trim();

  expect(previewOf(`Name\n${name}`).tools).toMatchObject([
    { name: name.slice(0, 79), description: name },
  ]);
});

test("of a long list of categories, the first is kept", () => {
  expect(importedValues("category", `Name,Category\nSaw,"${"Site work, ".repeat(9)}"`)).toEqual([
    "Site work",
  ]);
});

test.each([
  ["<p>Two&nbsp;keys</p><p>One <b>case</b></p>", "Two keys\nOne case"],
  ["Loads <2 kg, see <Ana>", "Loads <2 kg, see <Ana>"],
])("the note %j is read as plain text", (note, text) => {
  expect(importedValues("description", `Name,Notes\nSaw,"${note}"`)).toEqual([text]);
});

test("a kept column follows the description, under its heading", () => {
  const sheet = readSheet("Name,Notes,Colour\nSaw,Loud,Red");

  const { tools } = previewImport(sheet, ["name", "description", "extra"], EMPTY_MIRROR);

  expect(tools[0].description).toBe("Loud\nColour: Red");
});

test("rows with no name are errors, though their models are words", () => {
  expect(messagesOf("Name,Model\n,Trash pump")).toEqual(["The name is missing."]);
});

test("rows with no name can be named by their model", () => {
  expect(previewOf("Name,Model\n,Trash pump", {}, { namesByModel: true }).tools).toMatchObject([
    { name: "Trash pump" },
  ]);
});

test("a row with a repeated code can come in without it", () => {
  const { tools } = previewOf("Name,Serial\nDrill,A1\nSaw,A1", {}, { dropsRepeatedCodes: true });

  expect(tools).toMatchObject([{ serialNumber: "A1" }, { serialNumber: null }]);
});

describe("section titles and totals", () => {
  const file = "Name,Serial\nSURVEY\nTotal station,A1\nTotal tools: 1";

  test("start unticked", () => {
    expect(previewOf(file)).toMatchObject({
      tools: [{ row: 3 }],
      unticked: [{ row: 2 }, { row: 4 }],
    });
  });

  test("come in when the admin ticks them", () => {
    expect(previewOf(file, {}, { ticks: [[2, true]] }).tools).toMatchObject([
      { row: 2 },
      { row: 3 },
    ]);
  });
});

test("only categories that the company lacks are new, each once", () => {
  const categories = byId([aCategory({ name: "Drills" })]);

  const preview = previewOf("Name,Category\nA,drills\nB,Saws\nC,SAWS", { categories });

  expect(preview.newCategories).toEqual(["Saws"]);
});
