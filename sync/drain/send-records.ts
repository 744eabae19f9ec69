import { isPassing, problemOf } from "@/domain/app-error";
import { thumbnailKeyOf } from "@/domain/photo-keys";
import { type NewToolItem, photosOf, type QueueItem, type RecordItem } from "@/domain/queue-item";
import { readyToSend, recordToSend } from "@/domain/queue-rules";
import { callOperation } from "@/services/api.service";
import { storeRecord } from "@/services/records.service";
import type { Step } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

const RECORDS_AT_ONCE = 10;

function thumbnailsOf(item: QueueItem): string[] {
  return photosOf(item).map(thumbnailKeyOf);
}

function isSame(a: QueueItem | null, b: QueueItem): boolean {
  if (a?.progress.stage !== b.progress.stage) return false;
  if (a.type === "newTool" || b.type === "newTool") return true;
  return a.record.id === b.record.id && a.record.toolId === b.record.toolId;
}

async function sendNewTool({ services, owner }: Workspace, item: NewToolItem): Promise<QueueItem> {
  const { tool } = await callOperation(services.firebase, owner.companyId, "addTool", {
    tool: item.tool,
    capturedAt: item.capturedAt,
    sentAt: services.now(),
  });
  const verdict = { orderedAt: tool.createdAt, toolRevision: tool.revision };
  return { ...item, progress: { stage: "accepted", state: "applied", ...verdict } };
}

async function sendRecord(
  { services, outbox, mirror }: Workspace,
  item: RecordItem,
): Promise<QueueItem> {
  const record = recordToSend(item, outbox.queue.items, mirror.getState());
  await storeRecord(services.firebase, record, services.now);
  return { ...item, record, progress: { stage: "sent" } };
}

/** Thumbnails go first, so the office never sees a record without a picture. */
async function deliver(workspace: Workspace, item: QueueItem): Promise<QueueItem> {
  try {
    await Promise.all(thumbnailsOf(item).map((key) => workspace.outbox.photos.upload(key)));
    // An upload can outlast a sign-out, and the work must not go out under the next user's name.
    if (workspace.isClosed) return item;
    return await (item.type === "newTool"
      ? sendNewTool(workspace, item)
      : sendRecord(workspace, item));
  } catch (error) {
    const problem = problemOf(error);
    // Only the server's word on the user counts as removal, and the session acts on that.
    if (isPassing(problem) || problem.code === "not-a-member" || workspace.isClosed) throw error;
    return { ...item, progress: { stage: "refused", problem } };
  }
}

/** Another browser tab may have sent, changed or discarded the item, so the disk is asked first. */
async function send(workspace: Workspace, item: QueueItem): Promise<void> {
  const { queue } = workspace.outbox;
  const result = isSame(await queue.read(item.id), item) ? await deliver(workspace, item) : item;
  await queue.update([item.id], (stored) => (isSame(stored, item) ? result : stored));
}

/**
 * Sends the oldest item that is ready. Records right behind it with no thumbnail left to upload,
 * as in a transfer of many tools with one group photo, go along with it.
 */
export async function sendRecords(workspace: Workspace): ReturnType<Step> {
  const { outbox, mirror } = workspace;
  const ready = readyToSend(outbox.queue.items, mirror.getState()).slice(0, RECORDS_AT_ONCE);
  if (ready.length === 0) return "idle";

  const firstSlow = ready.findIndex(
    (item) =>
      item.type === "newTool" || thumbnailsOf(item).some((key) => !outbox.photos.isUploaded(key)),
  );
  const batch = firstSlow === -1 ? ready : ready.slice(0, Math.max(firstSlow, 1));

  const attempts = batch.map((item) => send(workspace, item));
  // Every attempt ends before a failure is passed on, so the next step starts from rest.
  await Promise.allSettled(attempts);
  await Promise.all(attempts);
  return "more";
}
