import { z } from "zod";

import { intervalSchema } from "./interval";
import { dueDayField } from "./return-dates";

/** What an admin sets for one type of service. Only a tool can have a fixed date. */
export const scheduleSchema = z.object({
  interval: intervalSchema.nullable(),
  fixedDate: dueDayField.nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleFormSchema = z
  .object({
    count: z
      .string()
      .transform((typed) => (typed.trim() === "" ? null : Number(typed)))
      .pipe(intervalSchema.shape.count.nullable()),
    unit: intervalSchema.shape.unit,
    fixedDate: scheduleSchema.shape.fixedDate,
  })
  .transform(({ count, unit, fixedDate }): Schedule => ({
    interval: count === null ? null : { count, unit },
    fixedDate,
  }));

export function scheduleFormOf({
  interval,
  fixedDate,
}: Schedule): z.input<typeof scheduleFormSchema> {
  return { count: String(interval?.count ?? ""), unit: interval?.unit ?? "months", fixedDate };
}
