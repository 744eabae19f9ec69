import { z } from "zod";

import { holderSchema } from "@/domain/holders/holder";
import { instant } from "@/domain/instant";
import { serviceTypeSchema, stockChangeTypeSchema } from "@/domain/records/records";
import { retireReasonSchema } from "@/domain/tools/tool";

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

export const fieldChangeSchema = z.object({
  /** The field's name as users know it. */
  label: z.string(),
  before: z.string().nullable(),
  after: z.string().nullable(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const activitySchema = z.discriminatedUnion("kind", [
  row.extend({ kind: z.literal("tool_added"), to: holderSchema }),
  row.extend({
    kind: z.enum(["transfer", "request", "declined"]),
    from: holderSchema,
    to: holderSchema,
    decidedBy: z.string().nullable(),
  }),
  row.extend({
    kind: z.literal("service"),
    type: serviceTypeSchema,
    costCents: z.number().nullable(),
  }),
  row.extend({
    kind: z.literal("stock"),
    type: stockChangeTypeSchema,
    change: z.number(),
    unit: z.string(),
  }),
  row.extend({ kind: z.enum(["note", "restored"]) }),
  row.extend({ kind: z.literal("edited"), changes: z.array(fieldChangeSchema) }),
  row.extend({ kind: z.literal("retired"), reason: retireReasonSchema }),
  row.extend({ kind: z.literal("import"), toolCount: z.number() }),
]);
export type Activity = z.infer<typeof activitySchema>;
export type ActivityKind = Activity["kind"];
