import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

// Everything here is in the viewer's time zone.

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
  return format(time, "h:mm a");
}

/** "Jan 4, 2027". */
export function formatDate(time: number): string {
  return format(time, "MMM d, yyyy");
}

/** "Today", "Yesterday", "Mon, Jan 4" or "Jan 4, 2026". */
export function formatDay(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return isSameYear(time, now) ? format(time, "EEE, MMM d") : formatDate(time);
}

/** "Today, 7:41 AM". */
export function formatMoment(time: number, now: number): string {
  return `${formatDay(time, now)}, ${formatTime(time)}`;
}

/** For the middle of a sentence: "yesterday, 3:40 PM". */
export function formatMomentInSentence(time: number, now: number): string {
  return formatMoment(time, now).replace(/^(Today|Yesterday)/, (day) => day.toLowerCase());
}

/** To follow the word "since": "today, 7:41 AM", "yesterday", "Monday" or "Mon, Jan 4". */
export function formatSince(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return `today, ${formatTime(time)}`;
  if (daysAgo === 1) return "yesterday";
  return daysAgo > 1 && daysAgo < 7 ? format(time, "EEEE") : formatDay(time, now);
}
