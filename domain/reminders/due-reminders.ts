import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

import { t } from "@/domain/language/words";
import type { CompanyView } from "@/domain/mirror/company-view";
import { sideBySide, type ToDoFacts } from "@/domain/to-do/kinds/row-kind";
import { describeRow, kindsConcerning, toDoOf, type ToDoRow } from "@/domain/to-do/to-do";

import { isWeekday, isWorthReminding, toDoFactsAt } from "./mornings";

/** By the phone's own clock, so that someone in another zone than the company is not woken. */
const REMIND_AT = { hours: 7, minutes: 0, seconds: 0, milliseconds: 0 };

/** iOS keeps at most 64 of an app's scheduled notifications. */
const DAYS_AHEAD = 30;

const MOST_NAMED_ROWS = 3;

export interface DueReminder {
  at: number;
  title: string;
  body: string;
}

function morningAfter(now: number, days: number): number {
  return set(addDays(now, days), REMIND_AT).getTime();
}

function dueRowsOf(facts: ToDoFacts): ToDoRow[] {
  return toDoOf(facts)
    .filter(({ name }) => name === "overdue" || name === "due")
    .flatMap(({ rows }) => rows.filter(isWorthReminding));
}

function countOf(rows: readonly ToDoRow[]): number {
  return rows.reduce((sum, { count }) => sum + count, 0);
}

function reminderAt(at: number, view: CompanyView): DueReminder | null {
  const facts = toDoFactsAt(view, at);
  const rows = dueRowsOf(facts);
  // A weekend is disturbed only for something that was not yet due the day before.
  const known = isWeekday(facts.today) ? [] : dueRowsOf(toDoFactsAt(view, morningAfter(at, -1)));
  if (countOf(rows) <= countOf(known)) return null;

  const lines = rows
    .slice(0, MOST_NAMED_ROWS)
    .map((row) => describeRow(row, facts))
    .map(({ title, detail }) => sideBySide(title, detail));
  return {
    at,
    title: t("{{count}} things are due", {
      count: countOf(rows),
      defaultValue_one: "{{count}} thing is due",
    }),
    body: lines.join("\n"),
  };
}

/** A reminder for each coming morning on which something of the viewer's will be due, if nothing changes. */
export function dueRemindersOf(view: CompanyView, now: number): DueReminder[] {
  // An admin's To do covers the whole company, but their phone reminds them of their own things only.
  const asCrew: CompanyView = { ...view, me: { ...view.me, role: "field" } };
  // What is due stays due, so one pass over all the tools finds the few that any morning needs.
  const lastMorning = toDoFactsAt(asCrew, morningAfter(now, DAYS_AHEAD));
  const tools = view.tools.filter((tool) => kindsConcerning(tool, lastMorning).length > 0);

  return Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => morningAfter(now, days))
    .filter((at) => at > now)
    .flatMap((at) => reminderAt(at, { ...asCrew, tools }) ?? []);
}
