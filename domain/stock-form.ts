import { z } from "zod";

import type { StockChangeType } from "./records";
import { roundAmount, type Stock, stockAmountField } from "./stock";
import { typedAmountField } from "./typed-amount";

export function stockFormSchema(
  type: StockChangeType,
): z.ZodType<{ amount: number }, { amount: string }> {
  const amount =
    type === "recounted" ? stockAmountField : stockAmountField.positive("Enter more than 0.");
  return z.object({ amount: typedAmountField.pipe(amount) });
}

/** What a typed amount adds to the stock. */
export function changeFor(type: StockChangeType, amount: number, stock: Stock): number {
  if (type === "recounted") return roundAmount(amount - stock.amount);
  return type === "used" ? -amount : amount;
}
