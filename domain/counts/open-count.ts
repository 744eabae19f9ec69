import { z } from "zod";

import { vendorReturnOf } from "@/domain/due/due";
import type { Directory } from "@/domain/holders/holder";
import { survivingId } from "@/domain/named";
import { readingSchema } from "@/domain/queue/clock-error";
import { scannedCodeSchema } from "@/domain/scanning/scanned-code";
import { isWith, type Tool } from "@/domain/tools/tool";

import { type CountedHolder, countedHolderSchema } from "./saved-count";

// An open count has been started on this device, and neither saved nor dropped.

const tickTimeSchema = readingSchema.extend({
  /** Numbers the ticks of a count, which are in this order whatever the clock does. */
  order: z.number(),
  /** What to add to `time`. Null until the clock is next measured. */
  errorMs: z.number().nullable(),
});
export type TickTime = z.infer<typeof tickTimeSchema>;

/** A tool was seen. It keeps what the phone then knew of the tool, because Save may come days later. */
export const tickSchema = z.object({
  toolId: z.string(),
  when: tickTimeSchema,
  /** For a counted item. It names its holder, which may be merged into another before the Save. */
  amount: z
    .object({ holder: countedHolderSchema, counted: z.number(), expected: z.number() })
    .nullable(),
  /** The time of the tool's last event in the mirror. */
  followsAt: z.number().nullable(),
  /** This phone's own queued work on the tool. */
  followsItemIds: z.array(z.string()),
  lastTransferId: z.string().nullable(),
});
export type Tick = z.infer<typeof tickSchema>;

/** A code that led to no one tool. */
const unknownCodeSchema = z.object({ code: scannedCodeSchema, when: tickTimeSchema });

/** All of an open count but its ticks. */
export const countHeadSchema = z.object({
  id: z.string(),
  holder: countedHolderSchema,
  started: tickTimeSchema,
  unknownCodes: z.array(unknownCodeSchema),
});

export interface OpenCount extends z.infer<typeof countHeadSchema> {
  /** By tool id. */
  ticks: ReadonlyMap<string, Tick>;
}

/** A count follows its holder through a merge. */
export function findCount(
  counts: readonly OpenCount[],
  holder: CountedHolder,
  known: Pick<Directory, "sameAs">,
): OpenCount | undefined {
  return counts.find((count) => survivingId(count.holder.id, known) === holder.id);
}

export function timesIn({ started, unknownCodes, ticks }: OpenCount): TickTime[] {
  const later = [...unknownCodes, ...ticks.values()].map(({ when }) => when);
  return [started, ...later].sort((a, b) => a.order - b.order);
}

/** Nobody looks for a rental that has gone back to its vendor, though the office has yet to retire it. */
export function expectedAt(holder: CountedHolder, tools: readonly Tool[]): Tool[] {
  return tools.filter(
    (tool) => tool.status !== "retired" && isWith(tool, holder) && !vendorReturnOf(tool),
  );
}

/** A transfer that the phone hears of after a tick may still have been made before it. */
function hasMovedSinceTick({ lastTransfer }: Tool, { lastTransferId, when }: Tick): boolean {
  if (!lastTransfer || lastTransfer.id === lastTransferId) return false;
  return when.errorMs === null || lastTransfer.orderedAt > when.time + when.errorMs;
}

export interface Tally {
  notSeen: Tool[];
  seen: Tool[];
  /** Seen, but listed somewhere else. Never a counted item, or a tool that has moved on since. */
  extra: Tool[];
}

export function tallyOf(
  holder: CountedHolder,
  expected: readonly Tool[],
  ticks: OpenCount["ticks"],
  toolById: (id: string) => Tool | undefined,
): Tally {
  const notSeen = expected.filter(({ id }) => !ticks.has(id));
  const tally: Tally = { notSeen, seen: [], extra: [] };
  for (const tick of ticks.values()) {
    const tool = toolById(tick.toolId);
    if (!tool || tool.status === "retired") continue;
    const isExtra = !tool.stock && !isWith(tool, holder) && !hasMovedSinceTick(tool, tick);
    (isExtra ? tally.extra : tally.seen).push(tool);
  }
  return tally;
}
