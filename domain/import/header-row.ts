import { headingLikeness } from "./headings";
import type { SheetRow } from "./sheet";

/** How many rows from the top a header is looked for in. */
export const HEADER_SEARCH_DEPTH = 30;

export function filledCells({ cells }: SheetRow): string[] {
  return cells.filter(Boolean);
}

export function hasDigits({ cells }: SheetRow): boolean {
  return cells.some((cell) => /\d/.test(cell));
}

/** A report repeats its header on each page, perhaps beside a page number. */
export function repeats(header: SheetRow, { cells }: SheetRow): boolean {
  const same = cells.filter(
    (cell, at) => cell && cell.toLowerCase() === header.cells[at]?.toLowerCase(),
  );
  return same.length > filledCells(header).length / 2;
}

/** About how many headings a row holds. A word that recurs in its column, such as "Equipment", is a value. */
export function headingCountOf(candidate: SheetRow, rows: readonly SheetRow[]): number {
  const others = rows.filter((row) => !repeats(candidate, row));
  return candidate.cells
    .filter((cell, column) => cell && !others.some(({ cells }) => cells[column] === cell))
    .reduce((sum, cell) => sum + (/\d/.test(cell) ? 0 : headingLikeness(cell)), 0);
}

/** Known headings count most. Where there are none, a header is the first wide row of words. */
function scoreOf(candidate: SheetRow, rows: readonly SheetRow[]): number {
  const cells = filledCells(candidate);
  const words = cells.filter((cell) => !/\d/.test(cell));
  const score = headingCountOf(candidate, rows) + 0.15 * words.length + 0.1 * cells.length;
  const above = rows.find(({ row }) => row === candidate.row - 1);
  const isInsideList =
    above !== undefined && filledCells(above).length >= Math.max(cells.length, 2);
  return isInsideList ? score * 0.6 : score;
}

/** The row that is most like a header, which may have a title above it. */
export function guessHeaderRow(rows: readonly SheetRow[]): { row: number; score: number } {
  const top = rows.slice(0, HEADER_SEARCH_DEPTH);
  return top
    .filter((candidate, at) => !top.slice(0, at).some((earlier) => repeats(candidate, earlier)))
    .map((candidate) => ({ row: candidate.row, score: scoreOf(candidate, top) }))
    .reduce((best, each) => (each.score > best.score ? each : best), { row: 1, score: 0 });
}
