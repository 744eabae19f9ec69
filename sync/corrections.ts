import { AppError, parseInput } from "@/domain/app-error";
import {
  type NewToolItem,
  photosOf,
  type QueueItem,
  toolIdOf,
  WAITING,
} from "@/domain/queue/queue-item";
import { dependentsOf, newProjectIdOf } from "@/domain/queue/queue-rules";
import { captureRecord, type RecordEntry, recordEntrySchema } from "@/domain/records/record-entry";
import type { NewTool } from "@/domain/tools/new-tool";
import type { Tool } from "@/domain/tools/tool";
import { loaded } from "@/stores/view-store";

import { parseNewTool } from "./field-work";
import { keepNewProject } from "./keep-new-project";
import type { Workspace } from "./workspace";

/** Puts a refused item back in line, in its old place in time. A second tap changes nothing. */
async function requeue(
  { outbox }: Workspace,
  itemId: string,
  correct: (item: QueueItem) => QueueItem,
): Promise<void> {
  const photosBefore = outbox.queue.items.filter(({ id }) => id === itemId).flatMap(photosOf);
  await outbox.queue.update([itemId], (item) =>
    item.progress.stage === "refused" ? { ...correct(item), progress: WAITING } : item,
  );
  await outbox.releasePhotos(photosBefore);
}

export function retryItem(workspace: Workspace, itemId: string): Promise<void> {
  return requeue(workspace, itemId, (item) => item);
}

export async function correctNewTool(
  workspace: Workspace,
  itemId: string,
  given: NewTool,
): Promise<void> {
  const tool = parseNewTool(workspace, given);
  const { items } = workspace.outbox.queue;
  const refused = items.find(({ id }) => id === itemId);
  if (refused?.type === "newTool" && newProjectIdOf(refused.tool) !== newProjectIdOf(tool)) {
    await keepNewProject(workspace, refused.tool, items);
  }
  await requeue(workspace, itemId, (item) => {
    if (item.type !== "newTool") return item;
    return { ...item, toolName: tool.name, tool: { ...tool, id: item.tool.id } };
  });
}

export async function correctRecord(
  workspace: Workspace,
  itemId: string,
  given: RecordEntry,
): Promise<void> {
  const entry = parseInput(recordEntrySchema, given);
  const toolNow = loaded(workspace.view.getState()).toolById(entry.toolId);
  if (!toolNow) throw new AppError("not-found", "This tool is no longer in the inventory.");

  await requeue(workspace, itemId, (item) => {
    if (item.type !== "record") return item;
    const { record } = item;
    const { id, capturedAt, followsAt } = record;
    // A transfer still starts where the tool was at the time, wherever it has gone since.
    const tool =
      record.kind === "transfer"
        ? { ...toolNow, holderType: record.fromType, holderId: record.fromId }
        : toolNow;
    const circumstances = { owner: workspace.owner, tool, capturedAt, followsAt };
    return { ...item, record: captureRecord({ ...entry, id }, circumstances) };
  });
}

/** Throws a refused item away, without stranding the work on other tools. */
export async function discardItem(workspace: Workspace, item: QueueItem): Promise<void> {
  const { outbox } = workspace;
  if (item.type === "newTool") {
    const otherWork = outbox.queue.items.filter((other) => toolIdOf(other) !== item.tool.id);
    await keepNewProject(workspace, item.tool, otherWork);
  }
  await outbox.discard(item);
}

/** For a new tool that turns out to be one the company has: its queued work goes to that tool. */
export async function moveWorkToExistingTool(
  workspace: Workspace,
  refused: NewToolItem,
  existing: Tool,
): Promise<void> {
  const { outbox } = workspace;
  await keepNewProject(workspace, refused.tool, outbox.queue.items);
  const work = dependentsOf(refused, outbox.queue.items);
  const firstTransfer = work.find(({ record }) => record.kind === "transfer");
  const origin = { fromType: existing.holderType, fromId: existing.holderId };

  await outbox.queue.update(
    work.map(({ id }) => id),
    (item) => {
      if (item.type !== "record") return item;
      const moved = { ...item.record, toolId: existing.id };
      const record = item.id === firstTransfer?.id ? { ...moved, ...origin } : moved;
      return { ...item, toolName: existing.name, record };
    },
  );
  await outbox.discard(refused);
}
