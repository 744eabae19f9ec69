import { AppError } from "@/domain/app-error";
import { guessHeaderRow, HEADER_SEARCH_DEPTH } from "@/domain/import/header-row";
import { widthOf } from "@/domain/import/list-rows";
import { FAULT_MESSAGES, type SheetRow, type Table } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_COLUMNS } from "@/domain/limits";

import { collectTable } from "./collect-table";
import { decodeFile } from "./decode-file";
import { splitRows } from "./split-rows";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 16 * 1024;

/** Each one makes the parser read far ahead, so only so many are put up with. */
const MAX_OPEN_QUOTES = 25;

function topRowsOf(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  for (const row of splitRows(text.slice(0, SAMPLE_LENGTH), delimiter)) {
    if (widthOf(row) > 0) rows.push({ ...row, cells: row.cells.slice(0, MAX_IMPORT_COLUMNS) });
    if (rows.length === HEADER_SEARCH_DEPTH) break;
  }
  return rows;
}

/** The header shows which delimiter a file uses. Counting commas would be fooled by its cells. */
function delimiterOf(text: string): string {
  const layouts = DELIMITERS.map((delimiter) => {
    const rows = topRowsOf(text, delimiter);
    const header = guessHeaderRow(rows);
    const width = rows.find(({ row }) => row === header.row)?.cells.length ?? 0;
    // A single column has no delimiter, so one that occurs anywhere would cut a name in two.
    const cutsNames = width === 1 && text.includes(delimiter);
    const misfits = rows.filter((row) => cutsNames || row.fault || widthOf(row) > width).length;
    return { delimiter, score: header.score, misfits };
  });
  const [best] = layouts.sort((a, b) => b.score - a.score || a.misfits - b.misfits);
  return best?.delimiter ?? ",";
}

function* withFewOpenQuotes(rows: Iterable<SheetRow>): Generator<SheetRow> {
  const broken: number[] = [];
  for (const row of rows) {
    if (row.fault === "openQuote") broken.push(row.row);
    if (broken.length === MAX_OPEN_QUOTES) {
      throw new AppError(
        "invalid",
        t("Row {{row}}: {{problem}}", { row: broken[0], problem: FAULT_MESSAGES.openQuote() }),
      );
    }
    yield row;
  }
}

export function readCsv(bytes: Buffer): Table {
  const text = decodeFile(bytes)
    .normalize()
    .replaceAll("\uFEFF", "")
    .replace(/\r{1,2}\n|\r/g, "\n")
    // Excel takes this line as a setting and does not count it as a row.
    .replace(/^sep=.\n/i, "");
  return collectTable("", withFewOpenQuotes(splitRows(text, delimiterOf(text))));
}
