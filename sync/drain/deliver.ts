import { isRetryable, type Problem, problemOf } from "@/domain/app-error";
import { NOBODY } from "@/domain/holders/holder";
import {
  hasNeverLeft,
  type NewToolItem,
  type Progress,
  type QueueItem,
  type RecordItem,
  thumbnailsOf,
} from "@/domain/queue/queue-item";
import { recordToSend } from "@/domain/queue/queue-rules";
import { holderOf } from "@/domain/tools/tool";
import { callOperation } from "@/services/api.service";
import { storeRecord } from "@/services/records.service";
import type { Workspace } from "@/sync/workspace";

/** Whether trying again can't help. Removal is for the session to act on, by the server's word. */
export function isFinal(problem: Problem, { isClosed }: Workspace): boolean {
  // After a sign-out, the answer may have been meant for the phone's next user.
  return !isClosed && !isRetryable(problem) && problem.code !== "not-a-member";
}

async function sendNewTool({ services, owner }: Workspace, item: NewToolItem): Promise<Progress> {
  const { tool } = await callOperation(services.firebase, owner.companyId, "addTool", {
    tool: item.tool,
    capturedAt: item.capturedAt,
    sentAt: services.now(),
  });
  const verdict = { orderedAt: tool.createdAt, toolRevision: tool.revision };
  // The reply to a repeat can show the tool after it has moved on.
  const start = tool.lastTransfer ? NOBODY : holderOf(tool);
  const project = start.type === "project" && { projectId: start.id };
  return { stage: "accepted", state: "applied", ...verdict, ...project };
}

function asLeaving(item: QueueItem): QueueItem {
  return hasNeverLeft(item) ? { ...item, progress: { stage: "waiting", mayBeStored: true } } : item;
}

async function sendRecord(workspace: Workspace, item: RecordItem): Promise<Progress> {
  const { services, mirror } = workspace;
  const { queue } = workspace.outbox;

  async function isStillWanted(): Promise<boolean> {
    // From here on, deleting the note takes the server.
    if (item.record.kind === "note" && hasNeverLeft(item)) {
      await queue.advance([item.id], asLeaving);
    }
    return !workspace.isClosed && queue.items.some(({ id }) => id === item.id);
  }

  const record = recordToSend(item, queue.items, mirror.getState());
  await storeRecord(services.firebase, record, { now: services.now, isStillWanted });
  return workspace.isClosed ? item.progress : { stage: "sent" };
}

/**
 * Takes one item to the server and says how far it got, or rejects if it should be tried again.
 * Thumbnails go first, so the office never sees a record without a picture.
 */
export async function deliver(workspace: Workspace, item: QueueItem): Promise<Progress> {
  try {
    await Promise.all(thumbnailsOf(item).map((key) => workspace.outbox.photos.upload(key)));
    // An upload can outlast a sign-out, and the work must not go out under the next user's name.
    if (workspace.isClosed) return item.progress;
    return await (item.type === "newTool"
      ? sendNewTool(workspace, item)
      : sendRecord(workspace, item));
  } catch (error) {
    const problem = problemOf(error);
    if (isFinal(problem, workspace)) return { stage: "refused", problem };
    throw error;
  }
}
