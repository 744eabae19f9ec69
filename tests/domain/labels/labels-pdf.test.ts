import { indexCodes, matchCode } from "@/domain/code-lookup";
import { blankLabelOf, toolLabelOf } from "@/domain/labels/printed-label";
import { labelsPdf } from "@/functions/labels/labels-pdf";
import { hashOf } from "@/functions/shared/hash";
import { aTool } from "@/tests/support/builders";
import { pagesOf, qrCodesOn, textOf } from "@/tests/support/pdf-pages";

const WEB_URL = "https://tools.acme-builders.example";

/** Each sheet's margins and the distance from one label to the next, in inches. */
const SHEETS = [
  { paperId: "avery5160", count: 30, columns: 3, left: 0.1875, top: 0.5, across: 2.75, down: 1 },
  { paperId: "avery5195", count: 60, columns: 4, left: 0.3, top: 0.55, across: 2.05, down: 0.66 },
  { paperId: "averyL7160", count: 21, columns: 3, left: 0.284, top: 0.596, across: 2.6, down: 1.5 },
];
const [AVERY_5160] = SHEETS;

/** An imported tool has the longest id, and so the densest code. */
const importedTools = (count: number) =>
  Array.from({ length: count }, (_, row) =>
    aTool({ id: `${hashOf("list.csv")}-${1000 + row}`, internalNumber: `T-${row}` }),
  );

async function print(tools, layout = {}) {
  const labels = tools.map((tool) => toolLabelOf(WEB_URL, tool));
  const { pdf } = await labelsPdf("Muñoz & Łuk", labels, {
    paperId: "avery5160",
    startAt: 1,
    ...layout,
  });
  return pdf;
}

function positionOn({ columns, left, top, across, down }, { x, y }) {
  return Math.floor((y - top) / down) * columns + Math.floor((x - left) / across) + 1;
}

test.each(SHEETS)("at 300 dpi, every code on $paperId leads to its own tool", async (sheet) => {
  const tools = importedTools(sheet.count);
  const index = indexCodes(tools);
  const [page] = await pagesOf(await print(tools, { paperId: sheet.paperId }));

  const codes = await qrCodesOn(page);

  const found = new Map(
    codes.map((code) => [positionOn(sheet, code), matchCode(index, code.text)]),
  );
  expect(found).toEqual(new Map(tools.map((tool, row) => [row + 1, [tool]])));
});

test("labels start at the chosen position, and go on from the top of the next sheet", async () => {
  const pages = await pagesOf(await print(importedTools(2), { startAt: 30 }));

  const codes = await Promise.all(pages.map(qrCodesOn));

  const positions = codes.map((onPage) => onPage.map((code) => positionOn(AVERY_5160, code)));
  expect(positions).toEqual([[30], [1]]);
});

test.each(SHEETS)("a full $paperId with the longest names is one page", async (sheet) => {
  const tools = importedTools(sheet.count).map((tool) => ({ ...tool, name: "W".repeat(80) }));

  expect(await pagesOf(await print(tools, { paperId: sheet.paperId }))).toHaveLength(1);
});

test("a label has the company, the tool's name and its number", async () => {
  const pdf = await print([aTool({ name: "Láser Δ Дрель", internalNumber: "0117" })]);

  expect((await textOf(pdf)).split("\r\n")).toEqual(["Muñoz & Łuk", "Láser Δ Дрель", "No. 0117"]);
});

test("a name that does not fit ends in an ellipsis", async () => {
  const pdf = await print([aTool({ name: "WIDE WORDS ".repeat(7) })]);

  expect(await textOf(pdf)).toContain("…");
});

test("a trailer's VIN is printed whole, even on the small label", async () => {
  const trailer = aTool({ serialNumber: "4YMBU1214MG012345" });

  expect(await textOf(await print([trailer], { paperId: "avery5195" }))).toContain(
    "4YMBU1214MG012345",
  );
});

test("a blank label's code leads to the tool that has its number", async () => {
  const saw = aTool({ tagCode: "TH-00042" });
  const layout = { paperId: "avery5195", startAt: 1 } as const;
  const { pdf } = await labelsPdf("Acme", [blankLabelOf(WEB_URL, "TH-00042")], layout);

  const [code] = await qrCodesOn((await pagesOf(pdf))[0]);

  expect(matchCode(indexCodes([saw]), code.text)).toEqual([saw]);
});
