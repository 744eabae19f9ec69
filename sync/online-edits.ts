import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { hasNeverLeft } from "@/domain/queue/queue-item";
import type { CapturedNote } from "@/domain/records/kinds/note";
import type { ToolDetails } from "@/domain/tools/new-tool";
import { type CategoryChoice, changedDetails, type ToolEntry } from "@/domain/tools/tool-form";
import { callOperation } from "@/services/api.service";
import type { CompanyServer } from "@/services/firebase";
import { deleteStoredRecord } from "@/services/records.service";
import { type MirrorStore, takeInTools } from "@/stores/mirror-store";

import { type Histories } from "./mirror/histories";
import { type Outbox } from "./outbox/outbox";

// Changes that go straight to the server and not through the queue, so they need a signal.

interface EditParts {
  server: CompanyServer;
  outbox: Outbox;
}

/** The id of the chosen category, after making sure that the server has it. */
export async function storedCategoryId(
  { server: { firebase, companyId }, outbox }: EditParts,
  choice: CategoryChoice,
  newId: string,
): Promise<string | null> {
  if (choice.type === "none") return null;
  const id = choice.type === "new" ? newId : choice.id;
  const queued = outbox.queue.items
    .filter((item) => item.type === "newCategory")
    .find((item) => item.id === id);
  const name = choice.type === "new" ? choice.name : queued?.category.name;
  if (name !== undefined) await callOperation(firebase, companyId, "addCategory", { id, name });
  return id;
}

export async function saveToolEdit(
  parts: EditParts & { mirror: MirrorStore },
  original: ToolDetails,
  edited: ToolEntry,
  newCategoryId: string,
): Promise<void> {
  const { server, outbox, mirror } = parts;
  const categoryId = await storedCategoryId(parts, edited.category, newCategoryId);
  const changes = changedDetails(original, { ...edited, categoryId });
  if (Object.keys(changes).length === 0) return;
  if (!mirror.getState().toolsById.has(edited.id)) {
    throw new AppError("not-found", t("This tool hasn't synced yet. Save again once it has."));
  }

  // Photos go first, because nothing would send them later.
  const added = edited.photoKeys.filter((key) => !original.photoKeys.includes(key));
  for (const key of added) {
    await Promise.all([outbox.photos.upload(thumbnailKeyOf(key)), outbox.photos.upload(key)]);
  }

  const input = { toolId: edited.id, changes, seen: original };
  const { tool } = await callOperation(server.firebase, server.companyId, "editTool", input);
  takeInTools(mirror, [tool]);
}

/** A note that has not left the phone is deleted with no signal. */
export async function deleteNote(
  { server, outbox, histories }: EditParts & { histories: Histories },
  note: CapturedNote,
): Promise<void> {
  const queued = outbox.queue.items.find(
    (item) => item.type === "record" && item.record.id === note.id,
  );
  if (queued && (await outbox.queue.remove([queued.id], hasNeverLeft))) return;

  await deleteStoredRecord(server.firebase, note);
  if (queued) await outbox.discard(queued);
  await histories.forget(note);
}
