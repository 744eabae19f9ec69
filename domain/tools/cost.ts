import { z } from "zod";

import { optionalNameField } from "@/domain/fields";
import { serviceEntrySchema } from "@/domain/records/kinds/service-entry";

import type { Tool } from "./tool";

/**
 * How a tool was bought. Every member mirrors every tool, so this is kept apart from it, in
 * `toolCosts`, under the tool's id. Only admins read it.
 */
export const toolCostSchema = z.object({
  /** For a counted item, the cost of one. */
  costCents: serviceEntrySchema.shape.costCents,
  purchasedOn: serviceEntrySchema.shape.date.nullable(),
  supplier: z.string().nullable(),
});
export type ToolCost = z.infer<typeof toolCostSchema>;

export const enteredCostSchema = toolCostSchema.extend({ supplier: optionalNameField });

export const NO_COST: ToolCost = { costCents: null, purchasedOn: null, supplier: null };

/** What the tool cost, or all of a counted item. Null if nobody has said. */
export function wholeCostOf({ stock }: Tool, { costCents }: ToolCost): number | null {
  if (costCents === null || !stock) return costCents;
  return Math.round(costCents * Math.max(stock.amount, 0));
}

export interface CostTotal {
  cents: number;
  /** They are not in `cents`: an unknown cost is not a cost of zero. */
  unknownCount: number;
}

export function totalOf(costs: readonly (number | null)[]): CostTotal {
  const known = costs.filter((cents) => cents !== null);
  return {
    cents: known.reduce((sum, cents) => sum + cents, 0),
    unknownCount: costs.length - known.length,
  };
}
