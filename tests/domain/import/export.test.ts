import { toCsv } from "@/domain/csv";
import { inventoryCsv, skippedRowsCsv } from "@/domain/import/exports";
import { byId, EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { applyTransfer } from "@/domain/records/kinds/transfer";
import { aCategory, aProject, aStock, aTool, aTransfer, at } from "@/tests/support/builders";
import { importedValues, previewOf, readSheet } from "@/tests/support/import";
import { anInventory } from "@/tests/support/importing";
import { aBrokenTool, aMissingTool } from "@/tests/support/problem-builders";

const cellOf = (value) => toCsv([[value]]).trim();

function exportedAndImported(fields, names = {}) {
  return previewOf(inventoryCsv([aTool(fields)], { ...EMPTY_MIRROR, ...names })).tools[0];
}

test("an export tells Excel that it is UTF-8", () => {
  expect(toCsv([["láser"]])).toBe("\uFEFFláser\r\n");
});

test.each([
  "=SUM(A1)",
  "+1",
  "-2",
  "@cmd",
  "=A1\nB",
  "004200",
  "451234567890123456",
  "12E345",
  "3-14",
])("%j stays text behind an apostrophe", (text) => {
  expect(cellOf(text)).toBe(`"'${text}"`);
});

test("a negative amount stays a number", () => {
  expect(cellOf(-3)).toBe("-3");
});

test.each([
  { name: "=SUM(A1)" },
  { name: "'=already quoted" },
  { name: "'70s table saw" },
  { name: '14" saw, wet; láser' },
  { description: "- guard\n- fence, long" },
  { description: "In the case:\ncharger, side handle, battery x2" },
  { name: "Total", brand: "Unknown" },
  { tagCode: "Acme, Ltd\nID 17" },
  { brand: "DeWalt", model: "2804-20" },
  { serialNumber: "004200", internalNumber: "3-14", tagCode: "451234567890123456" },
])("%j comes back unchanged from an export", (fields) => {
  expect(exportedAndImported(fields)).toMatchObject(fields);
});

test.each([10, 0, -3, 2.5])("a stock of %d comes back unchanged from an export", (amount) => {
  const { stock } = exportedAndImported({
    stock: aStock({ amount, unit: "each", reorderLevel: 0 }),
  });

  expect(stock).toEqual({
    amounts: [{ holder: null, amount }],
    unit: "each",
    reorderLevel: 0,
    comesBack: false,
  });
});

test("a category and a project come back by name", () => {
  const names = { categories: byId([aCategory()]), projects: byId([aProject()]) };

  const tool = exportedAndImported(
    { categoryId: "drills", holderType: "project", holderId: "clinic" },
    names,
  );

  expect(tool).toMatchObject({ category: "Drills", holder: { name: "Harbor Clinic" } });
});

test("a retired tool comes back retired, for the same reason", () => {
  const tool = exportedAndImported({ retirement: { reason: "stolen", at: at("07:00") } });

  expect(tool.status.retiredAs).toBe("stolen");
});

test("a tool in service comes back in service", () => {
  expect(exportedAndImported({ inServiceSince: at("07:00") }).status.isInService).toBe(true);
});

test("another tracker's status of In service does not send a tool to repair", () => {
  expect(importedValues("status", "Name,Status\nDrill,In service")).toMatchObject([
    { isInService: false },
  ]);
});

test("skipped rows are saved under their headings, with the reason", () => {
  const file = "Name,Serial\nDrill,A1\n,A2";

  const saved = skippedRowsCsv(readSheet(Buffer.from(file)), previewOf(file).errors);

  expect(saved.trim()).toBe("Row,Reason,Name,Serial\r\n3,The name is missing.,,A2");
});

test("an export says which tools are broken or missing", () => {
  const file = inventoryCsv([aBrokenTool(), aMissingTool(), aTool()], anInventory());

  expect(importedValues("status", file)).toMatchObject([
    { isBroken: true, isMissing: false },
    { isBroken: false, isMissing: true },
    { isBroken: false, isMissing: false },
  ]);
});

test("an export has no column for what no tool has", () => {
  expect(inventoryCsv([aTool()], anInventory())).not.toMatch(/Cost|Rented|inspection/);
});

test("an export says when a lent tool is due back", () => {
  const lent = applyTransfer(aTool(), aTransfer({ backBy: "2027-01-15" }));

  const { headings, rows } = readSheet(inventoryCsv([lent], anInventory()));

  expect(rows[0].cells[headings.indexOf("Back by")]).toBe("2027-01-15");
});
