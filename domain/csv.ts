import Papa from "papaparse";

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = "\uFEFF";

const FORMULA = String.raw`[=+\-@\t\r]`;

/** What Excel would turn into another number or a date: 0042, 451234567890123456, 12E3, 3-14. */
const NUMBER_LIKE = String.raw`(0\d+|\d{12,}|\d+e\d+|\d{1,2}[-/]\d{1,4}([-/]\d{1,4})?)$`;

/** Text that already starts with apostrophes gets one more, so that taking one off is always right. */
const NEEDS_APOSTROPHE = new RegExp(`^'*(${FORMULA}|${NUMBER_LIKE})`, "i");

export type CsvCell = string | number | null;

/** A CSV in which text stays text when a spreadsheet opens it. */
export function toCsv(rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + Papa.unparse([...rows], { escapeFormulae: NEEDS_APOSTROPHE }) + "\r\n";
}

/** Undoes the two ways that exports keep text as text: our apostrophe, and `="0042"`. */
export function unguarded(cell: string): string {
  if (cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}
