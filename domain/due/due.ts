import { compareText } from "@/domain/records/ordering";
import type { Category } from "@/domain/tools/category";
import { loanOf, type Tool } from "@/domain/tools/tool";

import { dayAfter, type Interval, plusDays } from "./interval";
import { isScheduledType, SCHEDULED_TYPES, type ScheduledType } from "./schedule";

// Nothing here is stored, so a change to a category's interval writes no tool.

export type DueKind = ScheduledType | "loan" | "rental";

export interface Due {
  kind: DueKind;
  /** Null for a service that the tool needs and has never passed. That is not overdue. */
  day: string | null;
}

type Categories = ReadonlyMap<string, Category>;

/** All that being overdue depends on beside the tool itself. */
export interface DueFacts {
  categories: Categories;
  /** In the company's time zone. */
  today: string;
}

/** The tool's own interval, or else its category's. */
export function intervalOf(
  tool: Tool,
  type: ScheduledType,
  categories: Categories,
): Interval | null {
  return tool.intervals?.[type] ?? categories.get(tool.categoryId ?? "")?.intervals?.[type] ?? null;
}

export function lastPassedOn({ passes }: Tool, type: ScheduledType): string | null {
  return passes?.find((pass) => pass.type === type)?.day ?? null;
}

/**
 * A certificate's date holds until the tool passes again. The work that the certificate is for may be
 * logged afterwards, so a pass ends it only from the day after it was entered, or from the date itself.
 */
export function fixedDateOf(tool: Tool, type: ScheduledType): string | null {
  const fixed = tool.fixedDates?.[type];
  if (!fixed) return null;
  const passedOn = lastPassedOn(tool, type);
  const isMet = passedOn !== null && (passedOn > fixed.enteredOn || passedOn >= fixed.day);
  return isMet ? null : fixed.day;
}

export function serviceDueOf(tool: Tool, kind: ScheduledType, categories: Categories): Due | null {
  const fixedDate = fixedDateOf(tool, kind);
  if (fixedDate) return { kind, day: fixedDate };
  const interval = intervalOf(tool, kind, categories);
  if (!interval) return null;
  const passedOn = lastPassedOn(tool, kind);
  return { kind, day: passedOn && dayAfter(passedOn, interval) };
}

/** A member's word that a rented tool is back with its vendor, which the office has yet to answer. */
export function vendorReturnOf(tool: Tool): NonNullable<Tool["vendorReturn"]> | null {
  const { status, rental, rentalSetAt = 0, vendorReturn } = tool;
  if (status === "retired" || !rental || !vendorReturn) return null;
  return vendorReturn.at > rentalSetAt ? vendorReturn : null;
}

/** Retired tools and counted items have no schedules or return dates. */
export function canBeDue({ status, stock }: Tool): boolean {
  return status !== "retired" && !stock;
}

/** Everything that the tool has a date for, however far off. The earliest comes first. */
export function dueOn(tool: Tool, categories: Categories): Due[] {
  if (!canBeDue(tool)) return [];
  const all: Due[] = [];
  for (const type of SCHEDULED_TYPES) {
    const due = serviceDueOf(tool, type, categories);
    if (due) all.push(due);
  }
  const loan = loanOf(tool);
  if (loan) all.push({ kind: "loan", day: loan.backBy });
  if (tool.rental) all.push({ kind: "rental", day: tool.rental.returnBy });
  // Nobody is chased for a tool that has gone back to its vendor.
  return vendorReturnOf(tool) ? [] : all.sort((a, b) => compareText(a.day ?? "", b.day ?? ""));
}

const DAYS_AHEAD = 14;

/** Past, today, or near enough to be on To do. */
export function isSoon(day: string, today: string): boolean {
  return day <= plusDays(today, DAYS_AHEAD);
}

/** What the tool is late for, if anything. A service comes before a return, since it is about safety. */
export function overdueKindOf(tool: Tool, { categories, today }: DueFacts): DueKind | null {
  const late = dueOn(tool, categories).filter(({ day }) => day !== null && day < today);
  return (late.find(({ kind }) => isScheduledType(kind)) ?? late[0])?.kind ?? null;
}

export function isOverdue(tool: Tool, facts: DueFacts): boolean {
  return overdueKindOf(tool, facts) !== null;
}
