import type { Directory } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { CompanyView, SyncState } from "@/domain/mirror/company-view";
import { isLowStock, needsRecount } from "@/domain/stock/stock";

import { needsHolder, STATUS_LABELS, type Tool, type ToolStatus } from "./tool";

export type ShownStatus = ToolStatus | SyncState | "needsHolder" | "needsRecount" | "lowStock";

export const SHOWN_STATUS_LABELS: Record<ShownStatus, () => string> = {
  ...STATUS_LABELS,
  pendingSync: () => t("Pending sync"),
  awaitingApproval: () => t("Awaiting approval"),
  refused: () => t("Needs you"),
  needsHolder: () => t("Needs a holder"),
  needsRecount: () => t("Needs a recount"),
  lowStock: () => t("Low stock"),
};

/** The one thing most worth knowing about a tool right now. */
export function shownStatusOf(
  tool: Tool,
  view: Directory & Pick<CompanyView, "syncStates">,
): ShownStatus {
  const syncState = view.syncStates.get(tool.id);
  if (tool.status === "retired") return "retired";
  if (syncState) return syncState;
  if (needsHolder(tool, view)) return "needsHolder";
  if (needsRecount(tool.stock)) return "needsRecount";
  return isLowStock(tool.stock) ? "lowStock" : tool.status;
}
