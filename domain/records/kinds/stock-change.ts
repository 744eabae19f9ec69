import { z } from "zod";

import { type CountActivity, countLineOf } from "@/domain/counts/count-row";
import { idField } from "@/domain/fields";
import { holderSchema } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";
import { applyStockChange } from "@/domain/stock/amount-changes";
import { stockAmountField } from "@/domain/stock/stock";
import { holderOf } from "@/domain/tools/tool";

import { APPLIED, entryBase, recordBase, type RecordRules, refusal } from "./record-kind";

const stockChangeTypeSchema = z.enum(["used", "restocked", "recounted"]);
export type StockChangeType = z.infer<typeof stockChangeTypeSchema>;

export const stockEntrySchema = entryBase.extend({
  kind: z.literal("stock"),
  type: stockChangeTypeSchema,
  /** Whose amount it changes. Without one, that is the holder with the most. */
  holder: holderSchema.optional(),
  change: z.number().refine((change) => Math.abs(change) <= MAX_STOCK_AMOUNT, {
    error: () => t("An amount can change by at most {{limit}}.", { limit: MAX_STOCK_AMOUNT }),
  }),
  counted: stockAmountField.optional(),
  countId: idField.optional(),
});

export const capturedStockChangeSchema = recordBase.extend({
  kind: z.literal("stock"),
  type: stockChangeTypeSchema,
  /** Null in a record of the first release, which applies where the item is. */
  holder: holderSchema.nullable().default(null),
  /** What to add to the amount: negative when used. For a recount, the gap that its author saw. */
  change: z.number(),
  /** What a recount found. No other type has it. */
  counted: z.number().optional(),
  /** For a recount that is a line of a count. */
  countId: z.string().optional(),
});
export type StockChange = z.infer<typeof capturedStockChangeSchema>;

export const stockActivitySchema = z.object({
  kind: z.literal("stock"),
  type: stockChangeTypeSchema,
  holder: holderSchema.nullable().default(null),
  change: z.number(),
  unit: z.string(),
});

export const stockRules: RecordRules<
  z.infer<typeof stockEntrySchema>,
  StockChange,
  z.infer<typeof stockActivitySchema> | CountActivity
> = {
  collection: "stockChanges",
  label: () => t("Stock change"),
  capture: (entry, stamp, tool) => ({ ...entry, ...stamp, holder: entry.holder ?? holderOf(tool) }),
  photoKeysOf: () => [],
  textOf: () => null,
  destinationOf: () => null,
  holdersNamedBy: ({ holder }) => (holder ? [holder] : []),
  withHolders: (record, change) => ({ ...record, holder: record.holder && change(record.holder) }),
  judge(_change, { tool }) {
    if (tool.status === "retired") return refusal("tool-retired");
    return tool.stock ? APPLIED : refusal("not-counted");
  },
  needsLogSince: (change) => (change.type === "recounted" ? change.orderedAt : null),
  apply: applyStockChange,
  activityOf({ kind, state, type, holder, change, counted, countId }, tool) {
    if (state !== "applied") return null;
    const unit = tool.stock?.unit ?? "";
    return countId && holder && counted !== undefined
      ? countLineOf(countId, holder, { type: "amount", counted, change, unit })
      : { kind, type, holder, change, unit };
  },
};
