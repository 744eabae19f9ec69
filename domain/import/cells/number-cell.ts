import { type Interval, intervalSchema } from "@/domain/due/interval";
import { fold } from "@/domain/tool-search";
import { typedAmountField } from "@/domain/typed-amount";

import { inNormalWidth } from "./text-cell";

export type DecimalMark = "." | ",";

const LONGEST_NUMBER = 60;
const NOTATIONS: Record<DecimalMark, RegExp> = {
  ".": /^-?(\d+|\d{1,3}([, '’]\d{2,3})*[, '’]\d{3})(\.\d+)?$/,
  ",": /^-?(\d+|\d{1,3}([. '’]\d{3})+)(,\d+)?$/,
};

/** A number between a currency and a unit: "US$ 1,250.00", "12 boxes", "$120 (used)". */
const NUMBER_AMONG_WORDS =
  /^(-?)(?:[a-z]{0,3}\s?\p{Sc}|[A-Z]{3})?\s*(-?[.,]?\d(?:[\d\s.,'’]*\d)?)\s*([\p{L}\p{Sc}\s./]*)(?:\(.*\))?$/iu;

const THOUSANDS = /^(k|mil|mille|thousand)(?!\p{L})\s*/iu;

/** The parts of "$1.2k each". The digits are empty if the cell holds no number. */
function partsOf(cell: string): { digits: string; scale: number; unit: string } {
  const [, sign = "", digits = "", words = ""] =
    NUMBER_AMONG_WORDS.exec(inNormalWidth(cell.slice(0, LONGEST_NUMBER))) ?? [];
  return {
    digits: sign + digits.replace(/\s/g, " "),
    scale: THOUSANDS.test(words) ? 1000 : 1,
    unit: words.replace(THOUSANDS, ""),
  };
}

/** "boxes" in "12 boxes". */
export function unitIn(cell: string): string {
  return partsOf(cell).unit;
}

/** One "12,50" in a column shows that its "1.250" is over a thousand. Null if the cells don't tell. */
export function decimalMarkOf(cells: readonly string[]): DecimalMark | null {
  const numbers = cells.map((cell) => partsOf(cell).digits);
  const needs = (mark: DecimalMark, other: DecimalMark): boolean =>
    numbers.some((digits) => NOTATIONS[mark].test(digits) && !NOTATIONS[other].test(digits));
  const isComma = needs(",", ".");
  if (isComma === needs(".", ",")) return null;
  return isComma ? "," : ".";
}

function numberFrom(digits: string, mark: DecimalMark | null): number | null {
  if (!mark || !NOTATIONS[mark].test(digits))
    return typedAmountField.safeParse(digits).data ?? null;
  const [whole = "", fraction = "0"] = digits.split(mark);
  return Number(`${whole.replace(/[^\d-]/g, "")}.${fraction}`);
}

/** Null for what is no number, or could be two. */
export function readNumber(cell: string, mark: DecimalMark | null): number | null {
  const { digits, scale } = partsOf(cell);
  const number = numberFrom(digits, mark);
  if (number === null) return null;
  return scale === 1 ? number : Math.round(number * scale);
}

const PERIODS: [words: RegExp, length: Interval][] = [
  [/\b(semi ?an|semestr|half year)\w*/, { count: 6, unit: "months" }],
  [/\b(quarter|trimestr)\w*/, { count: 3, unit: "months" }],
  [/\b(y|yrs?|year\w*|ann?u[ae]l\w*|anos?|ans?|annees?)\b/, { count: 12, unit: "months" }],
  [/\b(m|mos?|mths?|month\w*|mes|meses|mois|mensu\w+)\b/, { count: 1, unit: "months" }],
  [/\b(w|wks?|week\w*|semana\w*|semaines?|hebdo\w*)\b/, { count: 1, unit: "weeks" }],
  [/\b(d|days?|daily|dias?|diari[oa]|jours?)\b/, { count: 1, unit: "days" }],
];

/** The count and the period of "Every 6 months (by law)". */
const COUNT_AND_PERIOD =
  /^(?:every|each|once an?|once per|cada|chaque|tou(?:te)?s les)?\s*(\d+(?:[.,]\d+)?)?([^\d(]*)(?:\(.*\))?$/i;

/**
 * "Every 6 months", "Annual", or "90" under a heading that says "days". Null if the cell says any
 * more, since "twice a year" and "250 hours or 6 months" are not what their number and period make.
 */
export function readInterval(cell: string, heading: string): Interval | null {
  const match = cell.length > LONGEST_NUMBER ? null : COUNT_AND_PERIOD.exec(inNormalWidth(cell));
  const [, count, rest = ""] = match ?? [];
  const words = fold(rest).trim();
  if (!count && !words) return null;

  const [pattern, period] = PERIODS.find(([each]) => each.test(words || fold(heading))) ?? [];
  if (!pattern || !period || words.replace(pattern, "") !== "") return null;
  const times = Number(count?.replace(",", ".") ?? 1);
  return intervalSchema.safeParse({ ...period, count: period.count * times }).data ?? null;
}
