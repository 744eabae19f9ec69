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

export function filledCells({ cells }: SheetRow): string[] {
  return cells.filter(Boolean);
}

function scoreOf(row: SheetRow, meanings: readonly Meaning[]): number {
  const fields = new Set(meanings.map(({ field }) => field));
  const doubt = isPlainlyAHeader(row) ? 0 : Math.min(...meanings.map((meaning) => meaning.doubt));
  return fields.size - doubt / 100;
}

/** A row that no tool could be: each cell is a known heading, one for names and one for more. */
function isPlainlyAHeader(row: SheetRow): boolean {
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
    const score = scoreOf(row, meanings);
    if (!best || score > best.score) best = { position, score };
  }
  return best;
}
