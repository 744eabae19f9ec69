import type { Company } from "@/domain/company/company";
import { type DueFacts, isOverdue } from "@/domain/due/due";
import { type Directory, isStorage } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { CompanyView, SyncState } from "@/domain/mirror/company-view";
import { amountsOf } from "@/domain/stock/amounts";
import { isLowStock, needsRecount } from "@/domain/stock/stock";

import { awaitsReceipt, brokenReportOf, disputeOf, missingReportOf } from "./problems";
import { holderOf, holdersOf, needsHolder, STATUS_LABELS, type Tool } from "./tool";

/** Every fact that a tool can stand under, worst first. */
export const STANDINGS = [
  "retired",
  "missing",
  "disputed",
  "in_service",
  "broken",
  "overdue",
  "needsHolder",
  "needsRecount",
  "lowStock",
  "notReceived",
  "assigned",
  "available",
] as const;
export type Standing = (typeof STANDINGS)[number];

/** All that a standing depends on beside the tool itself. */
export type StandingFacts = Directory & DueFacts & { company: Company };

/** A tool at a yard is there for anyone to take, although its stored status is "assigned". */
function isFreeToTake(tool: Tool, directory: Directory): boolean {
  if (!tool.stock) return isStorage(holderOf(tool), directory);
  return amountsOf(tool).some(({ holder, amount }) => amount > 0 && isStorage(holder, directory));
}

/** A counted item can be both: some out on jobs, and some free to take. */
function isOut(tool: Tool, directory: Directory): boolean {
  if (!tool.stock) return !isFreeToTake(tool, directory);
  return holdersOf(tool).some((holder) => !isStorage(holder, directory));
}

function isUsable(tool: Tool): boolean {
  return tool.status !== "in_service" && !brokenReportOf(tool) && !missingReportOf(tool);
}

const TESTS: Record<Exclude<Standing, "retired">, (tool: Tool, facts: StandingFacts) => boolean> = {
  missing: (tool) => missingReportOf(tool) !== null,
  disputed: (tool) => disputeOf(tool) !== null,
  in_service: (tool) => tool.status === "in_service",
  broken: (tool) => brokenReportOf(tool) !== null,
  overdue: isOverdue,
  needsHolder,
  needsRecount: (tool) => needsRecount(tool.stock),
  lowStock: (tool) => isLowStock(tool.stock),
  notReceived: (tool, { company }) => awaitsReceipt(tool, company),
  assigned: (tool, facts) => tool.status !== "in_service" && isOut(tool, facts),
  available: (tool, facts) => isFreeToTake(tool, facts) && isUsable(tool),
};

/** A filter matches any of a tool's standings. A retired tool has no other. */
export function hasStanding(tool: Tool, standing: Standing, facts: StandingFacts): boolean {
  if (standing === "retired") return tool.status === "retired";
  return tool.status !== "retired" && TESTS[standing](tool, facts);
}

export function worstStandingOf(
  tool: Tool,
  facts: StandingFacts,
  among: readonly Standing[] = STANDINGS,
): Standing {
  return among.find((standing) => hasStanding(tool, standing, facts)) ?? "available";
}

/** The standings that at least one of the tools has, worst first. */
export function standingsAmong(tools: readonly Tool[], facts: StandingFacts): Standing[] {
  return STANDINGS.filter((standing) => tools.some((tool) => hasStanding(tool, standing, facts)));
}

export type ShownStatus = Standing | SyncState;

export const SHOWN_STATUS_LABELS: Record<ShownStatus, () => string> = {
  ...STATUS_LABELS,
  missing: () => t("Missing"),
  disputed: () => t("Disputed"),
  broken: () => t("Broken"),
  overdue: () => t("Overdue"),
  needsHolder: () => t("Needs a holder"),
  needsRecount: () => t("Needs a recount"),
  lowStock: () => t("Low stock"),
  notReceived: () => t("Not yet received"),
  pendingSync: () => t("Pending sync"),
  awaitingApproval: () => t("Awaiting approval"),
  refused: () => t("Needs you"),
};

/** These matter more to whoever picks the tool up than whether its last change has been sent. */
const SHOWN_BEFORE_SYNC_STATE: Standing[] = ["retired", "missing", "disputed", "broken"];

/** The one thing most worth knowing about a tool right now. */
export function shownStatusOf(
  tool: Tool,
  view: StandingFacts & Pick<CompanyView, "syncStates">,
): ShownStatus {
  const worst = worstStandingOf(tool, view);
  return SHOWN_BEFORE_SYNC_STATE.includes(worst) ? worst : (view.syncStates.get(tool.id) ?? worst);
}
