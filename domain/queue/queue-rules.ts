import type { Mirror } from "@/domain/mirror/mirror";
import type { CapturedRecord } from "@/domain/records/records";
import type { NewTool } from "@/domain/tools/new-tool";
import { holderOf } from "@/domain/tools/tool";

import { inQueueOrder, photosOf, type QueueItem, type RecordItem, toolIdOf } from "./queue-item";
import { syncedId, unsyncedIdOf } from "./unsynced";

export function withHolderIds(
  record: CapturedRecord,
  change: (id: string) => string,
): CapturedRecord {
  if (record.kind !== "transfer") return record;
  const { fromId, toId } = record;
  return { ...record, fromId: fromId && change(fromId), toId: toId && change(toId) };
}

export function withSyncedProjects(record: CapturedRecord, { projects }: Mirror): CapturedRecord {
  return withHolderIds(record, (id) => syncedId(id, projects));
}

/** The ids of the tool and of any holders that an item needs the server to be done with. */
export function needsOf(item: QueueItem, mirror: Mirror): (string | null)[] {
  if (item.type === "newTool") return [];
  const record = withSyncedProjects(item.record, mirror);
  return record.kind === "transfer" ? [record.toolId, record.fromId, record.toId] : [record.toolId];
}

/** The id that a new tool's new project goes by until the server has made it. */
export function newProjectIdOf({ holder }: NewTool): string | null {
  return holder.type === "newProject" ? unsyncedIdOf(holder.name) : null;
}

function newProjectsOf(item: QueueItem): string[] {
  const id = item.type === "newTool" && newProjectIdOf(item.tool);
  return id ? [id] : [];
}

/** The ids that later items must wait for because of this one. */
function holdsOf(item: QueueItem, mirror: Mirror): string[] {
  const { stage } = item.progress;
  if (item.type === "record") {
    return stage === "waiting" || stage === "sent" ? [item.record.toolId] : [];
  }
  if (stage !== "accepted") return [item.tool.id, ...newProjectsOf(item)];
  return isInMirror(item, mirror) ? [] : newProjectsOf(item);
}

/** By the server's reply to the new tool, which holds even if the project is renamed or archived. */
function withRepliedProjects(record: CapturedRecord, items: readonly QueueItem[]): CapturedRecord {
  return withHolderIds(record, (id) => {
    const progress = items.find((item) => newProjectsOf(item).includes(id))?.progress;
    return (progress?.stage === "accepted" && progress.projectId) || id;
  });
}

/** The waiting items that nothing holds up, oldest first. Each is for a different tool. */
export function readyToSend(items: readonly QueueItem[], mirror: Mirror): QueueItem[] {
  const held = new Set<string | null>();
  const ready: QueueItem[] = [];
  for (const item of items) {
    const isHeld = needsOf(item, mirror).some((id) => held.has(id));
    if (item.progress.stage === "waiting" && !isHeld) ready.push(item);
    for (const id of holdsOf(item, mirror)) held.add(id);
  }
  return ready;
}

/** The record as it goes out: after this phone's own earlier work on the tool, with real ids. */
export function recordToSend(
  item: RecordItem,
  items: readonly QueueItem[],
  mirror: Mirror,
): CapturedRecord {
  let { followsAt } = item.record;
  for (const other of items) {
    const isEarlierWork = toolIdOf(other) === toolIdOf(item) && inQueueOrder(other, item) < 0;
    if (isEarlierWork && other.type === "record" && other.progress.stage === "accepted") {
      followsAt = Math.max(followsAt ?? 0, other.progress.orderedAt);
    }
  }
  return withSyncedProjects(withRepliedProjects({ ...item.record, followsAt }, items), mirror);
}

/** The server has yet to judge it, or an admin has yet to answer it. */
export function awaitsVerdict({ progress }: QueueItem): boolean {
  return (
    progress.stage === "sent" || (progress.stage === "accepted" && progress.state === "pending")
  );
}

/** Whether the mirror by itself shows all that the item brought about. */
export function isInMirror(item: QueueItem, mirror: Mirror): boolean {
  const { progress } = item;
  const tool = mirror.toolsById.get(toolIdOf(item));
  if (progress.stage !== "accepted" || !tool || tool.revision < progress.toolRevision) return false;

  if (item.type === "newTool") {
    const holder = holderOf(tool);
    return holder.type !== "project" || mirror.projects.has(holder.id);
  }
  return progress.state !== "pending" || mirror.requests.some(({ id }) => id === item.record.id);
}

/** Items that the mirror now shows by itself, whose photos are up and that nothing waits behind. */
export function settledItems(
  items: readonly QueueItem[],
  uploaded: ReadonlySet<string>,
  mirror: Mirror,
): QueueItem[] {
  const waiting = items.filter(({ progress }) => progress.stage === "waiting");
  const needed = new Set(waiting.flatMap((item) => needsOf(item, mirror)));

  return items.filter(
    (item) =>
      photosOf(item).every((key) => uploaded.has(key)) &&
      ![toolIdOf(item), ...newProjectsOf(item)].some((id) => needed.has(id)) &&
      isInMirror(item, mirror),
  );
}

/** The queued work on a tool that has not reached the server. It stands or falls with the tool. */
export function dependentsOf(item: QueueItem, items: readonly QueueItem[]): RecordItem[] {
  if (item.type !== "newTool") return [];
  return items
    .filter((other) => other.type === "record")
    .filter(({ record }) => record.toolId === item.tool.id);
}
