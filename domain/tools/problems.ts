import type { Company } from "@/domain/company/company";
import { holderKey } from "@/domain/holders/holder";

import { laterOf, type Report } from "./condition";
import { holdersOf, type Tool } from "./tool";

// A counted item has no one holder, so it can't be missing, disputed or waiting for a receipt,
// even if it was while it was still a single tool.

/** The report or failed inspection that no repair has fixed since. A transfer never ends it. */
export function brokenReportOf({ condition }: Tool): Report | null {
  const { reportedBroken, failed, fixedAt } = condition;
  const latest = failed ? laterOf(reportedBroken, failed) : reportedBroken;
  return latest && latest.at > (fixedAt ?? 0) ? latest : null;
}

/** The search that did not find the tool where it is on record, if nobody has seen it since. */
export function missingReportOf(tool: Tool): Report | null {
  const { notFound } = tool.condition;
  if (tool.stock || !notFound) return null;
  return (
    holdersOf(tool)
      .map((holder) => notFound[holderKey(holder)])
      .find(Boolean) ?? null
  );
}

/** A tool that was retired as lost is no longer looked for. */
export function isMissing(tool: Tool): boolean {
  return tool.status !== "retired" && missingReportOf(tool) !== null;
}

/** The holder's word that the last transfer never reached them. */
export function disputeOf({ condition, holderId, lastTransfer, stock }: Tool): Report | null {
  if (stock) return null;
  const answer = condition.answers?.[holderId ?? ""];
  return answer && answer.deniedTransferId === lastTransfer?.id ? answer : null;
}

/** Someone else handed it to its holder, who has not answered. */
export function awaitsReceipt(
  tool: Tool,
  { receiptsEnabled, receiptsSince = 0 }: Pick<Company, "receiptsEnabled" | "receiptsSince">,
): boolean {
  if (!receiptsEnabled || !tool.lastTransfer?.asksReceipt || tool.status === "retired")
    return false;
  if (tool.stock || tool.lastTransfer.orderedAt < receiptsSince) return false;
  const hasSeenIt = tool.condition.answers?.[tool.holderId ?? ""]?.deniedTransferId === null;
  return !hasSeenIt && !disputeOf(tool);
}
