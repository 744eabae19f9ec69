import { z } from "zod";

import { compareText } from "@/domain/records/ordering";

import { intervalSchema } from "./interval";

/** The types of service that can come round again. */
export const scheduledTypeSchema = z.enum(["inspection", "calibration", "maintenance"]);
export type ScheduledType = z.infer<typeof scheduledTypeSchema>;
export const SCHEDULED_TYPES = scheduledTypeSchema.options;

export function isScheduledType(type: string): type is ScheduledType {
  return SCHEDULED_TYPES.some((scheduled) => scheduled === type);
}

/** How often a category's tools, or one tool, need each type of service. */
export const intervalsSchema = z.partialRecord(scheduledTypeSchema, intervalSchema);
export type Intervals = z.infer<typeof intervalsSchema>;

/** Next dates copied from a tool's certificates, each with the day on which it was entered. */
export const fixedDatesSchema = z.partialRecord(
  scheduledTypeSchema,
  z.object({ day: z.string(), enteredOn: z.string() }),
);

/** A service entry that the tool passed. `entryId` is that of the original, also after a correction. */
export const passSchema = z.object({
  type: scheduledTypeSchema,
  entryId: z.string(),
  day: z.string(),
});
export type Pass = z.infer<typeof passSchema>;

/** With the one before the latest, a phone still knows the last date when the latest is corrected away. */
const PASSES_KEPT_OF_A_TYPE = 2;

/** The passes that a tool keeps, the latest of each type first. */
export function latestPasses(passes: readonly Pass[]): Pass[] {
  const latestFirst = [...new Map(passes.map((pass) => [pass.entryId, pass])).values()].sort(
    (a, b) => compareText(b.day, a.day) || compareText(b.entryId, a.entryId),
  );
  return SCHEDULED_TYPES.flatMap((type) =>
    latestFirst.filter((pass) => pass.type === type).slice(0, PASSES_KEPT_OF_A_TYPE),
  );
}
