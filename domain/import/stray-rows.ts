import { t } from "@/domain/language/words";

import { readNumber } from "./cells/number-cell";
import { filledCells } from "./header-row";
import { readHeading } from "./headings";
import type { SheetRow } from "./sheet";

const TOTAL = /^(?:grand? |sub[- ]?|sous[- ])?tota(?:le?s?|ux)\b(?: g[eé]n[eé]ral)?([^:\d]*)(:?)/i;

/** "Total", "Total tools" or "Total drills: 2", but not "Total station". */
function isTotal(text: string): boolean {
  const [match, ofWhat = "", colon] = TOTAL.exec(text) ?? [];
  return match !== undefined && (colon === ":" || readHeading(ofWhat).clarity === 1);
}

/** Smaller numbers, such as line numbers and counts, add up by chance. */
const LEAST_SUM = 100;

/** True if one of the row's numbers is the sum of two or more of those just above it. */
function addsUp({ cells }: SheetRow, above: readonly SheetRow[]): boolean {
  return cells.some((cell, column) => {
    let rest = readNumber(cell, null) ?? 0;
    if (rest < LEAST_SUM) return false;
    let count = 0;
    while (rest > 0.005 && count < above.length) {
      count += 1;
      rest -= readNumber(above.at(-count)?.cells[column] ?? "", null) ?? 0;
    }
    return count > 1 && Math.abs(rest) < 0.005;
  });
}

function isInCapitals(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Words alone on their row above a fuller one, written as no tool is: "HAND TOOLS", "Saws:", "Ladders". */
function isSectionTitle(row: SheetRow, next: SheetRow | undefined, nameColumn: number): boolean {
  // A title may also stand in a first column of codes.
  const title = row.cells[nameColumn] || (/\d/.test(next?.cells[0] ?? "") && row.cells[0]);
  if (!title || /\d/.test(title) || filledCells(row).length > 1) return false;
  if (!next || filledCells(next).length < 2) return false;
  return (
    title.endsWith(":") ||
    (isInCapitals(title) && !isInCapitals(next.cells[nameColumn] ?? "")) ||
    (/[^s]s$/i.test(title) && (filledCells(next).length > 3 || readHeading(title).isAbout("thing")))
  );
}

/** The rows that seem not to be tools, each with the reason. They start unticked. */
export function strayRows(rows: readonly SheetRow[], nameColumn: number): Map<number, string> {
  const reasons = new Map<number, string>();
  let sectionStart = 0;
  for (const [position, row] of rows.entries()) {
    const name = row.cells[nameColumn] ?? "";
    const label = /\p{L}/u.test(name) ? name : (filledCells(row)[0] ?? "");
    const mayBeTotal = TOTAL.test(label);
    const isSum = mayBeTotal && addsUp(row, rows.slice(sectionStart, position));
    if (mayBeTotal) sectionStart = position;
    if (isSum || isTotal(label))
      reasons.set(row.row, t("This looks like a line of totals, not a tool."));
    else if (isSectionTitle(row, rows[position + 1], nameColumn))
      reasons.set(row.row, t("This looks like a heading, not a tool."));
  }
  return reasons;
}
