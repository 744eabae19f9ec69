import { type Holder, toHolder, type HolderType } from "@/domain/holders/holder";
import { oldestFirst, type PlaceInTime } from "@/domain/records/ordering";
import { holderOf, type Tool, withStatus } from "@/domain/tools/tool";

import { amountAt, amountsOf, balanceAt, balancesOf, isBalanceOf } from "./amounts";
import { type Balance, roundAmount, sumOf } from "./stock";

/*
 * A holder's amount is its latest recount plus every Used, Restocked and transfer after it, in
 * whatever order they arrive.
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

function isWorthKeeping({ amount, countedAt, formerIds }: Balance, position: number): boolean {
  const isStartingHolder = position === 0;
  return isStartingHolder || amount !== 0 || countedAt > 0 || formerIds.length > 0;
}

/** The total follows from the balances, and the item's own holder is the one that has the most. */
function withBalances(tool: Tool, all: readonly Balance[]): Tool {
  if (!tool.stock) return tool;
  const balances = all.filter(isWorthKeeping);
  const stock = { ...tool.stock, balances, amount: sumOf(balances.map(({ amount }) => amount)) };
  const main = amountsOf({ ...tool, stock })[0]?.holder ?? holderOf(tool);
  return withStatus({ ...tool, stock, holderType: main.type, holderId: main.id, atId: null });
}

function withBalance(tool: Tool, balance: Balance): Tool {
  const balances = [...balancesOf(tool)];
  const position = balances.findIndex((each) => isBalanceOf(each, balance.holder));
  balances[position === -1 ? balances.length : position] = balance;
  return withBalances(tool, balances);
}

/** A change made before the holder's latest recount is in that count already. */
export function addAt(tool: Tool, holder: Holder, change: number, madeAt: number): Tool {
  const balance = balanceAt(tool, holder);
  if (madeAt < balance.countedAt) return withBalance(tool, balance);
  return withBalance(tool, { ...balance, amount: roundAmount(balance.amount + change) });
}

/** What an event that has been applied added to this balance. */
function changeTo(balance: Balance, event: AmountEvent): number {
  if (event.kind === "stock") {
    const isHere = !event.holder || isBalanceOf(balance, event.holder);
    return isHere && event.counted === undefined ? event.change : 0;
  }
  const amount = event.amount ?? 0;
  const arrived = isBalanceOf(balance, toHolder(event.toType, event.toId)) ? amount : 0;
  const left = isBalanceOf(balance, toHolder(event.fromType, event.fromId)) ? amount : 0;
  return arrived - left;
}

export function isRecountOf(balance: Balance, event: AmountEvent): boolean {
  if (event.kind !== "stock" || event.counted === undefined) return false;
  return !!event.holder && isBalanceOf(balance, event.holder);
}

/** Sets a balance to what was counted, plus what the `later` events did to it. */
export function withRecount(
  tool: Tool,
  balance: Balance,
  { counted, orderedAt }: { counted: number; orderedAt: number },
  later: readonly AmountEvent[],
): Tool {
  const amount = sumOf([counted, ...later.map((event) => changeTo(balance, event))]);
  return withBalance(tool, { ...balance, amount, countedAt: orderedAt });
}

function placeStockChange(tool: Tool, event: StockEvent, later: readonly AmountEvent[]): Tool {
  const { holder, change, counted, orderedAt } = event;
  const balance = balanceAt(tool, holder ?? holderOf(tool));
  // A recount from before a merge saw one of the two amounts, so only the gap that it found counts.
  if (counted === undefined || orderedAt < balance.mergedAt)
    return addAt(tool, balance.holder, change, orderedAt);

  const isOutdated =
    orderedAt < balance.countedAt ||
    later.some((other) => isRecountOf(balance, other) && oldestFirst(event, other) < 0);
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
  const balances = balancesOf(tool);
  const gone = balances.find(({ holder }) => holder.id === merged.id);
  if (!gone || merged.id === null) return tool;

  const kept = balances.find(({ holder }) => holder.id === survivor.id);
  const formerIds = [...(kept?.formerIds ?? []), ...gone.formerIds, merged.id];
  const joined: Balance = kept
    ? {
        holder: survivor,
        amount: roundAmount(kept.amount + gone.amount),
        countedAt: Math.min(kept.countedAt, gone.countedAt),
        formerIds,
        mergedAt: at,
      }
    : { ...gone, holder: survivor, formerIds };
  const onceEach = new Set(
    balances.map((each) => (each === gone || each === kept ? joined : each)),
  );
  const { type, id } = tool.holderId === merged.id ? survivor : holderOf(tool);
  return withBalances({ ...tool, holderType: type, holderId: id }, [...onceEach]);
}
