import { hasMovedSince } from "./custody";
import type { Transfer } from "./records";
import type { Tool } from "./tool";

/** Requests that need no second look: the tool is in use, has not moved, and has no rival request. */
export function routineRequests(
  requests: readonly Transfer[],
  toolById: (id: string) => Tool | undefined,
): Transfer[] {
  const counts = new Map<string, number>();
  for (const { toolId } of requests) counts.set(toolId, (counts.get(toolId) ?? 0) + 1);

  return requests.filter((request) => {
    const tool = toolById(request.toolId);
    if (!tool || tool.status === "retired") return false;
    return !hasMovedSince(tool, request) && counts.get(tool.id) === 1;
  });
}
