import { z } from "zod";

import { toCsv } from "@/domain/csv";
import { formatDate, formatMonth, startOf } from "@/domain/language/dates";
import { formatCents, formatNumber } from "@/domain/language/numbers";

// The server works a report out as one table. The screen, the CSV and the PDF only lay that table out.

/** Money is in cents, a day is "2027-01-31" and a month is "2027-01". Null is nothing, or not known. */
const cellSchema = z.union([z.string(), z.number(), z.null()]);
export type Cell = z.infer<typeof cellSchema>;

const columnSchema = z.object({
  heading: z.string(),
  format: z.enum(["text", "number", "money", "day", "month"]),
  /** To save width, the screen and the PDF put it under the column before it. */
  below: z.enum(["alone", "withHeading"]).optional(),
  /** Its figures are also drawn as bars. */
  isCharted: z.boolean().optional(),
});
export type ReportColumn = z.infer<typeof columnSchema>;

const rowSchema = z.object({
  cells: z.array(cellSchema),
  /** The positions of the cells that hold bad news. */
  warnings: z.array(z.number()),
  /** What the row is about, if it can be opened. */
  toolId: z.string().optional(),
  holderId: z.string().optional(),
  photoKey: z.string().nullish(),
});
export type ReportRow = z.infer<typeof rowSchema>;

const figureSchema = z.object({ label: z.string(), value: z.string() });
export type ReportFigure = z.infer<typeof figureSchema>;

export const officeReportSchema = z.object({
  title: z.string(),
  subtitle: z.string(),
  currency: z.string(),
  figures: z.array(figureSchema),
  columns: z.array(columnSchema),
  rows: z.array(rowSchema),
  total: rowSchema.nullable(),
  /** How it was worked out, or what a signature under it means. */
  note: z.string(),
  hasPhotos: z.boolean().optional(),
  /** What stands under each line to sign. */
  signers: z.array(z.string()).optional(),
});
export type OfficeReport = z.infer<typeof officeReportSchema>;

export function isFigure({ format }: ReportColumn): boolean {
  return format === "number" || format === "money";
}

export function shownColumnsOf({ columns }: OfficeReport): ReportColumn[] {
  return columns.filter(({ below }) => !below);
}

export const NO_VALUE = "–";

export function formatCell(cell: Cell, format: ReportColumn["format"], currency: string): string {
  if (cell === null) return NO_VALUE;
  if (typeof cell === "number")
    return format === "money" ? formatCents(cell, currency) : formatNumber(cell);
  if (cell && format === "day") return formatDate(startOf(cell));
  return cell && format === "month" ? formatMonth(startOf(cell)) : cell;
}

export interface ShownCell {
  column: ReportColumn;
  text: string;
  linesBelow: string[];
  isWarning: boolean;
}

/** The row in words, with one cell for each of `shownColumnsOf` the report. */
export function shownCellsOf(
  row: ReportRow,
  { columns, currency, total }: OfficeReport,
): ShownCell[] {
  const shown: ShownCell[] = [];
  columns.forEach((column, position) => {
    const cell = row.cells[position] ?? null;
    const isTotalsLabel = row === total && position === 0;
    const text = formatCell(cell, isTotalsLabel ? "text" : column.format, currency);
    if (!column.below) {
      shown.push({ column, text, linesBelow: [], isWarning: row.warnings.includes(position) });
    } else if (cell) {
      shown.at(-1)?.linesBelow.push(column.below === "alone" ? text : `${column.heading}: ${text}`);
    }
  });
  return shown;
}

/** The length of each row's bar, from 0 to 1. Null for a report with no chart. */
export function barsOf({ columns, rows }: OfficeReport): number[] | null {
  const position = columns.findIndex(({ isCharted }) => isCharted);
  if (position === -1) return null;
  const values = rows.map(({ cells }) => Number(cells[position]));
  const largest = values.reduce((a, b) => Math.max(a, b), 1);
  return values.map((value) => value / largest);
}

/** Figures stay numbers and days stay sortable, so that a spreadsheet can work with them. */
export function reportCsvOf({ columns, rows, total, currency }: OfficeReport): string {
  const isMoney = columns.map(({ format }) => format === "money");
  const headings = columns.map(({ heading }, at) =>
    isMoney[at] ? `${heading} (${currency})` : heading,
  );
  const lines = (total ? [...rows, total] : rows).map(({ cells }) =>
    cells.map((cell, at) => (isMoney[at] && typeof cell === "number" ? cell / 100 : cell)),
  );
  return toCsv([headings, ...lines]);
}

/** For a file's name: "who-has-what-ana-reyes". */
export function fileSubjectOf({ title, subtitle }: OfficeReport): string {
  return `${title} ${subtitle}`.toLowerCase().replace(/[\s,.·–]+/g, "-");
}
