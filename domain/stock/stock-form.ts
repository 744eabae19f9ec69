import { z } from "zod";

import { t } from "@/domain/language/words";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";
import type { StockChange, StockChangeType } from "@/domain/records/kinds/stock-change";
import { typedAmountField } from "@/domain/typed-amount";

import { roundAmount, type Stock, stockAmountField } from "./stock";

export function stockFormSchema(
  type: StockChangeType,
): z.ZodType<{ amount: number }, { amount: string }> {
  const amount =
    type === "recounted"
      ? stockAmountField
      : stockAmountField.positive({ error: () => t("Enter more than 0.") });
  return z.object({ amount: typedAmountField.pipe(amount) });
}

export function stockChangeFor(
  type: StockChangeType,
  amount: number,
  stock: Stock,
): Pick<StockChange, "type" | "change" | "counted"> {
  if (type !== "recounted") return { type, change: type === "used" ? -amount : amount };

  // Held within the limit, so that a recount can put right any amount, however far out.
  const gap = Math.min(Math.max(amount - stock.amount, -MAX_STOCK_AMOUNT), MAX_STOCK_AMOUNT);
  return { type, change: roundAmount(gap), counted: amount };
}
