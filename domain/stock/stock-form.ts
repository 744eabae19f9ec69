import { z } from "zod";

import { MAX_STOCK_AMOUNT } from "@/domain/limits";
import type { StockChange, StockChangeType } from "@/domain/records/kinds/stock-change";
import { typedAmountField } from "@/domain/typed-amount";

import { type Balance, positiveAmountField, roundAmount, stockAmountField } from "./stock";

export function stockFormSchema(
  type: StockChangeType,
): z.ZodType<{ amount: number }, { amount: string }> {
  const amount = type === "recounted" ? stockAmountField : positiveAmountField;
  return z.object({ amount: typedAmountField.pipe(amount) });
}

/** `onRecord` is what the holder has, as far as this phone knows. */
export function stockChangeFor(
  type: StockChangeType,
  amount: number,
  onRecord: Pick<Balance, "holder" | "amount">,
): Pick<StockChange, "type" | "change" | "counted"> & Pick<Balance, "holder"> {
  const { holder } = onRecord;
  if (type !== "recounted") return { type, holder, change: type === "used" ? -amount : amount };

  // Held within the limit, so that a recount can put right any amount, however far out.
  const gap = Math.min(Math.max(amount - onRecord.amount, -MAX_STOCK_AMOUNT), MAX_STOCK_AMOUNT);
  return { type, holder, change: roundAmount(gap), counted: amount };
}
