import type { QueueItem } from "@/domain/queue/queue-item";
import { needsOf, withHolderIds } from "@/domain/queue/queue-rules";
import { unsyncedIdOf } from "@/domain/queue/unsynced";
import type { NewTool } from "@/domain/tools/new-tool";
import { callOperation } from "@/services/api.service";

import type { Workspace } from "./workspace";

/**
 * A new project is made along with the new tool that names it. When that tool will no longer bring
 * it, this makes it for the work that still needs it, which takes a signal.
 */
export async function keepNewProject(
  { services, owner, outbox, mirror }: Workspace,
  { id: toolId, holder }: NewTool,
  work: readonly QueueItem[],
): Promise<void> {
  if (holder.type !== "newProject") return;
  const unsyncedId = unsyncedIdOf(holder.name);
  const waiting = work.filter((item) => needsOf(item, mirror.getState()).includes(unsyncedId));
  if (waiting.length === 0) return;

  // Under the tool's id, so that a second try makes no second project.
  const project = { projectId: toolId, name: holder.name, address: null };
  await callOperation(services.firebase, owner.companyId, "saveProject", project);

  const realId = (id: string): string => (id === unsyncedId ? project.projectId : id);
  await outbox.queue.update(
    waiting.map(({ id }) => id),
    (item) =>
      item.type === "record" ? { ...item, record: withHolderIds(item.record, realId) } : item,
  );
}
