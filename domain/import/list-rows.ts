import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";

import { filledCells } from "./header-row";
import { meaningOf } from "./headings";
import type { SheetRow } from "./sheet";

const MOST_TITLE_ROWS = 3;

function fieldsOf({ cells }: SheetRow): (string | undefined)[] {
  return cells.map((cell) => meaningOf(cell)?.field);
}

function nameColumnOf(header: SheetRow): number {
  const fields = fieldsOf(header);
  return fields.indexOf(fields.includes("name") ? "name" : "description");
}

/** As in "Counted by:", on a form around the list. */
function isLabelled({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell.endsWith(":"));
}

/** It has a heading where a tool has its name, and little but headings beside it. */
function isHeadings(row: SheetRow, nameColumn: number): boolean {
  if (!meaningOf(row.cells[nameColumn] ?? "") || isLabelled(row)) return false;
  const known = new Set(fieldsOf(row).filter(Boolean)).size;
  return known > 1 && known > filledCells(row).length / 2;
}

/** Read under this header, a second list's values would land in the wrong fields. */
function requireSameColumns(header: SheetRow, headings: SheetRow): void {
  const fields = fieldsOf(header);
  if (fieldsOf(headings).every((field, at) => !field || field === fields[at])) return;

  throw new AppError(
    "invalid",
    t(
      "Rows {{first}} and {{second}} are both header rows, with different columns. Save each list as a file of its own.",
      { first: Math.min(header.row, headings.row), second: Math.max(header.row, headings.row) },
    ),
  );
}

/** What is too much for a title, as when a sort has moved the header down. */
function toolsAbove(header: SheetRow, above: readonly SheetRow[]): SheetRow[] {
  const nameColumn = nameColumnOf(header);
  const named = above.filter((row) => row.cells[nameColumn] && !isLabelled(row));
  const detailed = named.filter((row) => filledCells(row).length > 1);
  // A title with a comma in it is two cells, but then an empty row sets it apart.
  const isSetApart = above.at(-1)?.row !== header.row - 1;
  const isTitle = named.length <= MOST_TITLE_ROWS && detailed.length <= (isSetApart ? 1 : 0);
  return isTitle ? [] : named;
}

/** The rows under the header, with a fault on any that may be a tool but can't be read as one. */
export function listRowsOf(
  header: SheetRow,
  above: readonly SheetRow[],
  below: readonly SheetRow[],
): SheetRow[] {
  const nameColumn = nameColumnOf(header);
  // Headings right above the header only group its columns.
  const headings = [...above, ...below].filter(
    (row) => row.row !== header.row - 1 && isHeadings(row, nameColumn),
  );
  for (const row of headings) requireSameColumns(header, row);

  return [
    ...toolsAbove(header, above).map((row) => ({ ...row, fault: "aboveHeader" as const })),
    ...below.map((row) =>
      headings.includes(row) ? { ...row, fault: "headingsAgain" as const } : row,
    ),
  ];
}
