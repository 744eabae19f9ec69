import { type Holder, toHolder, type HolderType } from "@/domain/holders/holder";
import { oldestFirst, type PlaceInTime } from "@/domain/records/ordering";
import { holderOf, type Tool, withStatus } from "@/domain/tools/tool";

import { allBalancesOf, amountAt, amountsOf, balanceAt, hasMergedBalance } from "./amounts";
import { type Balance, roundAmount, sumOf } from "./stock";

/*
 * A holder's amount is its latest recount plus every Used, Restocked and transfer after it, in
 * whatever order they arrive. A merge has its place in time too: two holders have an amount each
 * until then, and one between them afterwards.
 */

interface Made extends PlaceInTime {
  byMemberId: string;
}

interface StockEvent extends Made {
  kind: "stock";
  /** Null in a record of the first release, which kept an item in one place. */
  holder: Holder | null;
  change: number;
  counted?: number;
}

interface TransferEvent extends Made {
  kind: "transfer";
  fromType: HolderType;
  fromId: string | null;
  toType: HolderType;
  toId: string | null;
  /** Null moves all that the origin has. */
  amount: number | null;
}

export type AmountEvent = StockEvent | TransferEvent;

function isWorthKeeping({ amount, countedAt, merge }: Balance, position: number): boolean {
  const isStartingHolder = position === 0;
  return isStartingHolder || amount !== 0 || countedAt > 0 || merge !== undefined;
}

/** The total follows from the balances, and the item's own holder is the one that has the most. */
function withBalances(tool: Tool, all: readonly Balance[]): Tool {
  if (!tool.stock) return tool;
  const item = { ...tool, stock: { ...tool.stock, balances: all.filter(isWorthKeeping) } };
  const amounts = amountsOf(item);
  const stock = { ...item.stock, amount: sumOf(amounts.map(({ amount }) => amount)) };
  const { type, id } = (amounts[0] ?? balanceAt(item, holderOf(tool))).holder;
  return withStatus({ ...tool, stock, holderType: type, holderId: id, atId: null });
}

/** What a merged holder's balance gains or loses, the survivor's does too, as of the merge. */
function withBalance(tool: Tool, balance: Balance): Tool {
  const balances = [...allBalancesOf(tool)];
  const position = balances.findIndex(({ holder }) => holder.id === balance.holder.id);
  const before = balances[position];
  balances[before ? position : balances.length] = balance;
  const changed = withBalances(tool, balances);
  if (!balance.merge) return changed;

  const broughtBefore = before?.merge ? before.amount : 0;
  return addAt(changed, balance.merge.into, balance.amount - broughtBefore, balance.merge.at);
}

/** A change made before the holder's latest recount is in that count already. */
export function addAt(tool: Tool, holder: Holder, change: number, madeAt: number): Tool {
  const balance = balanceAt(tool, holder, madeAt);
  if (madeAt < balance.countedAt) return withBalance(tool, balance);
  return withBalance(tool, { ...balance, amount: roundAmount(balance.amount + change) });
}

/** Whether what was done at this holder, at this time, belongs to the balance. */
function landsIn(tool: Tool, balance: Balance, holder: Holder, madeAt: number): boolean {
  return balanceAt(tool, holder, madeAt).holder.id === balance.holder.id;
}

/** What an event that has been applied added to this balance. */
function changeTo(tool: Tool, balance: Balance, event: AmountEvent): number {
  const isHere = (holder: Holder): boolean => landsIn(tool, balance, holder, event.orderedAt);
  if (event.kind === "stock") {
    const isChangeHere = event.counted === undefined && (!event.holder || isHere(event.holder));
    return isChangeHere ? event.change : 0;
  }
  const amount = event.amount ?? 0;
  const arrived = isHere(toHolder(event.toType, event.toId)) ? amount : 0;
  const left = isHere(toHolder(event.fromType, event.fromId)) ? amount : 0;
  return arrived - left;
}

export function isRecountOf(tool: Tool, balance: Balance, event: AmountEvent): boolean {
  if (event.kind !== "stock" || event.counted === undefined) return false;
  return !!event.holder && landsIn(tool, balance, event.holder, event.orderedAt);
}

/** Sets a balance to what was counted, plus what the `later` events and later merges added to it. */
export function withRecount(
  tool: Tool,
  balance: Balance,
  { counted, orderedAt }: { counted: number; orderedAt: number },
  later: readonly AmountEvent[],
): Tool {
  const mergedInSince = allBalancesOf(tool).filter(
    ({ merge }) => merge && merge.into.id === balance.holder.id && merge.at >= orderedAt,
  );
  const amount = sumOf([
    counted,
    ...later.map((event) => changeTo(tool, balance, event)),
    ...mergedInSince.map((merged) => merged.amount),
  ]);
  return withBalance(tool, { ...balance, amount, countedAt: orderedAt });
}

