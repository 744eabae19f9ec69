import { z } from "zod";

import { nameField } from "@/domain/fields";
import { holderSchema } from "@/domain/holders/holder";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";

const COMMON_PLURAL_UNIT =
  /^(bag|bit|blade|bottle|box|bucket|bundle|can|case|clamp|cone|cord|disc|gallon|pack|pair|pc|piece|roll|set|sheet|tube|unit)e?s\b/i;

const tallySchema = z.object({
  /** When the first release last recounted the item. Each balance now has a time of its own. */
  countedAt: z.number(),
  /** When the latest change of any type was made. */
  changedAt: z.number().optional(),
});

const NEVER_COUNTED: z.infer<typeof tallySchema> = { countedAt: 0 };

/** What one holder has of a counted item. */
const balanceSchema = z.object({
  holder: holderSchema,
  /** Below zero when more was taken or used than was on record. */
  amount: z.number(),
  /** When its latest recount was made, or 0. */
  countedAt: z.number(),
  /** Set once its holder was merged into another. The amount is then what it brought to that one. */
  merge: z.object({ into: holderSchema, at: z.number() }).optional(),
});
export type Balance = z.infer<typeof balanceSchema>;

export const stockSchema = z.object({
  /** The total at all holders. */
  amount: z.number(),
  /** The starting holder's comes first. Absent until the first change: read it with `allBalancesOf`. */
  balances: z.array(balanceSchema).optional(),
  unit: z.string(),
  reorderLevel: z.number(),
  /** Cords come back. Screws are used up. */
  comesBack: z.boolean().default(false),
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

export const positiveAmountField = stockAmountField.positive({
  error: () => t("Enter more than 0."),
});

export const stockDetailsSchema = z.object({
  amount: stockAmountField,
  unit: nameField,
  reorderLevel: stockAmountField,
  comesBack: stockSchema.shape.comesBack,
});
export type StockDetails = z.infer<typeof stockDetailsSchema>;

/** So that 0.3 less 0.1 is 0.2. */
export function roundAmount(amount: number): number {
  return Math.round(amount * 1000) / 1000;
}

export function sumOf(amounts: readonly number[]): number {
  return roundAmount(amounts.reduce((sum, amount) => sum + amount, 0));
}

/** It is 0 if there has been no change. */
export function lastStockEventAt(stock: Stock | null): number {
  const { countedAt, changedAt = 0 } = stock?.tally ?? NEVER_COUNTED;
  return Math.max(countedAt, changedAt);
}

/** It is 0 if none of the item's holders has been merged. */
export function lastMergeAt(stock: Stock | null): number {
  return Math.max(0, ...(stock?.balances ?? []).map(({ merge }) => merge?.at ?? 0));
}

export const quantitySchema = stockSchema.pick({ amount: true, unit: true });
export type Quantity = z.infer<typeof quantitySchema>;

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
  if (!stock?.balances) return stock !== null && stock.amount < 0;
  return stock.balances.some(({ amount, merge }) => amount < 0 && !merge);
}
