import { addDays } from "date-fns/addDays";

import type { Intervals } from "@/domain/due/schedule";
import { dayOf } from "@/domain/language/dates";
import type { Tool } from "@/domain/tools/tool";

export function dayFromNow(days: number, now: number): string {
  return dayOf(addDays(now, days));
}

/** By category name. One ladder was inspected last week, and the other never. */
export const CATEGORY_INTERVALS: Record<string, Intervals> = {
  Ladders: { inspection: { count: 2, unit: "weeks" } },
};

/** By tool id. */
export function ownSchedules(now: number): Record<string, Pick<Tool, "intervals" | "fixedDates">> {
  const certificate = { day: dayFromNow(-3, now), enteredOn: dayFromNow(-20, now) };
  return {
    level: { fixedDates: { calibration: certificate } },
    "rotary-laser": { intervals: { calibration: { count: 12, unit: "months" } } },
    "drill-driver": { intervals: { inspection: { count: 2, unit: "weeks" } } },
  };
}
