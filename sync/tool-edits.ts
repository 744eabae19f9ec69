import { AppError } from "@/domain/app-error";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { withUnsyncedByName } from "@/domain/queue/queued-tools";
import type { NewTool, ToolDetails } from "@/domain/tools/new-tool";
import { changedDetails } from "@/domain/tools/tool-form";
import { callOperation } from "@/services/api.service";
import { takeInTools } from "@/stores/mirror-store";
import { loaded } from "@/stores/view-store";

import type { Workspace } from "./workspace";

/** An edit goes straight to the server, not through the queue, so it needs signal. */
export async function saveToolEdit(
  { services, owner, outbox, mirror, view }: Workspace,
  original: ToolDetails,
  edited: NewTool,
): Promise<void> {
  const changes = changedDetails(original, withUnsyncedByName(edited, loaded(view.getState())));
  if (Object.keys(changes).length === 0) return;
  if (!mirror.getState().toolsById.has(edited.id)) {
    throw new AppError("not-found", "This tool hasn't synced yet. Save again once it has.");
  }

  // Photos go first, so that nobody is shown a tool whose picture isn't there.
  const added = edited.photoKeys.filter((key) => !original.photoKeys.includes(key));
  for (const key of added) {
    await Promise.all([outbox.photos.upload(thumbnailKeyOf(key)), outbox.photos.upload(key)]);
  }

  const input = { toolId: edited.id, changes };
  const { tool } = await callOperation(services.firebase, owner.companyId, "editTool", input);
  takeInTools(mirror, [tool]);
}