/** A record of the first release names no holder. It applies where the item is, or was until a merge. */
export function holderChangedBy({ holder, orderedAt }: StockEvent, tool: Tool): Holder {
  if (holder) return holder;
  const [start] = allBalancesOf(tool);
  const wasAtStart = start?.merge && start.amount > 0 && orderedAt <= start.merge.at;
  return wasAtStart ? start.holder : holderOf(tool);
}

function placeStockChange(tool: Tool, event: StockEvent, later: readonly AmountEvent[]): Tool {
  const { holder, change, counted, orderedAt } = event;
  const balance = balanceAt(tool, holderChangedBy(event, tool), orderedAt);
  if (counted === undefined) return addAt(tool, balance.holder, change, orderedAt);

  const isOutdated =
    orderedAt < balance.countedAt ||
    later.some((other) => isRecountOf(tool, balance, other) && oldestFirst(event, other) < 0);
  if (isOutdated) return tool;
  if (holder) return withRecount(tool, balance, { counted, orderedAt }, later);

  // With no holder it counted the whole item, and the difference goes to where most of that is.
  const total = sumOf([
    counted,
    ...later.map((other) => (other.kind === "stock" ? other.change : 0)),
  ]);
  const elsewhere = (tool.stock?.amount ?? 0) - balance.amount;
  return withBalance(tool, {
    ...balance,
    amount: roundAmount(total - elsewhere),
    countedAt: orderedAt,
  });
}

/** An admin can confirm a member's old request at any time, so transfers are remembered apart. */
function authorKeyOf({ kind, byMemberId }: AmountEvent): string {
  return kind === "transfer" ? `${byMemberId}:${kind}` : byMemberId;
}

/** A phone whose reply was lost still has the event in its queue, and must not show it twice. */
function isInAmounts({ stock }: Tool, event: AmountEvent): boolean {
  if (!stock) return false;
  return (
    stock.recentChangeIds.includes(event.id) ||
    stock.lastChangeIds?.[authorKeyOf(event)] === event.id
  );
}

const REMEMBERED_CHANGES = 30;

function remembering(tool: Tool, event: AmountEvent): Tool {
  const { stock } = tool;
  if (!stock) return tool;
  const { countedAt = 0, changedAt = 0 } = stock.tally ?? {};
  return {
    ...tool,
    stock: {
      ...stock,
      recentChangeIds: [...stock.recentChangeIds, event.id].slice(-REMEMBERED_CHANGES),
      lastChangeIds: { ...stock.lastChangeIds, [authorKeyOf(event)]: event.id },
      tally: { countedAt, changedAt: Math.max(changedAt, event.orderedAt) },
    },
  };
}

/** A recount needs `later`: the events that were made after it and have already been applied. */
export function applyStockChange(
  tool: Tool,
  event: StockEvent,
  later: readonly AmountEvent[] = [],
): Tool {
  if (!tool.stock || isInAmounts(tool, event)) return tool;
  return remembering(placeStockChange(tool, event, later), event);
}

export function amountMovedBy(transfer: TransferEvent, tool: Tool): number {
  return (
    transfer.amount ?? Math.max(amountAt(tool, toHolder(transfer.fromType, transfer.fromId)), 0)
  );
}

/** Taking more than is on record is kept, and leaves the origin below zero. */
export function moveAmount(tool: Tool, transfer: TransferEvent): Tool {
  if (!tool.stock || isInAmounts(tool, transfer)) return tool;
  const { fromType, fromId, toType, toId, orderedAt } = transfer;
  const amount = amountMovedBy(transfer, tool);
  const taken = addAt(tool, toHolder(fromType, fromId), -amount, orderedAt);
  return remembering(addAt(taken, toHolder(toType, toId), amount, orderedAt), transfer);
}

/** The item once `merged` has turned out, at time `at`, to be `survivor`. Their amounts add up. */
export function mergeAmounts(tool: Tool, merged: Holder, survivor: Holder, at: number): Tool {
  const balances = allBalancesOf(tool);
  const isOfEither = ({ holder, merge }: Balance): boolean =>
    [merged.id, survivor.id].includes((merge?.into ?? holder).id);
  if (hasMergedBalance(tool, merged) || !balances.some(isOfEither)) return tool;

  // A merge that stopped half-way may have been the other way round.
  const standing = balances.filter(({ holder, merge }) => !merge || holder.id !== survivor.id);
  const closed = { ...balanceAt(tool, merged), merge: { into: survivor, at } };
  return withBalance(withBalances(tool, standing), closed);
}
