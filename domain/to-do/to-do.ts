import { vendorReturnOf } from "@/domain/due/due";
import type { Tool } from "@/domain/tools/tool";

import { type AskedCountRow, askedCountRules } from "./kinds/counts";
import {
  type LoanDueRow,
  loanDueRules,
  type RentalDueRow,
  rentalDueRules,
  type ServiceDueRow,
  serviceDueRules,
  type VendorReturnRow,
  vendorReturnRules,
} from "./kinds/due";
import {
  type LowStockRow,
  lowStockRules,
  type NeedsHolderRow,
  needsHolderRules,
} from "./kinds/inventory";
import { brokenRules, disputedRules, missingRules, type ProblemRow } from "./kinds/problems";
import {
  type ReceiptRow,
  receiptRules,
  type UnconfirmedRow,
  unconfirmedRules,
} from "./kinds/receipts";
import { type RefusedWorkRow, refusedWorkRules } from "./kinds/refused-work";
import {
  type AnswerRow,
  answerRules,
  type OpenRequestsRow,
  openRequestsRules,
} from "./kinds/requests";
import type { RowRules, RowWords, ToDoContext, ToDoFacts } from "./kinds/row-kind";
import { type SectionName, SECTIONS } from "./sections";

/** Every kind of row. The compiler asks for a new one's rules below, and for its view. */
export interface RowsByKind {
  refusedWork: RefusedWorkRow;
  receipt: ReceiptRow;
  answer: AnswerRow;
  disputed: ProblemRow<"disputed">;
  missing: ProblemRow<"missing">;
  broken: ProblemRow<"broken">;
  openRequests: OpenRequestsRow;
  needsHolder: NeedsHolderRow;
  lowStock: LowStockRow;
  unconfirmed: UnconfirmedRow;
  vendorReturn: VendorReturnRow;
  rentalDue: RentalDueRow;
  loanDue: LoanDueRow;
  serviceDue: ServiceDueRow;
  askedCount: AskedCountRow;
}
export type RowKind = keyof RowsByKind;
export type ToDoRow<Kind extends RowKind = RowKind> = RowsByKind[Kind] & { kind: Kind };

/** Within a section, rows come in this order. */
const ROW_RULES: { [Kind in RowKind]: RowRules<RowsByKind[Kind]> } = {
  refusedWork: refusedWorkRules,
  receipt: receiptRules,
  answer: answerRules,
  disputed: disputedRules,
  missing: missingRules,
  broken: brokenRules,
  openRequests: openRequestsRules,
  needsHolder: needsHolderRules,
  lowStock: lowStockRules,
  unconfirmed: unconfirmedRules,
  vendorReturn: vendorReturnRules,
  rentalDue: rentalDueRules,
  loanDue: loanDueRules,
  serviceDue: serviceDueRules,
  askedCount: askedCountRules,
};

export const ROW_KINDS = Object.keys(ROW_RULES).filter(
  (kind): kind is RowKind => kind in ROW_RULES,
);

export interface ToDoSection {
  name: SectionName;
  rows: ToDoRow[];
}

/** Gives the tools that belong in each kind of row. */
export type ToolSorter = (tools: readonly Tool[]) => Map<RowKind, Tool[]>;

export function kindsConcerning(tool: Tool, context: ToDoContext): RowKind[] {
  if (tool.status === "retired") return [];
  // Nobody can fix, find or confirm a tool that has gone back to its vendor.
  const kinds: RowKind[] = vendorReturnOf(tool) ? ["vendorReturn"] : ROW_KINDS;
  return kinds.filter((kind) => ROW_RULES[kind].concerns(tool, context));
}

/** Remembers its answers, so that a change to one tool does not test all the others again. */
export function cachedToolSorter(context: ToDoContext): ToolSorter {
  const known = new WeakMap<Tool, RowKind[]>();
  // Most tools are where they were in the last list, and a phone checks that far faster than the map.
  const lastList: { tool: Tool; kinds: RowKind[] }[] = [];

  function sortOne(tool: Tool): { tool: Tool; kinds: RowKind[] } {
    const kinds = known.get(tool) ?? kindsConcerning(tool, context);
    known.set(tool, kinds);
    return { tool, kinds };
  }

  return (tools) => {
    const toolsByKind = new Map<RowKind, Tool[]>(ROW_KINDS.map((kind) => [kind, []]));
    for (let position = 0; position < tools.length; position++) {
      const tool = tools[position];
      let sorted = lastList[position];
      if (tool && sorted?.tool !== tool) sorted = lastList[position] = sortOne(tool);
      if (!sorted || sorted.kinds.length === 0) continue;
      for (const kind of sorted.kinds) toolsByKind.get(kind)?.push(sorted.tool);
    }
    return toolsByKind;
  };
}

/** A member's To do, as codes and values: the sections that have rows, most pressing first. */
export function toDoOf(
  facts: ToDoFacts,
  sortTools: ToolSorter = cachedToolSorter(facts),
): ToDoSection[] {
  const toolsByKind = sortTools(facts.tools);
  const rows = ROW_KINDS.flatMap((kind): ToDoRow[] =>
    ROW_RULES[kind].rowsOf(toolsByKind.get(kind) ?? [], facts),
  );
  return SECTIONS.map((name) => ({
    name,
    rows: rows.filter(({ section }) => section === name),
  })).filter((section) => section.rows.length > 0);
}

/** A row in the reader's language. */
export function describeRow<Kind extends RowKind>(
  row: ToDoRow<Kind>,
  context: ToDoContext,
): RowWords {
  const kind: Kind = row.kind;
  return ROW_RULES[kind].describe(row, context);
}

/** How many things in these sections need doing now. What is only coming up does not. */
export function countToDo(sections: readonly ToDoSection[]): number {
  return sections
    .filter(({ name }) => name !== "comingUp")
    .flatMap(({ rows }) => rows)
    .reduce((sum, { count }) => sum + count, 0);
}
