import { amountsOf } from "@/domain/stock/amounts";

// Amounts are compared by the holder's name, as the log has them. Holders with none are left out.

export const NOBODYS_NAME = "nobody";

/** What a ledger would say that was kept in the true order of the work. */
export function replayAmounts(start, actions): Map<string, number> {
  const amounts = new Map([[NOBODYS_NAME, start?.stock?.amount ?? 0]]);
  const add = (name, change) => amounts.set(name, (amounts.get(name) ?? 0) + change);
  for (const { state, move, stockAt, change, counted } of actions) {
    if (state !== "applied") continue;
    if (move) {
      add(move.from, -move.amount);
      add(move.to, move.amount);
    } else if (counted !== undefined) amounts.set(stockAt, counted);
    else if (stockAt) add(stockAt, change);
  }
  return new Map([...amounts].filter(([, amount]) => amount !== 0));
}

export function storedAmounts(tool, nameOf): Map<string, number> {
  return new Map(
    amountsOf(tool).map(({ holder, amount }) => [
      holder.id ? nameOf(holder.id) : NOBODYS_NAME,
      amount,
    ]),
  );
}
