import Papa from "papaparse";

import { unguarded } from "@/domain/csv";
import { type SheetRow } from "@/domain/import/sheet";

/** Each one makes the parser read to the end of the file, so only so many are put up with. */
export const MAX_OPEN_QUOTES = 25;

const NO_BREAK_SPACE = "\u00A0";
const INVISIBLE = /[\u200B\u2060\uFEFF\x1A]/g;

/** A quoted cell typed after a space, as in `Drill, "DW-1"`. */
const QUOTED_AFTER_SPACE = /^ +"([^"]*)" *$/;

/** An open quote and a later inch mark make one well-formed cell out of several rows. */
function swallowsRows(cells: readonly string[], delimiter: string): boolean {
  return cells.some((cell, column) => {
    if (!cell.includes("\n") || !/[\d¼½¾]$/.test(cell)) return false;
    const lastLine = cell.slice(cell.lastIndexOf("\n") + 1);
    const endsInItsOwnColumn = lastLine.split(delimiter).length === column + 1;
    return endsInItsOwnColumn && (cells.length === 1 || cell.includes(delimiter));
  });
}

function tidy(cell: string): string {
  const visible = cell.replace(INVISIBLE, "").replaceAll(NO_BREAK_SPACE, " ");
  return unguarded(visible.replace(QUOTED_AFTER_SPACE, "$1").trim());
}

/**
 * The rows that hold anything, up to `limit` of them. A row with an open quote is cut off at the
 * end of its line and marked, so that it cannot swallow the rows after it.
 */
export function splitRows(text: string, delimiter: string, limit = Infinity): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  /** Gives back the text after the line of the first open quote, or "" when done. */
  function readToOpenQuote(part: string): string {
    let rowStart = 0;
    let rest = "";
    Papa.parse<string[]>(part, {
      delimiter,
      newline: "\n",
      fastMode: false,
      step({ data, errors, meta }, parser) {
        rowNumber += 1;
        if (errors.length > 0) {
          const [line = ""] = part.slice(rowStart).split("\n", 1);
          rows.push({ row: rowNumber, cells: line.split(delimiter).map(tidy), fault: "openQuote" });
          rest = part.slice(rowStart + line.length + 1);
          return parser.abort();
        }
        const cells = data.map(tidy);
        const fault = swallowsRows(cells, delimiter) ? "runsOn" : null;
        if (cells.some(Boolean)) rows.push({ row: rowNumber, cells, fault });
        if (rows.length >= limit) parser.abort();
        rowStart = meta.cursor;
      },
    });
    return rest;
  }

  let rest = text;
  for (let openQuotes = 0; rest && openQuotes < MAX_OPEN_QUOTES; openQuotes += 1) {
    rest = readToOpenQuote(rest);
  }
  return rows;
}
