import { z } from "zod";

import { formatDayInSentence } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { lastStockEventAt } from "@/domain/stock/stock";
import { lastHandOverOf, type Tool } from "@/domain/tools/tool";

/** Null if nobody has recorded seeing it since it was added. The first release kept only its hand-overs. */
export function lastSeenAt(tool: Tool): number | null {
  const sightings = [
    tool.condition.seen?.at,
    lastHandOverOf(tool)?.at,
    lastStockEventAt(tool.stock),
  ];
  return Math.max(...sightings.map((at) => at ?? 0)) || null;
}

/** False if the tool's page would only repeat the day since which its holder has had it. */
export function wasSeenApartFromItsMove(tool: Tool): boolean {
  const seenAt = lastSeenAt(tool);
  return seenAt !== null && seenAt !== tool.lastTransfer?.orderedAt;
}

/** The numbers of days that Inventory's filter offers. */
export const notSeenSpanSchema = z.enum(["30", "90"]);
export type NotSeenSpan = z.infer<typeof notSeenSpanSchema>;

/** Until a tool is first seen, the days are counted from when it was added. */
export function wasSeenSince(tool: Tool, time: number): boolean {
  return (lastSeenAt(tool) ?? tool.createdAt) >= time;
}

/** An imported tool was never seen, only listed. With `nameOf`, it says who saw it where that is known. */
export function describeLastSeen(
  tool: Tool,
  now: number,
  nameOf?: (memberId: string) => string,
): string {
  const at = lastSeenAt(tool);
  const day = formatDayInSentence(at ?? tool.createdAt, now);
  if (at === null) return t("Added {{day}}", { day });
  const { seen } = tool.condition;
  return nameOf && seen?.at === at
    ? t("Last seen {{day}} by {{name}}", { day, name: nameOf(seen.byMemberId) })
    : t("Last seen {{day}}", { day });
}
