import {
  type Columns,
  DAY_FIELDS,
  IMPORT_FIELDS,
  type ImportField,
  NUMBER_FIELDS,
  SERVICE_FIELDS,
} from "./columns";
import { isDay } from "./cells/day-cell";
import { HOLDER_COLUMNS } from "./cells/holder-cell";
import { inNormalWidth, isFiller } from "./cells/text-cell";
import { type Heading, readHeading } from "./headings";
import { exportedFieldOf, isOwnExport } from "./own-export";
import type { Sheet } from "./sheet";
import { guessStatus } from "./cells/status-meaning";

const ROWS_SAMPLED = 300;
/** A heading's weight times the fit of its values must reach this. */
const LEAST_EVIDENCE = 0.5;
/** Enough for a clear heading to count on its own, and to lose to a column whose values fit. */
const POOR_FIT = 0.35;
const YES_OR_NO = /^(y|n|yes|no|true|false|s[ií]|oui|non)$/i;

function shareOf(values: readonly string[], test: (value: string, at: number) => boolean): number {
  return values.filter(test).length / values.length;
}

const hasDigit = (value: string): boolean => /\d/.test(value);
const isCount = (value: string): boolean => /^-?\d[\d\s.,]*[a-zñ .]*$/i.test(value);
const hasCents = (value: string): boolean => /[.,]\d\d$/.test(value);
const isName = (value: string): boolean =>
  /\p{L}/u.test(value) && !isDay(value) && !YES_OR_NO.test(value);
const isWords = (value: string): boolean =>
  /\p{L}{2}/u.test(value) && (/\s/.test(value) || !hasDigit(value)) && !isDay(value);

/** 1, 2, 3, perhaps with a gap or a fresh start under a section's title. */
function areLineNumbers(values: readonly string[]): boolean {
  const follows = (value: string, at: number): boolean =>
    Number(value) === 1 || Number(value) === Number(values[at - 1]) + 1;
  return values.length > 1 && /^1\.?$/.test(values[0] ?? "") && shareOf(values, follows) >= 0.8;
}

/** From 0 to 1: how well a column's values suit a field. */
function fitOf(field: ImportField, values: readonly string[], heading: Heading): number {
  if (values.length === 0) return POOR_FIT;
  if (DAY_FIELDS.includes(field)) return shareOf(values, isDay);
  const distinct = new Set(values).size;

  switch (field) {
    case "name":
      return areLineNumbers(values) ? 0 : Math.max(shareOf(values, isWords), POOR_FIT / 2);
    case "serialNumber":
    case "internalNumber":
    case "tagCode":
      if (areLineNumbers(values) && !heading.isAbout("marking")) return 0;
      return (distinct / values.length) ** 2 * Math.max(shareOf(values, hasDigit), 0.5);
    case "category":
      return Math.max(shareOf(values, isWords), POOR_FIT) * (distinct === 1 ? 0.5 : 1);
    case "brand":
    case "supplier":
    case "stockUnit":
      return shareOf(values, isName);
    case "crewMember":
      return shareOf(values, isName) * Math.max(shareOf(values, isWords), 0.5);
    case "model":
      // "Model year" holds years.
      return heading.isAbout("year") ? shareOf(values, isWords) : 1;
    case "holder":
    case "project":
    case "yard":
    case "vehicle":
      return (
        shareOf(values, (value) => !YES_OR_NO.test(value)) * Math.max(shareOf(values, isWords), 0.5)
      );
    case "stockAmount":
    case "reorderLevel":
      return shareOf(values, isCount);
    case "cost":
      return shareOf(values, hasDigit);
    case "status":
      return values.some((value) => guessStatus(value) !== "fine") ? 1 : 0.7;
    default:
      return 1;
  }
}

interface Candidate {
  column: number;
  field: ImportField;
  score: number;
}

