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
  return { holder, amount: 0, countedAt: 0, formerIds: [], mergedAt: 0 };
}

/** Every balance on record, empty ones included. Until its first change, an item is all in one place. */
export function balancesOf({ holderType, holderId, stock }: Item): Balance[] {
  if (!stock) return [];
  if (stock.balances) return stock.balances;
  const start = emptyBalance(toHolder(holderType, holderId));
  return [{ ...start, amount: stock.amount, countedAt: stock.tally?.countedAt ?? 0 }];
}

/** Whether the balance is this holder's, or that of the holder that it was merged into. */
export function isBalanceOf(balance: Balance, { id }: Holder): boolean {
  return balance.holder.id === id || (id !== null && balance.formerIds.includes(id));
}

export function balanceAt(item: Item, holder: Holder): Balance {
  return balancesOf(item).find((balance) => isBalanceOf(balance, holder)) ?? emptyBalance(holder);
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
