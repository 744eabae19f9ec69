import {
  formatDate,
  formatDateInSentence,
  formatWeekdayInSentence,
  startOf,
} from "@/domain/language/dates";
import { t } from "@/domain/language/words";

import type { DueKind } from "./due";
import { daysUntil } from "./interval";
import type { ScheduledType } from "./schedule";

export const NEVER_PASSED_LABELS: Record<ScheduledType, () => string> = {
  inspection: () => t("No passed inspection on record"),
  calibration: () => t("No passed calibration on record"),
  maintenance: () => t("No maintenance on record"),
};

export const OVERDUE_SENTENCES: Record<DueKind, (name: string) => string> = {
  inspection: (name) => t("{{name}} is overdue for inspection.", { name }),
  calibration: (name) => t("{{name}} is overdue for calibration.", { name }),
  maintenance: (name) => t("{{name}} is overdue for maintenance.", { name }),
  loan: (name) => t("{{name}} is late coming back. A transfer ends that loan.", { name }),
  rental: (name) => t("{{name}} is late going back to its vendor.", { name }),
};

export const OVERDUE_LABELS: Record<DueKind, () => string> = {
  inspection: () => t("Inspection late"),
  calibration: () => t("Calibration late"),
  maintenance: () => t("Maintenance late"),
  loan: () => t("Return late"),
  rental: () => t("Rental late"),
};

/** For a pill: "3 days late", "Today" or "In 9 days". */
export function describeTimeLeft(day: string, today: string): string {
  const count = daysUntil(day, today);
  if (count === 0) return t("Today");
  if (count > 0) return t("In {{count}} days", { count, defaultValue_one: "Tomorrow" });
  return t("{{count}} days late", { count: -count, defaultValue_one: "{{count}} day late" });
}

/** For the middle of a sentence: "yesterday", "tomorrow", "Thursday" or "Jan 15, 2027". */
export function dueDayInSentence(day: string, today: string): string {
  const days = daysUntil(day, today);
  if (days === -1) return t("yesterday");
  if (days === 0) return t("today");
  if (days === 1) return t("tomorrow");
  const isThisWeek = days > 1 && days < 7;
  return isThisWeek ? formatWeekdayInSentence(startOf(day)) : formatDateInSentence(startOf(day));
}

export function describeDueBack(day: string, today: string): string {
  return t("Due back {{day}}", { day: dueDayInSentence(day, today) });
}

export function describeNextDue(day: string): string {
  return t("Next due {{date}}", { date: formatDate(startOf(day)) });
}
