import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { z } from "zod";

import { dayOf, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";

// A due date or a service date is a calendar day in the company's time zone, wherever a phone is.
// The device's own zone stands in until the company has one, or if the device does not know it.

function isKnown(timeZone: string | null): timeZone is string {
  return timeZone !== null && !Number.isNaN(getTimezoneOffset(timeZone));
}

/** A zone's IANA name, such as "America/Chicago". */
export const timeZoneField = z
  .string()
  .refine((name) => /^[A-Za-z][\w/+-]{2,63}$/.test(name) && isKnown(name), {
    error: () => t("That is not a time zone."),
  });

/** The company's calendar day at a moment: "2027-01-31". */
export function dayIn(timeZone: string | null, time: number): string {
  return isKnown(timeZone) ? formatInTimeZone(time, timeZone, "yyyy-MM-dd") : dayOf(time);
}

/** The first moment of one of the company's calendar days. */
export function startIn(timeZone: string | null, day: string): number {
  return isKnown(timeZone) ? fromZonedTime(`${day}T00:00`, timeZone).getTime() : startOf(day);
}

/** The moment at which this device's clock shows what the company's shows at `time`. It is only for wording. */
export function clockTimeIn(timeZone: string | null, time: number): number {
  return isKnown(timeZone) ? toZonedTime(time, timeZone).getTime() : time;
}

/** "America/Los_Angeles" is shown as "Los Angeles". */
export function cityOf(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
