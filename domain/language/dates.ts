import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import { currentLocale, tagOf } from "./locale";
import { t } from "./words";

// Everything here is in the reader's time zone, and written as their region writes it.

const STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  date: { year: "numeric", month: "short", day: "numeric" },
  dayThisYear: { weekday: "short", month: "short", day: "numeric" },
  weekday: { weekday: "long" },
  month: { year: "numeric", month: "long" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter is slow on a phone, so each is kept. It holds on to the time zone that it was made in.
const formatters = new Map<string, Intl.DateTimeFormat>();

function write(time: number, style: keyof typeof STYLES): string {
  const tag = tagOf(currentLocale());
  const key = `${tag} ${style} ${new Date().getTimezoneOffset()}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(tag, STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(time);
}

/** Spanish writes weekdays and months in lower case, except where they begin a label. */
function asLabel(date: string): string {
  return date.charAt(0).toUpperCase() + date.slice(1);
}

/** A calendar day as it is stored: "2027-01-31". */
export function dayOf(time: number | Date): string {
  return format(time, "yyyy-MM-dd");
}

/** The first moment of a stored day. */
export function startOf(day: string): number {
  return parseISO(day).getTime();
}

/** "7:41 AM". */
export function formatTime(time: number): string {
  return write(time, "time");
}

/** "Jan 4, 2027". */
export function formatDate(time: number): string {
  return write(time, "date");
}

/** "January 2027". */
export function formatMonth(time: number): string {
  return asLabel(write(time, "month"));
}

function writeDay(time: number, now: number): string {
  return write(time, isSameYear(time, now) ? "dayThisYear" : "date");
}

/** "Today", "Yesterday", "Mon, Jan 4" or "Jan 4, 2026". */
export function formatDay(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return t("Today");
  if (daysAgo === 1) return t("Yesterday");
  return asLabel(writeDay(time, now));
}

/** "Today, 7:41 AM". */
export function formatMoment(time: number, now: number): string {
  return `${formatDay(time, now)}, ${formatTime(time)}`;
}

/** Spanish puts an article before a date in a sentence. */
function inSentence(day: string): string {
  return t("{{day}}", { day, context: "inSentence" });
}

/** "Friday". */
export function formatWeekday(time: number): string {
  return asLabel(write(time, "weekday"));
}

export function formatWeekdayInSentence(time: number): string {
  return inSentence(write(time, "weekday"));
}

export function formatDateInSentence(time: number): string {
  return inSentence(formatDate(time));
}

/** For the middle of a sentence: "today", "yesterday" or "Mon, Jan 4". */
export function formatDayInSentence(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return t("today");
  return daysAgo === 1 ? t("yesterday") : inSentence(writeDay(time, now));
}

/** For the middle of a sentence: "yesterday, 3:40 PM". */
export function formatMomentInSentence(time: number, now: number): string {
  return `${formatDayInSentence(time, now)}, ${formatTime(time)}`;
}

/** To follow the word "since": "today, 7:41 AM", "yesterday", "Monday" or "Mon, Jan 4". */
export function formatSince(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return formatMomentInSentence(time, now);
  return daysAgo > 1 && daysAgo < 7
    ? formatWeekdayInSentence(time)
    : formatDayInSentence(time, now);
}
