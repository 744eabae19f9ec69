import { hasRoomFor } from "@/domain/company/company";
import { countingOf } from "@/domain/counts/saved-count";
import type { Mirror } from "@/domain/mirror/mirror";
import { codeGivenBy, judgeRecord, rulesOf, type SentRecord } from "@/domain/records/records";
import { codesOf, findByCode, hasCode } from "@/domain/tools/codes";
import { countActive } from "@/domain/tools/tool";

import {
  inQueueOrder,
  photosOf,
  type QueueItem,
  type RecordItem,
  thumbnailsOf,
  toolIdOf,
} from "./queue-item";

/** The ids of the tool, holder and category that an item names. Earlier work on any of them goes first. */
export function idsNamedBy(item: QueueItem): string[] {
  switch (item.type) {
    case "record": {
      const holders = rulesOf(item.record.kind).holdersNamedBy(item.record);
      return [item.record.toolId, ...holders.flatMap(({ id }) => id ?? [])];
    }
    case "newTool":
      return [item.tool.categoryId, item.tool.holder.id].filter((id) => id !== null);
    case "count":
      return [item.count.holder.id];
    case "newPerson":
    case "newProject":
    case "newCategory":
      return [];
  }
}

/**
 * The id that later items must wait for because of this one, if any. A record holds up its tool
 * until it has a verdict. Something new holds up whatever names it until the server has accepted it.
 */
function idHeldUpBy(item: QueueItem): string | null {
  const { stage } = item.progress;
  if (item.type !== "record") return stage === "accepted" ? null : item.id;
  return stage === "waiting" || stage === "sent" ? item.record.toolId : null;
}

/** The waiting items that nothing holds up, oldest first. No two are about the same tool. */
export function readyToSend(items: readonly QueueItem[]): QueueItem[] {
  // A corrected item keeps its old place, so it can name something that was added after it.
  const heldUp = new Set(items.filter((item) => item.type !== "record").map(idHeldUpBy));
  const ready: QueueItem[] = [];
  for (const item of items) {
    const isWaiting = item.progress.stage === "waiting";
    if (isWaiting && !idsNamedBy(item).some((id) => heldUp.has(id))) ready.push(item);
    heldUp.add(idHeldUpBy(item));
  }
  return ready;
}

function wasDoneBefore(other: QueueItem, item: RecordItem): boolean {
  if (item.countLine) return item.countLine.followsItemIds.includes(other.id);
  return inQueueOrder(other, item) < 0;
}

/** Records as they go out together. Each comes after this phone's own earlier work on its tool. */
export function recordsToSend(
  sending: readonly RecordItem[],
  items: readonly QueueItem[],
): SentRecord[] {
  const byToolId = new Map<string | null, RecordItem>(
    sending.map((item) => [toolIdOf(item), item]),
  );
  const followsAt = new Map(sending.map((item) => [item, item.record.followsAt]));
  for (const earlier of items) {
    const item = byToolId.get(toolIdOf(earlier));
    if (item && earlier.progress.stage === "accepted" && wasDoneBefore(earlier, item)) {
      followsAt.set(item, Math.max(followsAt.get(item) ?? 0, earlier.progress.orderedAt));
    }
  }

  const leaders = new Map(sending.map(({ record }) => [record.batchId, record]));
  return sending.map((item) => ({
    ...item.record,
    followsAt: followsAt.get(item) ?? null,
    clockErrorMs: item.clock.errorMs ?? 0,
    leadsBatch: item.record.batchId === null || leaders.get(item.record.batchId) === item.record,
  }));
}

/** Whether the server has accepted the item, and the mirror by itself shows all of its effect. */
export function isInMirror(item: QueueItem, mirror: Mirror): boolean {
  const { progress } = item;
  if (progress.stage !== "accepted") return false;
  const showsEffectOn = (toolId: string): boolean =>
    ((mirror.toolsById.get(toolId) ?? mirror.undoneTools.get(toolId))?.revision ?? -1) >=
    progress.toolRevision;

  switch (item.type) {
    case "record": {
      const isRequestMissing = progress.state === "pending" && !mirror.requests.has(item.record.id);
      return showsEffectOn(item.record.toolId) && !isRequestMissing;
    }
    case "newTool":
      return showsEffectOn(item.id);
    case "newPerson":
      return mirror.people.has(item.id);
    case "newProject":
      return mirror.projects.has(item.id);
    case "newCategory":
      return mirror.categories.has(item.id);
    case "count": {
      const { lastCount, sameAs } = countingOf(item.count.holder, mirror);
      return !!sameAs || (lastCount?.at ?? 0) >= progress.orderedAt;
    }
  }
}

/**
 * The items that can leave the queue: the mirror shows them and their photos are up. One stays while
 * later work on its tool is waiting, because `recordsToSend` needs its time.
 */
export function settledItems(
  items: readonly QueueItem[],
  uploaded: ReadonlySet<string>,
  mirror: Mirror,
): QueueItem[] {
  const waiting = items.filter(({ progress }) => progress.stage === "waiting");
  const busyToolIds = new Set<string | null>(waiting.flatMap((item) => toolIdOf(item) ?? []));

  return items.filter(
    (item) =>
      isInMirror(item, mirror) &&
      !busyToolIds.has(toolIdOf(item)) &&
      [...thumbnailsOf(item), ...photosOf(item)].every((key) => uploaded.has(key)),
  );
}

/** Whether the mirror shows that the reason for a refusal has gone, as when a tool is restored. */
export function isRefusalOutdated(item: QueueItem, mirror: Mirror): boolean {
  const { progress } = item;
  const { company, members, toolsById } = mirror;
  if (progress.stage !== "refused" || !company || !mirror.isComplete) return false;

  if (item.type === "record") {
    const tool = toolsById.get(item.record.toolId);
    const author = members.get(item.record.byMemberId);
    if (!tool || !author || tool.revision <= (progress.toolRevision ?? Infinity)) return false;
    const code = codeGivenBy(item.record);
    if (code && !hasCode(tool, code) && findByCode(mirror.tools, code)) return false;
    return judgeRecord(item.record, { tool, author, company }).state !== "refused";
  }
  if (item.type !== "newTool") return false;
  if (progress.problem.code === "tool-limit") {
    return hasRoomFor(1, { ...company, activeToolCount: countActive(mirror.tools) });
  }
  const codeOwner = toolsById.get(progress.problem.toolId ?? "");
  return !!codeOwner && !codesOf(item.tool).some((code) => hasCode(codeOwner, code));
}

/** The queued work on a tool that has not reached the server. Discarding the tool discards it too. */
export function dependentsOf(item: QueueItem, items: readonly QueueItem[]): RecordItem[] {
  if (item.type !== "newTool") return [];
  return items
    .filter((other) => other.type === "record")
    .filter(({ record }) => record.toolId === item.tool.id);
}
