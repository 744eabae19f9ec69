import { z } from "zod";

import { nameField } from "@/domain/fields";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";
import { formatNumber } from "@/domain/wording";

const REMEMBERED_CHANGES = 30;
const COMMON_PLURAL_UNIT =
  /^(bag|bit|blade|bottle|box|bucket|bundle|can|case|disc|gallon|pack|pair|pc|piece|roll|set|sheet|tube|unit)e?s\b/i;

/** What it takes to put a recount in its place in time, since work arrives in any order. */
const tallySchema = z.object({
  countedAt: z.number(),
  /** The latest changes made since that count, oldest first. */
  changes: z.array(z.object({ orderedAt: z.number(), change: z.number() })),
});
type Tally = z.infer<typeof tallySchema>;

const NEVER_COUNTED: Tally = { countedAt: 0, changes: [] };

export const stockSchema = z.object({
  /** Below zero when the crew used more than was recorded. */
  amount: z.number(),
  unit: z.string(),
  reorderLevel: z.number(),
  /** Lets a phone see that the amount already counts a change that is still in its queue. */
  recentChangeIds: z.array(z.string()),
  /** Absent until the first change. */
  tally: tallySchema.optional(),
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

interface StockEvent {
  id: string;
  orderedAt: number;
  change: number;
  counted?: number;
}

/** The amount is the latest count plus what changed after it, in whatever order they arrive. */
export function addToStock(stock: Stock, { id, orderedAt, change, counted }: StockEvent): Stock {
  if (stock.recentChangeIds.includes(id)) return stock;
  const noted = {
    ...stock,
    recentChangeIds: [...stock.recentChangeIds, id].slice(-REMEMBERED_CHANGES),
  };

  const tally = stock.tally ?? NEVER_COUNTED;
  const isInLastCount = orderedAt < tally.countedAt;
  if (isInLastCount) return noted;
  if (counted !== undefined) return afterCount(noted, tally, counted, orderedAt);

  const changes = [...tally.changes, { orderedAt, change }]
    .sort((a, b) => a.orderedAt - b.orderedAt)
    .slice(-REMEMBERED_CHANGES);
  return { ...noted, amount: roundAmount(stock.amount + change), tally: { ...tally, changes } };
}

function afterCount(stock: Stock, tally: Tally, counted: number, countedAt: number): Stock {
  const changes = tally.changes.filter(({ orderedAt }) => orderedAt >= countedAt);
  const isTooOldToPlace = changes.length === REMEMBERED_CHANGES;
  if (isTooOldToPlace) return stock;

  const amount = roundAmount(changes.reduce((sum, { change }) => sum + change, counted));
  return { ...stock, amount, tally: { countedAt, changes } };
}

export function lastStockEventAt(stock: Stock | null): number | null {
  return stock?.tally?.changes.at(-1)?.orderedAt ?? stock?.tally?.countedAt ?? null;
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
