import { AppError } from "@/domain/app-error";
import { requireImportableSize } from "@/domain/import/file-size";
import {
  findHeaderRow,
  HEADER_SEARCH_DEPTH,
  type HeaderRow,
  isPlainlyAHeader,
  toolsAbove,
} from "@/domain/import/header-row";
import { meaningOf } from "@/domain/import/headings";
import type { Sheet, SheetRow } from "@/domain/import/sheet";
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from "@/domain/limits";
import { formatNumber } from "@/domain/wording";

import { decodeFile } from "./decode-file";
import { MAX_OPEN_QUOTES, OPEN_QUOTE, RUNS_ON, splitRows } from "./split-rows";

const DELIMITERS = [",", ";", "\t", "|"];

const NO_HEADER =
  "This file needs a header row, with Name as the heading of the tools' names. Add one at the top, or rename that heading. The other columns can be matched up afterwards.";
const ABOVE_HEADER = "This row is above the header row. If it is a tool, move it below.";
const TOO_MANY_CELLS =
  "This row has more cells than there are headings. Put quotes around any cell that holds a comma.";

interface Layout extends HeaderRow {
  delimiter: string;
  /** Rows near the top that this delimiter breaks. */
  misfits: number;
}

function widthOf({ cells }: SheetRow): number {
  return cells.findLastIndex(Boolean) + 1;
}

/** The header shows which delimiter a file uses. Counting commas would be fooled by its cells. */
function layoutOf(text: string): Layout {
  const layouts = DELIMITERS.flatMap((delimiter): Layout[] => {
    const rows = splitRows(text, delimiter, HEADER_SEARCH_DEPTH);
    const header = findHeaderRow(rows);
    if (!header) return [];
    const width = rows[header.position]?.cells.length ?? 0;
    // A single column has no delimiter, so one that occurs anywhere would cut a name in two.
    const cutsNames = width === 1 && text.includes(delimiter);
    const misfits = rows.filter((row) => cutsNames || row.fault || widthOf(row) > width).length;
    return [{ ...header, delimiter, misfits }];
  });
  const [best] = layouts.sort((a, b) => b.score - a.score || a.misfits - b.misfits);
  if (!best) throw new AppError("invalid", text.trim() ? NO_HEADER : "This file is empty.");
  return best;
}

function requireAtMost(limit: number, count: number, things: string, advice: string): void {
  if (count <= limit) return;
  const sizes = `${formatNumber(count)} ${things}, and an import takes at most ${formatNumber(limit)}`;
  throw new AppError("too-many", `This file has ${sizes}. ${advice}`);
}

/** A report repeats its header on each page. */
function repeats(header: SheetRow, { cells }: SheetRow): boolean {
  return cells.every((cell, at) => !cell || cell.toLowerCase() === header.cells[at]?.toLowerCase());
}

/** A second list has columns of its own, and reading it under these would put values in wrong fields. */
function requireOneList(header: SheetRow, rows: readonly SheetRow[]): void {
  const second = rows.find(
    (row) => row.row !== header.row - 1 && !repeats(header, row) && isPlainlyAHeader(row),
  );
  if (!second) return;
  const both = [header.row, second.row].sort((a, b) => a - b).join(" and ");
  throw new AppError(
    "invalid",
    `Rows ${both} are both header rows, with different columns. Save each list as a file of its own.`,
  );
}

/** Turns a file, however it was saved, into headings and rows. It refuses one that it cannot read. */
export function readSheet(bytes: Buffer): Sheet {
  requireImportableSize(bytes.length);
  const text = decodeFile(bytes)
    .normalize()
    .replace(/\r{1,2}\n|\r/g, "\n")
    // Excel takes this line as a setting and does not count it as a row.
    .replace(/^sep=.\n/i, "");
  const { delimiter, position } = layoutOf(text);
  const all = splitRows(text, delimiter);

  const broken = all.filter(({ fault }) => fault === OPEN_QUOTE);
  const [header, ...below] = all.slice(position);
  if (!header || header.fault || broken.length >= MAX_OPEN_QUOTES) {
    throw new AppError(
      "invalid",
      `Row ${(header?.fault ? header : broken[0])?.row}: ${OPEN_QUOTE}`,
    );
  }

  // Our own export is well formed, so nothing in it is second-guessed.
  const isOwnExport = header.cells.some((cell) => meaningOf(cell)?.field === "status");
  const rows = [
    ...toolsAbove(header, all.slice(0, position)).map((row) => ({ ...row, fault: ABOVE_HEADER })),
    ...below.map((row) => (isOwnExport && row.fault === RUNS_ON ? { ...row, fault: null } : row)),
  ].filter((row) => !repeats(header, row));
  if (rows.length === 0)
    throw new AppError("invalid", "This file has no tools under its header row.");
  requireAtMost(MAX_IMPORT_ROWS, rows.length, "rows", "Split it into smaller files.");
  requireOneList(header, all);

  const fits = (row: SheetRow): boolean => widthOf(row) <= header.cells.length;
  const width = Math.max(...[header, ...rows.filter(fits)].map(widthOf));
  requireAtMost(MAX_IMPORT_COLUMNS, width, "columns", "Delete those that you don't need.");

  return {
    headings: header.cells.slice(0, width),
    rows: rows.map((row) => ({
      row: row.row,
      cells: row.cells.slice(0, widthOf(row)),
      fault: row.fault ?? (fits(row) ? null : TOO_MANY_CELLS),
    })),
  };
}
