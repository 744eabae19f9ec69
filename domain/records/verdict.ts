import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { needsApproval } from "@/domain/company/permissions";
import { addToStock } from "@/domain/stock/stock";
import type { Tool } from "@/domain/tools/tool";

import { applyServiceEntry, applyTransfer } from "./custody";
import type { OfKind, OrderedRecord } from "./records";

export const RETIRED_REASON = "The office has retired this tool.";

interface Refusal {
  state: "refused";
  refusalCode: "tool-retired" | "conflict";
  reason: string;
}

export type Verdict = { state: "applied"; tool: Tool } | { state: "pending" } | Refusal;

export function refusal(refusalCode: Refusal["refusalCode"], reason: string): Refusal {
  return { state: "refused", refusalCode, reason };
}

function applyStockChange(tool: Tool, change: OfKind<OrderedRecord, "stock">): Tool {
  const stock = tool.stock && addToStock(tool.stock, change);
  return stock === tool.stock ? tool : { ...tool, stock };
}

/** The tool after the record. It is the same object when the record changes nothing. */
export function applyRecord(tool: Tool, record: OrderedRecord): Tool {
  switch (record.kind) {
    case "transfer":
      return applyTransfer(tool, record);
    case "service":
      return applyServiceEntry(tool, record);
    case "stock":
      return applyStockChange(tool, record);
    case "note":
      return tool;
  }
}

/** What becomes of a record. The server decides by this, and a phone uses it to show its queue. */
export function judgeRecord(
  record: OrderedRecord,
  { tool, author, company }: { tool: Tool; author: Member; company: Company },
): Verdict {
  if (record.kind !== "note" && tool.status === "retired") {
    return refusal("tool-retired", RETIRED_REASON);
  }
  if (record.kind === "stock" && tool.stock === null) {
    return refusal("conflict", "This item is no longer counted as a consumable.");
  }
  if (record.kind === "transfer" && needsApproval(author, company)) return { state: "pending" };
  return { state: "applied", tool: applyRecord(tool, record) };
}
