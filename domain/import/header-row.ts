import { type Meaning, meaningOf } from "./headings";
import type { SheetRow } from "./sheet";

/** How many rows from the top a header is looked for in. */
export const HEADER_SEARCH_DEPTH = 30;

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

/** One known word proves little: a tool's category may well be "Equipment". */
function couldBeATool(candidate: SheetRow, rows: readonly SheetRow[]): boolean {
  const column = candidate.cells.findIndex(meaningOf);
  const word = candidate.cells[column] ?? "";
  if (/name|description/i.test(word)) return false;

  const width = Math.max(filledCells(candidate).length, 2);
  return (
    candidate.cells.some((cell) => /\d/.test(cell)) ||
    rows.some((other) => other !== candidate && other.cells[column] === word) ||
    rows.some((other) => other.row < candidate.row && filledCells(other).length >= width)
  );
}

/** The row that names the columns, which may have a title above it. Null if there is none. */
export function findHeaderRow(rows: readonly SheetRow[]): HeaderRow | null {
  const top = rows.slice(0, HEADER_SEARCH_DEPTH);
  let best: HeaderRow | null = null;
  for (const [position, row] of top.entries()) {
    const meanings = [...new Set(row.cells.flatMap((cell) => meaningOf(cell) ?? []))];
    if (meanings.length === 0 || (meanings.length === 1 && couldBeATool(row, top))) continue;
    const score = scoreOf(meanings);
    if (!best || score > best.score) best = { position, score };
  }
  return best;
}
