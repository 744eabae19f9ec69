import Papa from "papaparse";

import { AppError } from "@/domain/app-error";
import type { SheetRow } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_COLUMNS } from "@/domain/limits";

import { tidyCell } from "./tidy-cell";

/** The parser is shown only this much at a time, so that no row can cost it more. */
const LONGEST_ROW = 64 * 1024;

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

interface FirstRow extends Omit<SheetRow, "row"> {
  length: number;
}

/** A row with an open quote is cut off at the end of its line, so that it cannot swallow the rows after it. */
function firstRowOf(text: string, delimiter: string): FirstRow {
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    fastMode: false,
    preview: 1,
  });
  if (errors.length > 0) {
    const [line = ""] = text.split("\n", 1);
    return {
      cells: line.split(delimiter).map(tidyCell),
      fault: "openQuote",
      length: line.length + 1,
    };
  }
  const cells = (data[0] ?? []).map(
    (cell) => cell && tidyCell(cell.replace(QUOTED_AFTER_SPACE, "$1")),
  );
  return { cells, fault: swallowsRows(cells, delimiter) ? "runsOn" : null, length: meta.cursor };
}

/** Gives one row at a time, so that its caller can stop at a limit. */
export function* splitRows(text: string, delimiter: string): Generator<SheetRow> {
  // A spreadsheet may save a million of these, which are too many to hand to the parser.
  const emptyRow = new RegExp(`[ ${delimiter}]*\n`, "y");
  let start = 0;
  for (let row = 1; start < text.length; row += 1) {
    emptyRow.lastIndex = start;
    if (emptyRow.test(text)) {
      start = emptyRow.lastIndex;
      continue;
    }
    const { cells, fault, length } = firstRowOf(text.slice(start, start + LONGEST_ROW), delimiter);
    if (length >= LONGEST_ROW) {
      throw new AppError(
        "too-many",
        t(
          "Row {{row}} is too long. It can have at most {{columns}} columns and {{characters}} characters.",
          { row, columns: MAX_IMPORT_COLUMNS, characters: LONGEST_ROW },
        ),
      );
    }
    yield { row, cells, fault };
    start += length;
  }
}
