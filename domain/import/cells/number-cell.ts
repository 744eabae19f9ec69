import { currencySchema } from "@/domain/company/currency";
import { type Interval, intervalSchema } from "@/domain/due/interval";
import { fold } from "@/domain/tool-search";
import { typedAmountField } from "@/domain/typed-amount";

import { guessStatus } from "./status-meaning";
import { inNormalWidth } from "./text-cell";

export type DecimalMark = "." | ",";

const LONGEST_NUMBER = 60;
const NOTATIONS: Record<DecimalMark, RegExp> = {
  ".": /^-?(\d+|\d{1,3}([, '’]\d{2,3})*[, '’]\d{3})(\.\d+)?$/,
  ",": /^-?(\d+|\d{1,3}([. '’]\d{3})+)(,\d+)?$/,
};

const CURRENCY = `[a-z]{0,3}\\s?\\p{Sc}|${currencySchema.options.join("|")}`;

/** A number after a currency, and whatever follows it: "US$ 1,250.00", "12 boxes", "2 (1 broken)". */
const NUMBER_AMONG_WORDS = new RegExp(
  `^(-?)(${CURRENCY})?\\s*(-?[.,]?\\d(?:[\\d\\s.,'’]*\\d)?)\\s*([\\p{L}\\p{Sc}\\s./]*)(\\(.*\\))?$`,
  "iu",
);

const THOUSANDS = /^(k|mil|mille|thousand)(?!\p{L})\s*/iu;
const ANY_CURRENCY = new RegExp(`(?:${CURRENCY})(?!\\p{L})`, "giu");
/** Words for money, and for "each". */
const PRICE_WORD =
  /^(dollars?|dolar(es)?|dlls|euros?|pesos?|soles|m|n|mn|ht|ttc|each|ea|apiece|per|por|par|c|u|cada|un[oa]|chacune?|l|la|unit|unite|unidad|pcs?|piece|pieza)?$/;
const UNIT = /^((sq|cu|lin|square|cubic|linear|board)\.? )?\p{L}+(\/u)?\.?$/iu;
const NO_UNIT = /^(app?rox|left|total|new|used|spare|extra)\.?$/i;

interface NumberParts {
  currency: string;
  /** Empty if the cell holds no number. */
  digits: string;
  scale: number;
  words: string;
  bracket: string;
}

/** The parts of "$1.2k each (used)". */
function partsOf(cell: string): NumberParts {
  const match = cell.length > LONGEST_NUMBER ? null : NUMBER_AMONG_WORDS.exec(inNormalWidth(cell));
  const [, sign = "", currency = "", digits = "", words = "", bracket = ""] = match ?? [];
  return {
    currency,
    digits: sign + digits.replace(/\s/g, " "),
    scale: THOUSANDS.test(words) ? 1000 : 1,
    words: words.replace(THOUSANDS, "").trim(),
    bracket,
  };
}

/** What a quantity says beside its number: "boxes" is a unit, while "on order" and "(1 broken)" are remarks. */
export function quantityWordsIn(cell: string): { unit: string; remark: string } {
  const { currency, words, bracket } = partsOf(cell);
  const isUnit = UNIT.test(words) && !NO_UNIT.test(words) && guessStatus(words) === "fine";
  const remark = [currency, !isUnit && words, bracket].filter(Boolean).join(" ");
  return { unit: isUnit ? words : "", remark };
}

/** True of "$12 each", and of "$12/box" on a row of boxes. False of "300 for both" and "$90/day". */
export function isPriceOfOne(cell: string, unit: string): boolean {
  const { words, bracket } = partsOf(cell);
  return fold(`${words} ${bracket}`.replace(ANY_CURRENCY, " "))
    .split(" ")
    .every((word) => PRICE_WORD.test(word) || fold(unit).startsWith(word));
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
  /^(?:every|each|once an?|once per|cada|chaque|tou(?:te)?s les)?\s*(\d+(?:[.,]\d+)?)?([^\d(]*)(?:\([^\d]*\))?$/i;

/**
 * "Every 6 months", "Annual", or "90" under a heading that says "days". Null if the cell says any
 * more, since "twice a year" and "6 months (or 250 hours)" are not what their number and period make.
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
