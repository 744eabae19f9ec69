import { z } from "zod";

import { t } from "@/domain/language/words";

const rowFaultSchema = z.enum([
  "runsOn",
  "openQuote",
  "tooManyCells",
  "aboveHeader",
  "headingsAgain",
  "splitHeader",
  "secondList",
  "noHeader",
]);

export const FAULT_MESSAGES: Record<z.infer<typeof rowFaultSchema>, () => string> = {
  // The one fault that is only a guess: a cell of several lines can look just the same.
  runsOn: () =>
    t(
      'A quote mark (") that is never closed makes this row take in the rows below it. Close it or remove it.',
    ),
  openQuote: () =>
    t(
      'A cell starts with a quote mark (") that is never closed at its end. Close it or remove it.',
    ),
  tooManyCells: () =>
    t(
      "This row has more cells than there are headings. Put quotes around any cell that holds a comma.",
    ),
  aboveHeader: () => t("This row is above the header row. If it is a tool, move it below."),
  headingsAgain: () => t("This looks like a row of headings, not a tool."),
  splitHeader: () => t("The header is split over two lines, so this row was read as part of it."),
  secondList: () =>
    t(
      "This row is in a second list, with other columns. To import that list, pick its header row.",
    ),
  noHeader: () =>
    t(
      "This file needs a header row. This row stands in for one, so if it is a tool, add a header above it.",
    ),
};

const sheetRowSchema = z.object({
  /** The row's number as a spreadsheet shows it. */
  row: z.number(),
  cells: z.array(z.string()),
  /** Set when the row could not be split into its cells with any certainty. */
  fault: rowFaultSchema.nullable(),
});
export type SheetRow = z.infer<typeof sheetRowSchema>;

/** A CSV file or one sheet of a workbook, before its header is picked: every row that holds anything. */
export const tableSchema = z.object({
  name: z.string(),
  rows: z.array(sheetRowSchema),
  /** Set for a sheet that is too large to import. It then has no rows. */
  excess: z.enum(["rows", "columns"]).nullable(),
});
export type Table = z.infer<typeof tableSchema>;

/** A table as headings and rows of text, with titles and empty rows left out. */
export interface Sheet {
  headings: string[];
  rows: SheetRow[];
}

export const rowErrorSchema = z.object({ row: z.number(), message: z.string() });
export type RowError = z.infer<typeof rowErrorSchema>;

export function columnName(sheet: Sheet, column: number): string {
  return sheet.headings[column] || t("Column {{number}}", { number: column + 1 });
}

export function firstValueIn(sheet: Sheet, column: number): string | undefined {
  return sheet.rows.find(({ cells }) => cells[column])?.cells[column];
}
