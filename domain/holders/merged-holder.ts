import { mergeAmounts } from "@/domain/stock/amount-changes";
import { type Condition, laterOf } from "@/domain/tools/condition";
import { holderOf, isWith, lastHandOverOf, type Tool, withLoan } from "@/domain/tools/tool";

import { type Holder, holderKey, toHolder } from "./holder";

type Searches = Condition["notFound"];

function mergeSearches(searches: Searches, merged: Holder, survivor: Holder): Searches {
  const { [holderKey(merged)]: search, ...others } = searches;
  const key = holderKey(survivor);
  return search ? { ...others, [key]: laterOf(others[key], search) } : searches;
}

/**
 * The tool once `merged` has turned out, at time `at`, to be `survivor`, or the same object if it is not
 * on that holder's list. A merge is no hand-over, so the tool stays as missing or as lent as it was.
 */
export function withMergedHolder(tool: Tool, merged: Holder, survivor: Holder, at: number): Tool {
  if (tool.stock) return mergeAmounts(tool, merged, survivor, at);
  if (!isWith(tool, merged)) return tool;

  const surviving = (holder: Holder): Holder => (holder.id === merged.id ? survivor : holder);
  const { type: holderType, id: holderId } = surviving(holderOf(tool));
  const atId = surviving(toHolder("project", tool.atId)).id;
  const notFound = mergeSearches(tool.condition.notFound, merged, survivor);
  const moved = { ...tool, holderType, holderId, atId, condition: { ...tool.condition, notFound } };

  const loan = lastHandOverOf(tool)?.loan;
  return loan ? withLoan(moved, { ...loan, to: surviving(loan.to) }) : moved;
}
