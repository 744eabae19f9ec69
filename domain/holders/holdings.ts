import { t } from "@/domain/language/words";
import { holdersOf, type Tool, toolCountText } from "@/domain/tools/tool";

import type { HolderKind } from "./holder";

/** The tools of each holder of one kind, by its id. Retired tools count for nobody. */
export function holdingsOf(
  tools: readonly Tool[],
  holderType: HolderKind,
): ReadonlyMap<string, readonly Tool[]> {
  const holdings = new Map<string, Tool[]>();
  for (const tool of tools) {
    if (tool.status === "retired") continue;
    for (const { type, id } of holdersOf(tool)) {
      if (type !== holderType) continue;
      const held = holdings.get(id) ?? [];
      held.push(tool);
      holdings.set(id, held);
    }
  }
  return holdings;
}

/** Of a place's tools, those that it holds itself. What a person has there stays theirs when it closes. */
export function withoutPeoplesTools(tools: readonly Tool[]): Tool[] {
  return tools.filter(({ atId }) => !atId);
}

export function countHeldBy(
  holders: readonly { id: string }[],
  holdings: ReadonlyMap<string, readonly Tool[]>,
): number {
  return holders.reduce((sum, { id }) => sum + (holdings.get(id)?.length ?? 0), 0);
}

export function describeHolding(tools: readonly Tool[]): string {
  return tools.length === 0 ? t("No tools") : toolCountText(tools.length);
}
