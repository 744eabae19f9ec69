import type { CellValue, Workbook, Worksheet } from "exceljs";
import { format } from "numfmt";

import { AppError } from "@/domain/app-error";
import { widthOf } from "@/domain/import/list-rows";
import type { SheetRow, Table } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_BYTES } from "@/domain/limits";

import { collectTable } from "./collect-table";
import { measureWorkbook } from "./measure-workbook";
import { tidyCell } from "./tidy-cell";

/** ExcelJS makes an object for each cell of a range, and a rule on one whole column covers a million. */
const UNUSED_PARTS = [
  "cols",
  "conditionalFormatting",
  "dataValidations",
  "drawing",
  "extLst",
  "hyperlinks",
  "picture",
  "tableParts",
];
const MOST_MERGED_RANGES = 1000;
const MOST_MERGED_CELLS = 50_000;

/** A spreadsheet keeps 15 digits of a number, and makes zeros of the rest. */
const EXACT_DIGITS = 15;

function tooLarge(): AppError {
  return new AppError(
    "too-many",
    t(
      "This workbook holds too much to import. Save the sheet with your tools as a file of its own, or as CSV.",
    ),
  );
}

export function unreadableWorkbook(): AppError {
  return new AppError(
    "invalid",
    t(
      "This workbook can't be read. Open it in your spreadsheet, save it as .xlsx or CSV with no password, and pick that file.",
    ),
  );
}

/** As the sheet shows it, so that 42 in the format 0000 is the code 0042. A long code keeps its digits. */
function numberText(value: number, pattern: string | undefined): string {
  if (Math.abs(value) >= 10 ** EXACT_DIGITS) return value.toExponential(5).toUpperCase();
  const plain = String(Number(value.toPrecision(EXACT_DIGITS)));
  if (!pattern || /^(general|@)$|E\+/i.test(pattern)) return plain;
  const shown = format(pattern, value, { throws: false });
  return /\d/.test(shown) ? shown : plain;
}

function textOf(value: CellValue, pattern: string | undefined): string {
  if (value === null || value === undefined) return "";
  if (typeof value === "number") return numberText(value, pattern);
  if (typeof value !== "object") return String(value);
  if (value instanceof Date)
    return Number.isNaN(value.getTime()) ? "####" : value.toISOString().slice(0, 10);
  if ("richText" in value) return value.richText.map(({ text }) => text).join("");
  if ("error" in value) return value.error;
  return textOf("hyperlink" in value ? value.text : value.result, pattern);
}

/** One long text can be shared by every cell, so `room` counts down the characters of the whole workbook. */
function* rowsOf(sheet: Worksheet, room: { characters: number }): Generator<SheetRow> {
  const numbers: number[] = [];
  sheet.eachRow((_, number) => numbers.push(number));
  for (const row of numbers) {
    const cells: string[] = [];
    sheet.getRow(row).eachCell(({ master, col }, column) => {
      // A cell merged down several rows speaks for each. One merged across columns counts once.
      const text = master.col === col ? textOf(master.value, master.numFmt) : "";
      room.characters -= text.length;
      if (room.characters < 0) throw tooLarge();
      if (text) cells[column - 1] = tidyCell(text.normalize().replace(/\r\n?/g, "\n"));
    });
    yield { row, cells: Array.from(cells, (cell) => cell ?? ""), fault: null };
  }
}

/** In a CSV, a cell beyond the header's last means a stray comma. Here it is only a column with no heading. */
function withEvenRows(table: Table): Table {
  const length = Math.max(0, ...table.rows.map(widthOf));
  const rows = table.rows.map((row) => ({
    ...row,
    cells: Array.from({ length }, (_, column) => row.cells[column] ?? ""),
  }));
  return { ...table, rows };
}

async function openWorkbook(bytes: Buffer): Promise<Workbook> {
  const { isTooLarge, mergedRanges, mergedCells } = await measureWorkbook(bytes);
  if (isTooLarge) throw tooLarge();
  const readsMerges = mergedRanges <= MOST_MERGED_RANGES && mergedCells <= MOST_MERGED_CELLS;

  // It is slow to load, and no other operation needs it.
  const { default: excel } = await import("exceljs");
  const workbook = new excel.Workbook();
  // Named ranges cost as much as UNUSED_PARTS do, and no option leaves them out.
  Object.defineProperty(workbook.definedNames, "model", { set: () => undefined });
  return workbook.xlsx.load(new Uint8Array(bytes).buffer, {
    ignoreNodes: readsMerges ? UNUSED_PARTS : [...UNUSED_PARTS, "mergeCells"],
  });
}

/** Each sheet of an .xlsx file that is not hidden. */
export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  const workbook = await openWorkbook(bytes).catch((error: unknown) => {
    throw error instanceof AppError ? error : unreadableWorkbook();
  });
  const room = { characters: MAX_IMPORT_BYTES };
  return workbook.worksheets
    .filter(({ state }) => state !== "hidden" && state !== "veryHidden")
    .map((sheet) => withEvenRows(collectTable(sheet.name, rowsOf(sheet, room))));
}
