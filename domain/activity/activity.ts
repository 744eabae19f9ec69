import { z } from "zod";

import { holderSchema } from "@/domain/holders/holder";
import { instant } from "@/domain/instant";
import { recordActivitySchema } from "@/domain/records/records";
import { lossSchema, retirementSchema, retireReasonSchema } from "@/domain/tools/tool";

import { storedChangeSchema } from "./field-change";

const row = z.object({
  id: z.string(),
  companyId: z.string(),
  toolId: z.string().nullable(),
  byMemberId: z.string(),
  /** When the server learned of it. The feed is in this order, so late work shows at the top. */
  at: instant,
  /** When it really happened. */
  happenedAt: instant,
  photoKeys: z.array(z.string()),
  /** The user's own words: a comment, a note, a reason or a file's name. */
  text: z.string().nullable(),
});

const toolLine = z.object({ toolId: z.string() });

/** The retirement that a restore ended. One that an import made has no row of its own. */
const endedField = retirementSchema.nullable().default(null);

export const activitySchema = row.and(
  z.discriminatedUnion("kind", [
    ...recordActivitySchema.options,
    z.object({ kind: z.literal("tool_added"), to: holderSchema }),
    z.object({ kind: z.literal("edited"), changes: z.array(storedChangeSchema) }),
    z.object({
      kind: z.literal("field_set"),
      field: z.enum(["category", "brand", "model"]),
      before: z.string().nullable(),
      after: z.string().nullable(),
      load: z.array(toolLine.extend({ before: z.string().nullable() })),
    }),
    z.object({
      kind: z.literal("retired"),
      reason: retireReasonSchema,
      loss: lossSchema.nullable().default(null),
      load: z.array(toolLine).default([]),
    }),
    z.object({
      kind: z.literal("restored"),
      ended: endedField,
      load: z.array(toolLine.extend({ ended: endedField })).default([]),
    }),
    z.object({
      kind: z.literal("import"),
      /** The tools that it added and changed, or that an undo removed and changed back. */
      toolCount: z.number(),
      changedCount: z.number().default(0),
      isUndo: z.boolean().default(false),
    }),
  ]),
);
export type Activity = z.infer<typeof activitySchema>;
export type ActivityKind = Activity["kind"];
