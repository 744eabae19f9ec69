import {
  type Directory,
  type Holder,
  holderKey,
  holderName,
  type HolderType,
  toHolder,
} from "@/domain/holders/holder";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { compareText } from "@/domain/records/ordering";

import type { Balance, Stock } from "./stock";

/** The fields of a tool that say where its amounts are. */
interface Item {
  holderType: HolderType;
  holderId: string | null;
  stock: Stock | null;
}

function emptyBalance(holder: Holder): Balance {
  return { holder, amount: 0, countedAt: 0 };
}

/** Every balance on record, empty and merged ones included. Until its first change, an item is all in one place. */
export function allBalancesOf({ holderType, holderId, stock }: Item): Balance[] {
  if (!stock) return [];
  if (stock.balances) return stock.balances;
  const start = emptyBalance(toHolder(holderType, holderId));
  return [{ ...start, amount: stock.amount, countedAt: stock.tally?.countedAt ?? 0 }];
}

/** The balances that add up to the item's total. */
export function balancesOf(item: Item): Balance[] {
  return allBalancesOf(item).filter(({ merge }) => !merge);
}

/** The holder's own balance, or that of the holder that it had been merged into by `time`. */
export function balanceAt(item: Item, holder: Holder, time: number = Infinity): Balance {
  const own = allBalancesOf(item).find((balance) => balance.holder.id === holder.id);
  if (own?.merge && own.merge.at < time) return balanceAt(item, own.merge.into, time);
  return own ?? emptyBalance(holder);
}

/** Whether the item itself knows when this holder was merged, and into which. */
export function hasMergedBalance(item: Item, { id }: Holder): boolean {
  return allBalancesOf(item).some(({ holder, merge }) => merge && holder.id === id);
}

/** Below zero where more was taken or used than was on record. It is 0 for a tool that is not counted. */
export function amountAt(item: Item, holder: Holder): number {
  return balanceAt(item, holder).amount;
}

/** The holders whose amount is not zero, largest first. */
export function amountsOf(item: Item): Balance[] {
  return balancesOf(item)
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => b.amount - a.amount || compareText(holderKey(a.holder), holderKey(b.holder)));
}

/** The holder's name. A counted item that is in several places gives "Main yard: 10 · Truck 4: 4". */
export function describeHolders(item: Item, directory: Directory, viewerId?: string): string {
  const nameOf = (holder: Holder): string => holderName(holder, directory, viewerId);
  const amounts = amountsOf(item);
  if (!item.stock || amounts.length === 1) return nameOf(toHolder(item.holderType, item.holderId));
  if (amounts.length === 0) return t("None left");
  return amounts
    .map(({ holder, amount }) => `${nameOf(holder)}: ${formatNumber(amount)}`)
    .join(" · ");
}
