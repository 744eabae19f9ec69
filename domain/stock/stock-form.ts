import { z } from "zod";

import type { Holder } from "@/domain/holders/holder";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";
import type { StockChange, StockChangeType } from "@/domain/records/kinds/stock-change";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { typedAmountField } from "@/domain/typed-amount";

import { amountsOf } from "./amounts";
import { type Balance, positiveAmountField, roundAmount, stockAmountField } from "./stock";

export function stockFormSchema(
  type: StockChangeType,
): z.ZodType<{ amount: number }, { amount: string }> {
  const amount = type === "recounted" ? stockAmountField : positiveAmountField;
  return z.object({ amount: typedAmountField.pipe(amount) });
}

/** Where the form starts: at an amount that needs a recount, at what the user uses from, or at the most. */
export function likelyHolder(type: StockChangeType, tool: Tool, myId: string): Holder {
  const amounts = amountsOf(tool);
  const short = amounts.find(({ amount }) => amount < 0);
  const own = amounts.find(({ holder, amount }) => holder.id === myId && amount > 0);
  if (type === "recounted" && short) return short.holder;
  return type === "used" && own ? own.holder : holderOf(tool);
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
