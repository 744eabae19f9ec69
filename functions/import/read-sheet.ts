import { AppError } from "@/domain/app-error";
import { requireImportableSize } from "@/domain/import/file-size";
import { findHeaderRow, HEADER_SEARCH_DEPTH, type HeaderRow } from "@/domain/import/header-row";
import { listRowsOf } from "@/domain/import/list-rows";
import type { Sheet, SheetRow } from "@/domain/import/sheet";
import { formatNumber } from "@/domain/language/numbers";
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from "@/domain/limits";

import { decodeFile } from "./decode-file";
import { MAX_OPEN_QUOTES, OPEN_QUOTE, splitRows } from "./split-rows";

const DELIMITERS = [",", ";", "\t", "|"];

const NO_HEADER =
  "This file needs a header row, with Name as the heading of the tools' names. Add one at the top, or rename that heading. The other columns can be matched up afterwards.";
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

  const listed = below.filter((row) => !repeats(header, row));
  requireAtMost(MAX_IMPORT_ROWS, listed.length, "rows", "Split it into smaller files.");
  const rows = listRowsOf(header, all.slice(0, position), listed);
  if (rows.length === 0)
    throw new AppError("invalid", "This file has no tools under its header row.");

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