function candidatesOf({ headings, rows }: Sheet): Candidate[] {
  const step = Math.ceil(rows.length / ROWS_SAMPLED);
  const sample = rows.filter(({ fault }, at) => !fault && at % step === 0);
  // Under "Yard", "Truck 1" and "Truck 2", 4 is how many each has, and not a holder's name.
  const hasColumnPerHolder = headings.some(
    (text) => hasDigit(text) && readHeading(text).isAbout("vehicle"),
  );
  const all = headings.map(readHeading);
  const hasUnits = all.some(({ weights }) => weights.stockUnit);
  const hasQuantities = all.some(({ isAbout }) => isAbout("quantity"));
  const isRentalBill = all.some(
    ({ isAbout }) => isAbout("rental") || isAbout("end") || isAbout("billing"),
  );

  return headings.flatMap((text, column) => {
    const heading = readHeading(text);
    const values = sample
      .map(({ cells }) => inNormalWidth(cells[column] ?? ""))
      .filter((cell) => !isFiller(cell));
    const fullness = 0.7 + (0.3 * values.length) / Math.max(sample.length, 1);
    // "Qty damaged" is not the quantity, nor "Repair cost" the cost.
    const isAboutTrouble = heading.isKnown && guessStatus(text) !== "fine";
    const isMoney =
      heading.isAbout("amount") && !hasUnits && (isRentalBill || values.every(hasCents));
    // On a bill or beside a quantity, an Amount is the rent or the row's total, and not what one tool cost.
    const isCharge =
      heading.isAbout("sum") &&
      (isRentalBill || hasQuantities) &&
      !heading.isAbout("purchase") &&
      !heading.isAbout("each");
    const isTally = hasColumnPerHolder && values.every((value) => /^\d+$/.test(value));
    return IMPORT_FIELDS.flatMap((field) => {
      if (isTally && HOLDER_COLUMNS.some((holder) => holder.field === field)) return [];
      if (isAboutTrouble && NUMBER_FIELDS.includes(field)) return [];
      if (isCharge && field === "cost") return [];
      if (isMoney && field === "stockAmount") return [];
      const weight = heading.weights[field];
      const evidence = weight ? weight * fitOf(field, values, heading) : 0;
      return evidence < LEAST_EVIDENCE
        ? []
        : { column, field, score: evidence * heading.clarity * fullness };
    });
  });
}

function exportedColumns(headings: readonly string[]): Columns {
  const fields = headings.map((heading) => exportedFieldOf(heading) ?? null);
  return fields.map((field, column) => (fields.lastIndexOf(field) === column ? field : null));
}

/** On a list with one type of service, a plain "Due" or "Interval" is about that type. */
function plainServiceFieldOf(text: string, columns: Columns): ImportField | null {
  const [service, other] = Object.values(SERVICE_FIELDS).filter((fields) =>
    Object.values(fields).some((field) => columns.includes(field)),
  );
  const { isAbout } = readHeading(text);
  if (!service || other || !/^\S+( date| \(.*\))?$/i.test(text)) return null;
  const field = (isAbout("next") && service.next) || (isAbout("interval") && service.interval);
  return field && !columns.includes(field) ? field : null;
}

/** Guesses from each column's heading and values. The name picks first, since a tool must have one. */
export function guessColumns(sheet: Sheet): Columns {
  const { headings } = sheet;
  const columns: Columns = isOwnExport(headings)
    ? exportedColumns(headings)
    : headings.map(() => null);
  const candidates = candidatesOf(sheet).sort(
    (a, b) => Number(b.field === "name") - Number(a.field === "name") || b.score - a.score,
  );
  for (const { column, field } of candidates) {
    if (field === "extra" || !columns.includes(field)) columns[column] ??= field;
  }
  for (const [column, text] of headings.entries())
    columns[column] ??= plainServiceFieldOf(text, columns);
  if (columns.includes("stockAmount")) return columns;
  return columns.map((field) => (field === "stockUnit" || field === "reorderLevel" ? null : field));
}
