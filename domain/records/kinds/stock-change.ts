import { z } from "zod";

import { t } from "@/domain/language/words";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";
import { addToStock, stockAmountField } from "@/domain/stock/stock";

import { APPLIED, entryBase, recordBase, type RecordRules, refusal } from "./record-kind";

const stockChangeTypeSchema = z.enum(["used", "restocked", "recounted"]);
export type StockChangeType = z.infer<typeof stockChangeTypeSchema>;

export const stockEntrySchema = entryBase.extend({
  kind: z.literal("stock"),
  type: stockChangeTypeSchema,
  change: z.number().refine((change) => Math.abs(change) <= MAX_STOCK_AMOUNT, {
    error: () => t("An amount can change by at most {{limit}}.", { limit: MAX_STOCK_AMOUNT }),
  }),
  counted: stockAmountField.optional(),
});

export const capturedStockChangeSchema = recordBase.extend({
  kind: z.literal("stock"),
  type: stockChangeTypeSchema,
  /** What to add to the amount: negative when used. For a recount, the gap that its author saw. */
  change: z.number(),
  /** What a recount found. No other type has it. */
  counted: z.number().optional(),
});
export type StockChange = z.infer<typeof capturedStockChangeSchema>;

export const stockActivitySchema = z.object({
  kind: z.literal("stock"),
  type: stockChangeTypeSchema,
  change: z.number(),
  unit: z.string(),
});

export const stockRules: RecordRules<
  z.infer<typeof stockEntrySchema>,
  StockChange,
  z.infer<typeof stockActivitySchema>
> = {
  collection: "stockChanges",
  label: () => t("Stock change"),
  capture: (entry, stamp) => ({ ...entry, ...stamp }),
  photoKeysOf: () => [],
  textOf: () => null,
  destinationOf: () => null,
  holdersNamedBy: () => [],
  withHolders: (change) => change,
  judge(_change, { tool }) {
    if (tool.status === "retired") return refusal("tool-retired");
    return tool.stock ? APPLIED : refusal("not-counted");
  },
  needsLogSince: (change) => (change.type === "recounted" ? change.orderedAt : null),
  apply(tool, change, later) {
    const stock = tool.stock && addToStock(tool.stock, change, later);
    return stock === tool.stock ? tool : { ...tool, stock };
  },
  activityOf: ({ kind, state, type, change }, tool) =>
    state === "applied" ? { kind, type, change, unit: tool.stock?.unit ?? "" } : null,
};
