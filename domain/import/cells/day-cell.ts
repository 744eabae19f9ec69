import { isExists } from "date-fns/isExists";
import { z } from "zod";

import { plusDays } from "@/domain/due/interval";
import { dayOf } from "@/domain/language/dates";
import { fold } from "@/domain/tool-search";

import { inNormalWidth } from "./text-cell";

export const dayOrderSchema = z.enum(["monthFirst", "dayFirst"]);
export type DayOrder = z.infer<typeof dayOrderSchema>;

/** How each month starts in English, Spanish and French. */
const MONTHS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^mar/,
  /^a[pbv]r/,
  /^ma[yi]/,
  /^jui?n/,
  /^jui?l/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^oct/,
  /^nov/,
  /^d[ei]c/,
];
const TIME_OF_DAY = /[T\s]\d{1,2}:\d{2}.*$/;
/** Weekdays and small words. Any other, as in "failed 3/4/26", may change what the date means. */
const PLAIN_WORD =
  /^(mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|mer|jue|jeu|vie|ven|sab|sam|dom|dim)|^(st|nd|rd|th|er|de|del|of|the|le|el|on|at|a|las?|z)$/;
const LONGEST_DATE = 50;

/** A date that lost its format is a count of days, which spreadsheets start here. */
const SPREADSHEET_EPOCH = "1899-12-30";
const DAY_COUNT = /^[345]\d{4}$/;

/** From 1 to 12, or 0 for any other word. */
function monthOf(word: string): number {
  return MONTHS.findIndex((start) => start.test(word)) + 1;
}

function dayFrom(year: string, month: string | number, day: string): string | null {
  if (year.length !== 2 && year.length !== 4) return null;
  const century = Number(year) < 70 ? 2000 : 1900;
  const parts = [
    Number(year) + (year.length === 2 ? century : 0),
    Number(month) - 1,
    Number(day),
  ] as const;
  return isExists(...parts) ? dayOf(new Date(...parts)) : null;
}

/** The day that a cell names, as 2027-01-31, or null. The order matters only to a date such as 03/02/2027. */
export function readDay(cell: string, order: DayOrder): string | null {
  if (cell.length > LONGEST_DATE) return null;
  if (DAY_COUNT.test(cell)) return plusDays(SPREADSHEET_EPOCH, Number(cell));

  const text = inNormalWidth(cell)
    .replace(TIME_OF_DAY, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  const [first, second, third, ...more] = text.match(/\d+/g) ?? [];
  if (!first || !second || more.length > 0) return null;
  const isYearFirst = first.length === 4;
  const words = fold(text).match(/[a-z]+/g) ?? [];
  if (third) {
    if (!words.every((word) => PLAIN_WORD.test(word))) return null;
    if (isYearFirst) return dayFrom(first, second, third);
    return order === "dayFirst" ? dayFrom(third, second, first) : dayFrom(third, first, second);
  }

  if (!words.every((word) => PLAIN_WORD.test(word) || monthOf(word))) return null;
  // The last, because "martes" and "mardi" start as March does.
  const month = words.map(monthOf).findLast(Boolean);
  if (!month) return null;
  return isYearFirst ? dayFrom(first, month, second) : dayFrom(second, month, first);
}

export function isDay(cell: string): boolean {
  return dayOrderSchema.options.some((order) => readDay(cell, order));
}

export function readsTwoWays(cell: string): boolean {
  const [one, other] = dayOrderSchema.options.map((order) => readDay(cell, order));
  return Boolean(one && other && one !== other);
}

/** The order that some of these cells need and none rules out, or null if they don't tell. */
export function dayOrderOf(cells: readonly string[]): DayOrder | null {
  const needs = (order: DayOrder, other: DayOrder): boolean =>
    cells.some((cell) => !readDay(cell, other) && readDay(cell, order));
  const isDayFirst = needs("dayFirst", "monthFirst");
  if (isDayFirst === needs("monthFirst", "dayFirst")) return null;
  return isDayFirst ? "dayFirst" : "monthFirst";
}
