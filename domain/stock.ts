import { z } from "zod";

import { nameField } from "./fields";
import { MAX_STOCK_AMOUNT } from "./limits";
import { formatNumber } from "./wording";

const REMEMBERED_CHANGES = 30;

export const stockSchema = z.object({
  /** Below zero when the crew used more than was recorded. */
  amount: z.number(),
  unit: z.string(),
  reorderLevel: z.number(),
  /** Lets a phone see that the amount already counts a change that is still in its queue. */
  recentChangeIds: z.array(z.string()),
});
export type Stock = z.infer<typeof stockSchema>;

export const stockAmountField = z
  .number("Enter a number.")
  .min(0, "An amount can't be negative.")
  .max(MAX_STOCK_AMOUNT, `An amount can be at most ${formatNumber(MAX_STOCK_AMOUNT)}.`);

export const stockDetailsSchema = z.object({
  amount: stockAmountField,
  unit: nameField,
  reorderLevel: stockAmountField,
});
export type StockDetails = z.infer<typeof stockDetailsSchema>;

/** So that 0.3 less 0.1 is 0.2. */
export function roundAmount(amount: number): number {
  return Math.round(amount * 1000) / 1000;
}

export function addToStock(stock: Stock, { id, change }: { id: string; change: number }): Stock {
  if (stock.recentChangeIds.includes(id)) return stock;
  return {
    ...stock,
    amount: roundAmount(stock.amount + change),
    recentChangeIds: [...stock.recentChangeIds, id].slice(-REMEMBERED_CHANGES),
  };
}

/** "3 boxes". */
export function describeStock({ amount, unit }: Stock): string {
  return `${formatNumber(amount)} ${unit}`;
}

export function isLowStock(stock: Stock | null): boolean {
  return stock !== null && stock.amount <= stock.reorderLevel;
}

export function needsRecount(stock: Stock | null): boolean {
  return stock !== null && stock.amount < 0;
}
