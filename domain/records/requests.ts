import { isSameHolder } from "@/domain/holders/holder";
import { holderOf, type Tool } from "@/domain/tools/tool";

import { destinationOf, hasMovedSince, originOf, type Transfer } from "./kinds/transfer";

/**
 * What has become of a requested tool. Confirming an "overtaken" request only adds to history.
 * If an earlier transfer has put the tool "elsewhere", confirming takes it away from there.
 */
export type RequestStanding = "asAsked" | "elsewhere" | "overtaken" | "retired";

export function standingOf(request: Transfer, tool: Tool): RequestStanding {
  if (tool.status === "retired") return "retired";
  if (hasMovedSince(tool, request)) return "overtaken";
  // The tool's news of a confirmation can come a moment before the request's.
  const isConfirmed = tool.lastTransfer?.id === request.id;
  if (isConfirmed || isSameHolder(holderOf(tool), originOf(request))) return "asAsked";
  return isSameHolder(holderOf(tool), destinationOf(request)) ? "overtaken" : "elsewhere";
}

/** Requests that need no second look: the tool is in use, has not moved, and has no rival request. */
export function routineRequests(
  requests: readonly Transfer[],
  toolById: (id: string) => Tool | undefined,
): Transfer[] {
  const counts = new Map<string, number>();
  for (const { toolId } of requests) counts.set(toolId, (counts.get(toolId) ?? 0) + 1);

  return requests.filter((request) => {
    const tool = toolById(request.toolId);
    return tool && standingOf(request, tool) === "asAsked" && counts.get(tool.id) === 1;
  });
}
