import { type Meaning, meaningOf } from "./headings";
import type { SheetRow } from "./sheet";

/** How many rows from the top a header is looked for in. */
export const HEADER_SEARCH_DEPTH = 30;

const NEVER_A_VALUE = /name|title|descr|serial|s\/n|code|number|#|categor|model|brand|make/i;

export interface HeaderRow {
  position: number;
  /** Higher for more known headings, and then for surer ones. */
  score: number;
}

function filledCells({ cells }: SheetRow): string[] {
  return cells.filter(Boolean);
}

function scoreOf(meanings: readonly Meaning[]): number {
  const fields = new Set(meanings.map(({ field }) => field));
  return fields.size - Math.min(...meanings.map(({ doubt }) => doubt)) / 100;
}

/** A row that no tool could be: each cell is a known heading, one for names and one for more. */
export function isPlainlyAHeader(row: SheetRow): boolean {
  const cells = filledCells(row);
  if (!cells.every((cell) => meaningOf(cell))) return false;
  const fields = new Set(cells.map((cell) => meaningOf(cell)?.field));
  return fields.size > 1 && (fields.has("name") || fields.has("description"));
}

/** Words such as "Equipment" and "Assigned" are headings in one list and values in the next. */
function couldBeATool(candidate: SheetRow, rows: readonly SheetRow[]): boolean {
  const { cells } = candidate;
  if (isPlainlyAHeader(candidate)) return false;
  if (cells.some((cell) => meaningOf(cell) && NEVER_A_VALUE.test(cell))) return false;

  const above = rows.find(({ row }) => row === candidate.row - 1);
  const others = rows.filter((other) => other.cells.join() !== cells.join());
  const recurs = (cell: string, column: number): boolean =>
    meaningOf(cell) !== undefined && others.some((other) => other.cells[column] === cell);
  return (
    cells.some((cell) => /\d/.test(cell) && !cell.includes(" ")) ||
    cells.some(recurs) ||
    (above !== undefined && filledCells(above).length >= Math.max(filledCells(candidate).length, 2))
  );
}

/** The row that names the columns, which may have a title above it. Null if there is none. */
export function findHeaderRow(rows: readonly SheetRow[]): HeaderRow | null {
  const top = rows.slice(0, HEADER_SEARCH_DEPTH);
  let best: HeaderRow | null = null;
  for (const [position, row] of top.entries()) {
    const meanings = [...new Set(row.cells.flatMap((cell) => meaningOf(cell) ?? []))];
    if (meanings.length === 0 || couldBeATool(row, top)) continue;
    const score = scoreOf(meanings);
    if (!best || score > best.score) best = { position, score };
  }
  return best;
}

/** The rows above the header that are too full for a title, as when a sort has moved the header. */
export function toolsAbove(header: SheetRow, above: readonly SheetRow[]): SheetRow[] {
  const full = above.filter((row) => {
    const cells = filledCells(row);
    const isLabelled = cells.some((cell) => cell.endsWith(":"));
    return !isLabelled && cells.length > Math.max(1, filledCells(header).length / 2);
  });
  const isLoneTitle = full.length === 1 && full[0]?.row !== header.row - 1;
  return isLoneTitle ? [] : full;
}
