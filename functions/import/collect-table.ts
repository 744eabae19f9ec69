import { sheetOf, widthOf } from "@/domain/import/list-rows";
import { isOwnExport } from "@/domain/import/own-export";
import type { SheetRow, Table } from "@/domain/import/sheet";
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from "@/domain/limits";

import { withoutMarkup } from "./tidy-cell";

/** Leaves room for a title, and for a header on every page. */
const MOST_FILLED_ROWS = MAX_IMPORT_ROWS + 200;
const MOST_EMPTY_ROWS = 20_000;

/** Takes the rows that hold anything, and stops reading as soon as they pass a limit. */
export function collectTable(name: string, source: Iterable<SheetRow>): Table {
  const tooLarge = (excess: Table["excess"]): Table => ({ name, rows: [], excess });
  const rows: SheetRow[] = [];
  let emptyCount = 0;
  for (const row of source) {
    const width = widthOf(row);
    if (width > MAX_IMPORT_COLUMNS) return tooLarge("columns");
    if (width === 0) emptyCount += 1;
    else rows.push({ ...row, cells: row.cells.slice(0, MAX_IMPORT_COLUMNS) });
    if (rows.length > MOST_FILLED_ROWS || emptyCount > MOST_EMPTY_ROWS) return tooLarge("rows");
  }
  if (rows.length > MAX_IMPORT_ROWS + 1 && sheetOf(rows).rows.length > MAX_IMPORT_ROWS)
    return tooLarge("rows");

  if (isOwnExport(rows[0]?.cells ?? [])) return { name, rows, excess: null };
  return {
    name,
    rows: rows.map((row) => ({ ...row, cells: row.cells.map(withoutMarkup) })),
    excess: null,
  };
}
