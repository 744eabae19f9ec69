import { needsApproval } from "@/domain/company/permissions";
import {
  type Directory,
  type Holder,
  isGone,
  isPerson,
  isSameHolder,
} from "@/domain/holders/holder";
import type { CompanyView } from "@/domain/mirror/company-view";
import { ownerOfPhoto } from "@/domain/photos/photo-keys";
import { moveAmount } from "@/domain/stock/amount-changes";
import { amountAt } from "@/domain/stock/amounts";
import type { StandingFacts } from "@/domain/tools/standing";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { handOverWarnings } from "@/domain/tools/warnings";

import { historyOf } from "./history";
import {
  applyTransfer,
  destinationOf,
  hasMovedSince,
  originOf,
  type Transfer,
} from "./kinds/transfer";

/**
 * What has become of a requested tool. Confirming an "overtaken" request only adds to history.
 * If an earlier transfer has put the tool "elsewhere", confirming takes it away from there.
 */
type RequestStanding = "asAsked" | "elsewhere" | "overtaken" | "retired";

/** Why an admin should look twice before confirming a request. */
export type RequestWarning =
  | Exclude<RequestStanding, "asAsked">
  | "tooFew"
  | "endsRepair"
  | "staysInRepair"
  | "personGone"
  | "projectGone"
  | "requesterGone";

/** A tool does not store who last moved it, but that transfer's photo is under its author's id. */
function followsOwnTransfer(request: Transfer, tool: Tool): boolean {
  const last = tool.lastTransfer;
  if (!last?.photoKey || last.id === request.id || hasMovedSince(tool, request)) return false;
  return ownerOfPhoto(last.photoKey).userId === request.byMemberId;
}

export function standingOf(request: Transfer, tool: Tool): RequestStanding {
  if (tool.status === "retired") return "retired";
  // Transfers of a counted item add up, so none overtakes another.
  if (tool.stock) return "asAsked";
  if (hasMovedSince(tool, request)) return "overtaken";
  // The mirror can show a confirmation on the tool a moment before it shows it on the request.
  const isConfirmed = tool.lastTransfer?.id === request.id;
  if (isConfirmed || followsOwnTransfer(request, tool)) return "asAsked";
  if (isSameHolder(holderOf(tool), originOf(request))) return "asAsked";
  return isSameHolder(holderOf(tool), destinationOf(request)) ? "overtaken" : "elsewhere";
}

function takesTooMany(request: Transfer, tool: Tool): boolean {
  return amountAt(moveAmount(tool, request), originOf(request)) < 0;
}

export function warningsOf(request: Transfer, tool: Tool, directory: Directory): RequestWarning[] {
  const standing = standingOf(request, tool);
  const to = destinationOf(request);
  const warnings: RequestWarning[] = standing === "asAsked" ? [] : [standing];
  if (takesTooMany(request, tool)) warnings.push("tooFew");
  if (tool.status === "in_service") {
    const staysInRepair = applyTransfer(tool, request).status === "in_service";
    warnings.push(staysInRepair ? "staysInRepair" : "endsRepair");
  }
  if (isGone(to, directory)) warnings.push(isPerson(to) ? "personGone" : "projectGone");
  const requester: Holder = { type: "member", id: request.byMemberId };
  if (isGone(requester, directory) && !isSameHolder(requester, to)) warnings.push("requesterGone");
  return warnings;
}

/** Where the viewer has asked for the tool to be, or else where it is. A request moves nothing by itself. */
export function holderAfterOwnRequests(
  tool: Tool,
  { me, company, requests, queuedEntries }: CompanyView,
): Holder {
  if (!needsApproval(me, company)) return holderOf(tool);
  const latest = historyOf({ toolId: tool.id, kind: "transfer" }, requests, queuedEntries).find(
    ({ byMemberId, state }) => byMemberId === me.id && (state === "pending" || state === "queued"),
  );
  return latest && !hasMovedSince(tool, latest) ? destinationOf(latest) : holderOf(tool);
}

export interface RequestStep {
  from: Holder;
  /** Counts from 1. */
  position: number;
  count: number;
}

/**
 * One person's open requests for one tool are steps, and each starts where the one before ends.
 * A request does not move the tool, so on record they all start at the same holder.
 */
export function stepOf(request: Transfer, tool: Tool, open: readonly Transfer[]): RequestStep {
  if (tool.stock) return { from: originOf(request), position: 1, count: 1 };
  const steps = open
    .filter(({ toolId, byMemberId }) => toolId === tool.id && byMemberId === request.byMemberId)
    .filter((step) => !hasMovedSince(tool, step));
  const index = steps.findIndex(({ id }) => id === request.id);
  if (index === -1) return { from: originOf(request), position: 1, count: 1 };

  const start = followsOwnTransfer(request, tool) ? holderOf(tool) : originOf(request);
  const before = steps[index - 1];
  return { from: before ? destinationOf(before) : start, position: index + 1, count: steps.length };
}

interface ApprovalFacts {
  toolById: (id: string) => Tool | undefined;
  directory: StandingFacts;
  /** Nobody should confirm a request whose photo they could not see. */
  hasPhoto: (request: Transfer) => boolean;
}

/** The requests that need no second look, oldest first. A step waits if the one before it does. */
export function routineRequests(
  open: readonly Transfer[],
  { toolById, directory, hasPhoto }: ApprovalFacts,
): Transfer[] {
  const lastRequesters = new Map(open.map(({ toolId, byMemberId }) => [toolId, byMemberId]));
  const contested = open.filter(
    ({ toolId, byMemberId }) =>
      lastRequesters.get(toolId) !== byMemberId && !toolById(toolId)?.stock,
  );
  const heldToolIds = new Set(contested.map(({ toolId }) => toolId));

  const routine: Transfer[] = [];
  /** Each counted item as it will be once the routine requests so far are confirmed. */
  const afterRoutine = new Map<string, Tool>();
  for (const request of open) {
    const tool = afterRoutine.get(request.toolId) ?? toolById(request.toolId);
    const isSound =
      tool &&
      hasPhoto(request) &&
      warningsOf(request, tool, directory).length === 0 &&
      handOverWarnings([tool], directory).length === 0;
    if (isSound && !heldToolIds.has(request.toolId)) routine.push(request);
    else heldToolIds.add(request.toolId);
    if (tool?.stock) afterRoutine.set(tool.id, moveAmount(tool, request));
  }
  return routine;
}
