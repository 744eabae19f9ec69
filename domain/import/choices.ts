import { z } from "zod";

import { dayOrderSchema } from "./cells/day-cell";
import { statusMeaningSchema } from "./cells/status-meaning";
import { namedHolderSchema } from "./imported-tool";

/** What the admin has said in place of a guess. Each list is the entries of a Map, so a later one wins. */
export const choicesSchema = z.object({
  /** By row number. */
  ticks: z.array(z.tuple([z.number(), z.boolean()])).default([]),
  /** By the key of a new name. Null leaves the name out. */
  holders: z.array(z.tuple([z.string(), namedHolderSchema.nullable()])).default([]),
  /** By the key of a status. */
  statuses: z.array(z.tuple([z.string(), statusMeaningSchema])).default([]),
  /** By column. */
  dayOrders: z.array(z.tuple([z.number(), dayOrderSchema])).default([]),
  namesByModel: z.boolean().default(false),
  dropsRepeatedCodes: z.boolean().default(false),
});
export type Choices = z.infer<typeof choicesSchema>;

export const NO_CHOICES: Choices = choicesSchema.parse({});
