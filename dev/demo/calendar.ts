import { set } from "date-fns/set";
import { startOfDay } from "date-fns/startOfDay";
import { subBusinessDays } from "date-fns/subBusinessDays";

const MINUTE_MS = 60_000;
const SHIFT_MS = 8 * 60 * MINUTE_MS;

/** The demo is told backwards from now, so that it looks current whenever it is seeded. */
export type Moment = (now: number) => number;

export function workdaysAgo(days: number, hours: number, minutes: number): Moment {
  return (now) => set(startOfDay(subBusinessDays(now, days)), { hours, minutes }).getTime();
}

/** Up to a shift ago. Early in the day the shift is squeezed, so that it all still falls today. */
export function minutesAgo(minutes: number): Moment {
  return (now) => {
    const squeeze = Math.min(1, (now - startOfDay(now).getTime()) / SHIFT_MS);
    return now - Math.floor(minutes * MINUTE_MS * squeeze);
  };
}
