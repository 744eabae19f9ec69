import { z } from "zod";

import { type Holder, holderSchema } from "@/domain/holders/holder";
import { instant } from "@/domain/instant";

/** What a count found out about one tool. */
const findingSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["missing", "notSeen", "extra", "seen"]) }),
  z.object({
    type: z.literal("amount"),
    counted: z.number(),
    /** Counted less expected. */
    change: z.number(),
    unit: z.string(),
  }),
]);
export type Finding = z.infer<typeof findingSchema>;

/** A count's one row in the feed. */
export const countActivitySchema = z.object({
  kind: z.literal("count"),
  countId: z.string(),
  where: holderSchema,
  /** Set where the row stands for one of its tools. */
  finding: findingSchema.nullable(),
  load: z
    .array(
      z.object({
        toolId: z.string(),
        /** When it was ticked, if it was. */
        happenedAt: instant.optional(),
        finding: findingSchema,
      }),
    )
    .default([]),
});
export type CountActivity = z.infer<typeof countActivitySchema>;

export function countLineOf(countId: string, where: Holder, finding: Finding): CountActivity {
  return { kind: "count", countId, where, finding, load: [] };
}
