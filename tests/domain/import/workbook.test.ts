import { readFileSync } from "node:fs";

import { Workbook } from "exceljs";

import { guessColumns } from "@/domain/import/guess-columns";
import { sheetOf } from "@/domain/import/list-rows";
import { guessTable } from "@/domain/import/pick-table";
import { previewImport } from "@/domain/import/preview";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { readTables } from "@/functions/import/read-tables";

async function aWorkbook(sheets) {
  const workbook = new Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

describe("a workbook saved by LibreOffice", () => {
  let tables, tools;
  beforeAll(async () => {
    tables = await readTables(readFileSync("tests/domain/import/saved-by-libreoffice.xlsx"));
    const sheet = sheetOf(tables[1].rows);
    tools = previewImport(sheet, guessColumns(sheet), EMPTY_MIRROR).tools;
  });

  test("offers each sheet that is not hidden", () => {
    expect(tables.map(({ name }) => name)).toEqual(["Read me", "Tools", "Supplies"]);
  });

  test("opens on the sheet that is most like a tool list", () => {
    expect(guessTable(tables)).toBe(1);
  });

  test.each([
    ["codes as the sheet shows them", [{ internalNumber: "T-0042" }, { serialNumber: "00917" }]],
    ["every digit of a long number", [{ serialNumber: "451234567890123" }, {}]],
    [
      "real dates",
      [{ cost: { purchasedOn: "2026-03-02" } }, { cost: { purchasedOn: "2026-04-05" } }],
    ],
    ["the results of formulas", [{}, { cost: { costCents: 30_000 } }]],
    ["styled text as plain text", [{}, { name: "Chop saw" }]],
    [
      "a merged cell to each of its rows",
      [{ holder: { name: "Main yard" } }, { holder: { name: "Main yard" } }],
    ],
  ])("gives %s", (_, expected) => {
    expect(tools).toMatchObject(expected);
  });
});

test("one sheet with too many rows does not keep the others from being imported", async () => {
  const file = await aWorkbook({ Log: Array(3000).fill(["x"]), Tools: [["Name"], ["Drill"]] });

  expect(await readTables(file)).toMatchObject([{ excess: "rows" }, { excess: null }]);
});

test.each([
  ["unpacks to a huge one", [["a".repeat(7_000_000)]]],
  ["repeats one long text in every cell", Array(300).fill(["a".repeat(30_000)])],
])("a small workbook that %s is refused", async (_, rows) => {
  await expect(readTables(await aWorkbook({ Tools: rows }))).rejects.toThrow("holds too much");
});
