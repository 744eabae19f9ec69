import { AppError, parseInput } from "@/domain/app-error";
import { holderName } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_COUNT, MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import type { CompanyView } from "@/domain/mirror/company-view";
import { lastKnownEventAt, recordItemAt, withGroupPhotosMarked } from "@/domain/queue/new-items";
import {
  type QueueItem,
  type RecordItem,
  type SaveMoment,
  toolIdOf,
  WAITING,
} from "@/domain/queue/queue-item";
import type { CheckResult } from "@/domain/records/kinds/check";
import { NO_COORDINATES } from "@/domain/records/location";
import { type RecordEntry, recordEntrySchema } from "@/domain/records/records";
import { stockChangeFor } from "@/domain/stock/stock-form";
import type { Tool } from "@/domain/tools/tool";

import { lastAskedAt } from "./count-ask";
import {
  expectedAt,
  type OpenCount,
  type Tally,
  tallyOf,
  type Tick,
  type TickTime,
} from "./open-count";
import { countingOf } from "./saved-count";

// Turns a finished count into queue items.

/** What the user chose to do about a count's differences. */
export interface Mends {
  missingIds: string[];
  moveIds: string[];
  /** For the move. */
  photoKeys: string[];
}

export const NO_MENDS: Mends = { missingIds: [], moveIds: [], photoKeys: [] };

export function tickOf(
  tool: Tool,
  when: TickTime,
  view: CompanyView,
  queue: readonly QueueItem[],
): Tick {
  return {
    toolId: tool.id,
    when,
    amount: null,
    followsAt: lastKnownEventAt(view, tool.id),
    followsItemIds: queue.filter((item) => toolIdOf(item) === tool.id).map(({ id }) => id),
    lastTransferId: tool.lastTransfer?.id ?? null,
  };
}

interface Line {
  entry: RecordEntry;
  tick: Tick;
  batchId: string;
}

function checkLine({ id, holder }: OpenCount, tick: Tick, result: CheckResult): Line {
  const { toolId } = tick;
  const noEvidence = { photoKeys: [], comment: null, ...NO_COORDINATES };
  const ids = { id: `${id}-${toolId}`, toolId, countId: id };
  return {
    tick,
    batchId: `${id}-check`,
    entry: { kind: "check", ...ids, result, where: holder, ...noEvidence },
  };
}

function seenLine(count: OpenCount, tick: Tick): Line {
  const { toolId, amount } = tick;
  if (!amount) return checkLine(count, tick, "here");
  const ids = { id: `${count.id}-${toolId}`, toolId, countId: count.id };
  const recount = stockChangeFor("recounted", amount.counted, {
    holder: amount.holder,
    amount: amount.expected,
  });
  return { tick, batchId: `${count.id}-stock`, entry: { kind: "stock", ...ids, ...recount } };
}

/** A large move is made of several loads, because a load has one row in the feed and one receipt. */
function moveLine(
  { id, holder }: OpenCount,
  tick: Tick,
  position: number,
  photoKeys: string[],
): Line {
  const { toolId } = tick;
  const evidence = { photoKeys, comment: null, ...NO_COORDINATES };
  return {
    tick,
    batchId: `${id}-transfer-${Math.floor(position / MAX_TOOLS_A_TRANSFER)}`,
    entry: { kind: "transfer", id: `${id}_${toolId}`, toolId, to: holder, ...evidence },
  };
}

/**
 * Each line has the time of its tick, so whatever anyone did to the tool afterwards stands. The search
 * for a missing tool is dated when the count began, for the same reason.
 */
function linesOf(
  count: OpenCount,
  tally: Tally,
  mends: Mends,
  searchFor: (tool: Tool) => Tick,
): Line[] {
  const ticksOf = (tools: Tool[]): Tick[] => tools.flatMap(({ id }) => count.ticks.get(id) ?? []);
  const [missingIds, moveIds] = [new Set(mends.missingIds), new Set(mends.moveIds)];
  const missing = tally.notSeen.filter(({ id }) => missingIds.has(id));
  const moved = tally.extra.filter(({ id }) => moveIds.has(id));
  if (moved.length > 0 && mends.photoKeys.length === 0) {
    throw new AppError("invalid", t("Take one photo of the tools that you are moving here."));
  }

  return [
    ...missing.map((tool) => checkLine(count, searchFor(tool), "not_here")),
    ...ticksOf([...tally.seen, ...tally.extra]).map((tick) => seenLine(count, tick)),
    ...ticksOf(moved).map((tick, position) => moveLine(count, tick, position, mends.photoKeys)),
  ].sort((a, b) => a.tick.when.order - b.tick.when.order);
}

function lineItem(
  { entry, tick, batchId }: Line,
  countId: string,
  sequence: number,
  view: CompanyView,
): RecordItem {
  const { when, followsAt, followsItemIds } = tick;
  const { time, runId, uptimeMs, errorMs } = when;
  const moment = { sequence, capturedAt: time, clock: { runId, uptimeMs, errorMs } };
  const links = { followsAt, batchId };
  const item = recordItemAt(parseInput(recordEntrySchema, entry), view, moment, links);
  return { ...item, countLine: { countId, followsItemIds } };
}

/** The count's lines in the order of their ticks, and then the count itself. */
export function countItems(
  count: OpenCount,
  mends: Mends,
  view: CompanyView,
  queue: readonly QueueItem[],
  moment: SaveMoment,
): QueueItem[] {
  const { id, holder, ticks, started } = count;
  const tally = tallyOf(holder, expectedAt(holder, view.tools), ticks, view.toolById);
  if (tally.notSeen.length + ticks.size > MAX_TOOLS_A_COUNT) {
    throw new AppError("too-many", tooManyToCount());
  }

  const lines = linesOf(count, tally, mends, (tool) => tickOf(tool, started, view, queue));
  const missingIds = new Set(mends.missingIds);
  const notSeenIds = tally.notSeen.map((tool) => tool.id).filter((each) => !missingIds.has(each));
  const { countAsk } = countingOf(holder, view);
  const followsAt = countAsk
    ? lastAskedAt(countAsk, moment.capturedAt, view.company.timeZone)
    : null;

  const lineItems = lines.map((line, index) => lineItem(line, id, moment.sequence + index, view));
  return [
    ...withGroupPhotosMarked(lineItems),
    {
      ...moment,
      sequence: moment.sequence + lines.length,
      type: "count",
      id,
      progress: WAITING,
      count: { id, holder, notSeenIds, followsAt },
      holderName: holderName(holder, view),
    },
  ];
}

export function tooManyToCount(): string {
  return t("One count takes at most {{limit}} tools. Move some to another place first.", {
    limit: MAX_TOOLS_A_COUNT,
  });
}
