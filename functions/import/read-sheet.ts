import { AppError } from "@/domain/app-error";
import { requireImportableSize } from "@/domain/import/file-size";
import { findHeaderRow, HEADER_SEARCH_DEPTH, type HeaderRow } from "@/domain/import/header-row";
import { listRowsOf } from "@/domain/import/list-rows";
import { FAULT_MESSAGES, type Sheet, type SheetRow } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from "@/domain/limits";

import { decodeFile } from "./decode-file";
import { MAX_OPEN_QUOTES, splitRows } from "./split-rows";

const DELIMITERS = [",", ";", "\t", "|"];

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
  if (!best)
    throw new AppError(
      "invalid",
      text.trim()
        ? t(
            "This file needs a header row, with Name as the heading of the tools' names. Add one at the top, or rename that heading. The other columns can be matched up afterwards.",
          )
        : t("This file is empty."),
    );
  return best;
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

  const broken = all.filter(({ fault }) => fault === "openQuote");
  const [header, ...below] = all.slice(position);
  if (!header || header.fault || broken.length >= MAX_OPEN_QUOTES) {
    throw new AppError(
      "invalid",
      t("Row {{row}}: {{problem}}", {
        row: (header?.fault ? header : broken[0])?.row,
        problem: FAULT_MESSAGES.openQuote(),
      }),
    );
  }

  const listed = below.filter((row) => !repeats(header, row));
  if (listed.length > MAX_IMPORT_ROWS) {
    throw new AppError(
      "too-many",
      t(
        "This file has {{rows}} rows, and an import takes at most {{limit}}. Split it into smaller files.",
        { rows: listed.length, limit: MAX_IMPORT_ROWS },
      ),
    );
  }
  const rows = listRowsOf(header, all.slice(0, position), listed);
  if (rows.length === 0)
    throw new AppError("invalid", t("This file has no tools under its header row."));

  const fits = (row: SheetRow): boolean => widthOf(row) <= header.cells.length;
  const width = Math.max(...[header, ...rows.filter(fits)].map(widthOf));
  if (width > MAX_IMPORT_COLUMNS) {
    throw new AppError(
      "too-many",
      t(
        "This file has {{columns}} columns, and an import takes at most {{limit}}. Delete those that you don't need.",
        { columns: width, limit: MAX_IMPORT_COLUMNS },
      ),
    );
  }

  return {
    headings: header.cells.slice(0, width),
    rows: rows.map((row) => ({
      row: row.row,
      cells: row.cells.slice(0, widthOf(row)),
      fault: row.fault ?? (fits(row) ? null : "tooManyCells"),
    })),
  };
}
