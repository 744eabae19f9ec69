import { type Directory, holderName, isSameHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { holderOf, type Tool } from "@/domain/tools/tool";

import type { Activity } from "./activity";
import { splitByTool } from "./loads";

/** Each tool's topmost transfer, which a reader takes for where the tool is now. */
export function topTransferIdsOf(rows: readonly Activity[]): ReadonlySet<string> {
  const topByTool = new Map<string | null, string>();
  for (const row of rows.flatMap(splitByTool)) {
    const isMove = row.kind === "transfer" || row.kind === "correction";
    if (isMove && !topByTool.has(row.toolId)) topByTool.set(row.toolId, row.id);
  }
  return new Set(topByTool.values());
}

/** The feed is in order of arrival, so a transfer made offline can stand above a later one. */
export function overtakenNoteOf(row: Activity, tool: Tool, directory: Directory): string | null {
  if (tool.stock) return null;
  const holder = holderOf(tool);
  const hasMovedOn = tool.lastTransfer !== null && tool.lastTransfer.orderedAt > row.happenedAt;
  if (row.kind !== "transfer" || !hasMovedOn || isSameHolder(row.to, holder)) return null;
  if (tool.lastTransfer?.correction)
    return t("Its holder has since been corrected to {{to}}", {
      to: holderName(holder, directory),
    });
  if (holder.type === "none") return t("A later transfer returned it");
  return t("A later transfer moved it to {{to}}", { to: holderName(holder, directory) });
}

export function overtakenLoadNoteOf(overtakenCount: number): string | null {
  if (overtakenCount === 0) return null;
  return t("{{count}} of them have moved since", {
    count: overtakenCount,
    defaultValue_one: "{{count}} of them has moved since",
  });
}
