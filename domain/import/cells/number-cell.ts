import { type Interval, intervalSchema } from "@/domain/due/interval";
import { fold } from "@/domain/tool-search";
import { typedAmountField } from "@/domain/typed-amount";

export type DecimalMark = "." | ",";

const LONGEST_NUMBER = 60;
const NOTATIONS: Record<DecimalMark, RegExp> = {
  ".": /^-?(\d+|\d{1,3}([, '’]\d{2,3})*[, '’]\d{3})(\.\d+)?$/,
  ",": /^-?(\d+|\d{1,3}([. '’]\d{3})+)(,\d+)?$/,
};

/** A number between a currency and a unit: "US$ 1,250.00", "12 boxes", "$120 (used)". */
const NUMBER_AMONG_WORDS =
  /^(-?)(?:[a-z]{0,3}\s?\p{Sc}|[A-Z]{3})?\s*(-?[.,]?\d(?:[\d\s.,'’]*\d)?)\s*([\p{L}\p{Sc}\s./]*)(?:\(.*\))?$/iu;

function digitsIn(cell: string): string {
  const [, sign = "", digits = ""] = NUMBER_AMONG_WORDS.exec(cell.slice(0, LONGEST_NUMBER)) ?? [];
  return sign + digits.replace(/\s/g, " ");
}

/** "boxes" in "12 boxes". */
export function unitIn(cell: string): string {
  return NUMBER_AMONG_WORDS.exec(cell.slice(0, LONGEST_NUMBER))?.[3] ?? "";
}

/** One "12,50" in a column shows that its "1.250" is over a thousand. Null if the cells don't tell. */
export function decimalMarkOf(cells: readonly string[]): DecimalMark | null {
  const numbers = cells.map(digitsIn);
  const needs = (mark: DecimalMark, other: DecimalMark): boolean =>
    numbers.some((digits) => NOTATIONS[mark].test(digits) && !NOTATIONS[other].test(digits));
  const isComma = needs(",", ".");
  if (isComma === needs(".", ",")) return null;
  return isComma ? "," : ".";
}

/** Null for what is no number, or could be two. */
export function readNumber(cell: string, mark: DecimalMark | null): number | null {
  const digits = digitsIn(cell);
  if (!mark || !NOTATIONS[mark].test(digits))
    return typedAmountField.safeParse(digits).data ?? null;
  const [whole = "", fraction = "0"] = digits.split(mark);
  return Number(`${whole.replace(/[^\d-]/g, "")}.${fraction}`);
}

const PERIODS: [words: RegExp, length: Interval][] = [
  [/\b(semi ?an|semestr|half year)/, { count: 6, unit: "months" }],
  [/\b(quarter|trimestr)/, { count: 3, unit: "months" }],
  [/\b(y|yrs?|year\w*|ann?u[ae]l\w*|anos?|ans?|annees?)\b/, { count: 12, unit: "months" }],
  [/\b(m|mos?|mths?|month\w*|mes|meses|mois|mensu\w+)\b/, { count: 1, unit: "months" }],
  [/\b(w|wks?|week\w*|semana\w*|semaines?|hebdo\w*)\b/, { count: 1, unit: "weeks" }],
  [/\b(d|days?|daily|dias?|diari[oa]|jours?)\b/, { count: 1, unit: "days" }],
];

function periodIn(text: string): Interval | undefined {
  const words = fold(text).replace(/\d/g, " ");
  return PERIODS.find(([pattern]) => pattern.test(words))?.[1];
}

/** "Every 6 months", "Annual", or "90" under a heading that says "days". */
export function readInterval(cell: string, heading: string): Interval | null {
  const period = periodIn(/^\d+$/.test(cell) ? heading : cell);
  if (!period) return null;
  const times = Number(/\d+([.,]\d+)?/.exec(cell)?.[0].replace(",", ".") ?? 1);
  return intervalSchema.safeParse({ ...period, count: period.count * times }).data ?? null;
}
