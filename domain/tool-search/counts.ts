import type { Directory, Holder } from "@/domain/holders/holder";
import { isLowStock } from "@/domain/stock/stock";
import { coverKeyOf, isWith, needsHolder, type Tool } from "@/domain/tools/tool";

/** Each is the length of the list that its filter gives. Retired tools count in none. */
export interface ToolCounts {
  all: number;
  withMe: number;
  inService: number;
  lowStock: number;
  needsHolder: number;
  noPhoto: number;
}

export function countTools(
  tools: readonly Tool[],
  directory: Directory,
  viewerId: string,
): ToolCounts {
  const me: Holder = { type: "member", id: viewerId };
  const counts = { all: 0, withMe: 0, inService: 0, lowStock: 0, needsHolder: 0, noPhoto: 0 };
  for (const tool of tools) {
    if (tool.status === "retired") continue;
    counts.all++;
    if (isWith(tool, me)) counts.withMe++;
    if (tool.status === "in_service") counts.inService++;
    if (isLowStock(tool.stock)) counts.lowStock++;
    if (needsHolder(tool, directory)) counts.needsHolder++;
    if (coverKeyOf(tool) === null) counts.noPhoto++;
  }
  return counts;
}
