import { AppError, parseInput } from "@/domain/app-error";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import { hasNeverLeft, nextCaptureTime, type RecordItem, WAITING } from "@/domain/queue/queue-item";
import { withUnsyncedByName } from "@/domain/queue/queued-tools";
import {
  captureRecord,
  lastEventAt,
  type RecordEntry,
  recordEntrySchema,
} from "@/domain/records/record-entry";
import type { CapturedRecord, OfKind } from "@/domain/records/records";
import { type NewTool, newToolSchema } from "@/domain/tools/new-tool";
import { deleteStoredRecord } from "@/services/records.service";
import { loaded } from "@/stores/view-store";

import type { Workspace } from "./workspace";

function itemFor(workspace: Workspace, entry: RecordEntry, capturedAt: number): RecordItem {
  const tool = loaded(workspace.view.getState()).toolById(entry.toolId);
  if (!tool) throw new AppError("not-found", "This tool is no longer in the inventory.");

  // Taken from the mirror, not the view: only the server's times can be trusted.
  const mirrored = workspace.mirror.getState().toolsById.get(tool.id);
  const followsAt = mirrored ? lastEventAt(mirrored) : null;
  const record = captureRecord(entry, { owner: workspace.owner, tool, capturedAt, followsAt });
  return {
    type: "record",
    id: entry.id,
    capturedAt,
    toolName: tool.name,
    progress: WAITING,
    record,
  };
}

/** Resolves once the work is on disk and on screen. Saving the same ids again adds nothing. */
export async function saveRecords(
  workspace: Workspace,
  given: readonly RecordEntry[],
): Promise<void> {
  if (given.length > MAX_TOOLS_A_TRANSFER) {
    throw new AppError("too-many", `One transfer takes at most ${MAX_TOOLS_A_TRANSFER} tools.`);
  }
  const entries = given.map((entry) => parseInput(recordEntrySchema, entry));
  const { queue } = workspace.outbox;
  await queue.add(() => {
    const capturedAt = nextCaptureTime(queue.items, workspace.services.now());
    return entries.map((entry) => itemFor(workspace, entry, capturedAt));
  });
}

export function parseNewTool(workspace: Workspace, given: NewTool): NewTool {
  return withUnsyncedByName(parseInput(newToolSchema, given), loaded(workspace.view.getState()));
}

export async function saveNewTool(workspace: Workspace, given: NewTool): Promise<void> {
  const tool = parseNewTool(workspace, given);
  const { queue } = workspace.outbox;
  await queue.add(() => {
    const capturedAt = nextCaptureTime(queue.items, workspace.services.now());
    return [
      { type: "newTool", id: tool.id, capturedAt, toolName: tool.name, progress: WAITING, tool },
    ];
  });
}

/** A note that has not left the phone is deleted with no signal. Any other needs the server. */
export async function deleteNote(
  { outbox, histories, services }: Workspace,
  note: OfKind<CapturedRecord, "note">,
): Promise<void> {
  const queued = outbox.queue.items.find(
    (item) => item.type === "record" && item.record.id === note.id,
  );
  if (queued && (await outbox.queue.removeIf(queued.id, hasNeverLeft))) return;

  await deleteStoredRecord(services.firebase, note);
  if (queued) await outbox.discard(queued);
  await histories.forget(note);
}
