import { add } from "date-fns/add";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { z } from "zod";

import { dayOf, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";

const MAX_COUNT = 999;
const countError = (): string =>
  t("Enter a whole number from 1 to {{limit}}.", { limit: MAX_COUNT });

export const intervalSchema = z.object({
  count: z
    .int({ error: countError })
    .min(1, { error: countError })
    .max(MAX_COUNT, { error: countError }),
  unit: z.enum(["days", "weeks", "months"]),
});
export type Interval = z.infer<typeof intervalSchema>;

// A filter asks this of every tool, and few of their days differ, so each answer is kept.
const daysAfter = new Map<string, string>();

/** A month after January 31 is the last day of February. */
export function dayAfter(day: string, { count, unit }: Interval): string {
  const key = `${day} ${count} ${unit}`;
  const after = daysAfter.get(key) ?? dayOf(add(startOf(day), { [unit]: count }));
  daysAfter.set(key, after);
  return after;
}

export function plusDays(day: string, count: number): string {
  return dayAfter(day, { count, unit: "days" });
}

/** Negative for a day that has passed. */
export function daysUntil(day: string, today: string): number {
  return differenceInCalendarDays(startOf(day), startOf(today));
}

export function describeInterval({ count, unit }: Interval): string {
  if (unit === "days") return t("Every {{count}} days", { count, defaultValue_one: "Every day" });
  if (unit === "weeks")
    return t("Every {{count}} weeks", { count, defaultValue_one: "Every week" });
  return t("Every {{count}} months", { count, defaultValue_one: "Every month" });
}
