import { z } from "zod";

import { nameField } from "@/domain/fields";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";

const REMEMBERED_CHANGES = 30;
const COMMON_PLURAL_UNIT =
  /^(bag|bit|blade|bottle|box|bucket|bundle|can|case|disc|gallon|pack|pair|pc|piece|roll|set|sheet|tube|unit)e?s\b/i;

/** Work arrives in any order, so a change is placed in time against these. */
const tallySchema = z.object({
  /** When the latest recount was made. */
  countedAt: z.number(),
  /** When the latest change of any type was made. */
  changedAt: z.number().optional(),
});

const NEVER_COUNTED: z.infer<typeof tallySchema> = { countedAt: 0 };

export const stockSchema = z.object({
  /** Below zero when the crew used more than was recorded. */
  amount: z.number(),
  unit: z.string(),
  reorderLevel: z.number(),
  /** Lets a phone see that the amount already counts a change that is still in its queue. */
  recentChangeIds: z.array(z.string()),
  /** The same, however many changes others have made since: each member's last, by their id. */
  lastChangeIds: z.record(z.string(), z.string()).optional(),
  /** Absent until the first change. */
  tally: tallySchema.optional(),
});
export type Stock = z.infer<typeof stockSchema>;

export const stockAmountField = z
  .number({ error: () => t("Enter a number.") })
  .min(0, { error: () => t("An amount can't be negative.") })
  .max(MAX_STOCK_AMOUNT, {
    error: () => t("An amount can be at most {{limit}}.", { limit: MAX_STOCK_AMOUNT }),
  });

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

interface StockEvent {
  id: string;
  byMemberId: string;
  orderedAt: number;
  change: number;
  counted?: number;
}

/**
 * The amount is the latest recount plus every change after it, in whatever order they arrive. So a
 * recount needs `later`: the changes that were made after it and have already been applied.
 */
export function addToStock(
  stock: Stock,
  event: StockEvent,
  later: readonly StockEvent[] = [],
): Stock {
  const { id, byMemberId, orderedAt, change, counted } = event;
  if (stock.recentChangeIds.includes(id) || stock.lastChangeIds?.[byMemberId] === id) return stock;

  const { countedAt, changedAt = 0 } = stock.tally ?? NEVER_COUNTED;
  const noted = {
    ...stock,
    recentChangeIds: [...stock.recentChangeIds, id].slice(-REMEMBERED_CHANGES),
    lastChangeIds: { ...stock.lastChangeIds, [byMemberId]: id },
    tally: { countedAt, changedAt: Math.max(changedAt, orderedAt) },
  };
  const isInLastCount = orderedAt < countedAt;
  if (isInLastCount) return noted;
  if (counted === undefined) return { ...noted, amount: roundAmount(stock.amount + change) };

  const amount = roundAmount(later.reduce((sum, each) => sum + each.change, counted));
  return { ...noted, amount, tally: { ...noted.tally, countedAt: orderedAt } };
}

/** It is 0 if there has been no change. */
export function lastStockEventAt(stock: Stock | null): number {
  const { countedAt, changedAt = 0 } = stock?.tally ?? NEVER_COUNTED;
  return Math.max(countedAt, changedAt);
}

type Quantity = Pick<Stock, "amount" | "unit">;

/** People type a unit in the plural and in any language, so only known words are made singular. */
export function unitOf({ amount, unit }: Quantity): string {
  if (Math.abs(amount) !== 1) return unit;
  return unit.replace(COMMON_PLURAL_UNIT, "$1");
}

/** "1 box", "3 boxes". */
export function describeStock(quantity: Quantity): string {
  return `${formatNumber(quantity.amount)} ${unitOf(quantity)}`;
}

export function isLowStock(stock: Stock | null): boolean {
  return stock !== null && stock.amount <= stock.reorderLevel;
}

export function needsRecount(stock: Stock | null): boolean {
  return stock !== null && stock.amount < 0;
}
