import { mergeAmounts } from "@/domain/stock/amount-changes";
import { type Condition, laterOf } from "@/domain/tools/condition";
import {
  holderOf,
  isWith,
  lastHandOverOf,
  type Tool,
  withCondition,
  withLoan,
} from "@/domain/tools/tool";

import { type Holder, holderKey, type HolderType, toHolder } from "./holder";

type Searches = NonNullable<Condition["notFound"]>;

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
  const notFound = mergeSearches(tool.condition.notFound ?? {}, merged, survivor);
  const moved = withCondition({ ...tool, holderType, holderId, atId }, { notFound });

  const loan = lastHandOverOf(tool)?.loan;
  return loan ? withLoan(moved, { ...loan, to: surviving(loan.to) }) : moved;
}

// The last count goes with the ask, or else an ask that it answered would be owed again.
const INHERITED_FIELDS: Record<HolderType, string[]> = {
  member: ["phone", "countAsk", "lastCount"],
  person: ["phone", "firm", "countAsk", "lastCount"],
  project: ["address", "countAsk", "lastCount"],
  none: [],
};

type Fields = Record<string, unknown>;

/** What the survivor takes over from the merged holder, where it has none of its own. */
export function inheritedFields(survivor: Holder, own: Fields = {}, merged: Fields = {}): Fields {
  const fields = INHERITED_FIELDS[survivor.type].filter((field) => !own[field] && merged[field]);
  return Object.fromEntries(fields.map((field) => [field, merged[field]]));
}
