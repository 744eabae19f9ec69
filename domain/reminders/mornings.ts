import { isWeekend } from "date-fns/isWeekend";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

import { dayIn } from "@/domain/company/time-zone";
import { plusDays } from "@/domain/due/interval";
import { startOf } from "@/domain/language/dates";
import type { CompanyView } from "@/domain/mirror/company-view";
import type { ToDoFacts } from "@/domain/to-do/kinds/row-kind";
import type { ToDoRow } from "@/domain/to-do/to-do";

const MAIL_FROM = "06:00";
const MAIL_UNTIL = "12:00";

export function isWeekday(day: string): boolean {
  return !isWeekend(startOf(day));
}

export function weekdayAfter(day: string): string {
  const next = plusDays(day, 1);
  return isWeekday(next) ? next : weekdayAfter(next);
}

/** The hours of one weekday in which a company's mail may go out. */
export interface MailMorning {
  startsAt: number;
  endsAt: number;
}

function mailMorningOf(timeZone: string, day: string): MailMorning {
  return {
    startsAt: fromZonedTime(`${day}T${MAIL_FROM}`, timeZone).getTime(),
    endsAt: fromZonedTime(`${day}T${MAIL_UNTIL}`, timeZone).getTime(),
  };
}

/** Null unless it is a weekday morning in that zone. */
export function currentMailMorning(timeZone: string, now: number): MailMorning | null {
  const today = dayIn(timeZone, now);
  const morning = mailMorningOf(timeZone, today);
  return isWeekday(today) && morning.startsAt <= now && now < morning.endsAt ? morning : null;
}

/** The first weekday morning in that zone that has not yet begun. */
export function nextMailMorning(timeZone: string, now: number): MailMorning {
  const today = dayIn(timeZone, now);
  const morning = mailMorningOf(timeZone, today);
  const isStillToCome = isWeekday(today) && now < morning.startsAt;
  return isStillToCome ? morning : mailMorningOf(timeZone, weekdayAfter(today));
}

/** A tool that has never passed has no day on which it is due, so no morning is the one to bring it up. */
export function isWorthReminding(row: ToDoRow): boolean {
  return row.kind !== "serviceDue" || row.day !== null;
}

/** What the viewer's To do is made from at a moment, leaving out unsent work and answered requests. */
export function toDoFactsAt(view: CompanyView, now: number): ToDoFacts {
  return {
    ...view,
    now,
    today: dayIn(view.company.timeZone, now),
    requests: [...view.mirror.requests.values()].filter(({ state }) => state === "pending"),
    queueItems: [],
    dismissed: new Set(),
  };
}
