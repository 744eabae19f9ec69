import type { Owner } from "@/domain/photos/photo-keys";
import type { FileStore } from "@/services/file-store";
import { listUserIds, supportFolder, unsentMessagesFolder } from "@/sync/folders";
import type { SyncServices } from "@/sync/sync-services";

import { findLeftoverWork } from "./outbox";

/** Something unsent on this device that is not in the open company's queue. */
export type OtherUnsent =
  { kind: "supportMessage"; threadId: string } | { kind: "formerCompany" } | { kind: "otherUser" };

async function findUnsentThread(files: FileStore, userId: string): Promise<string | null> {
  for (const threadId of await files.list(supportFolder(userId))) {
    const messages = await files.list(unsentMessagesFolder(userId, threadId));
    if (messages.length > 0) return threadId;
  }
  return null;
}

async function hasAnythingUnsent(services: SyncServices, userId: string): Promise<boolean> {
  if (await findUnsentThread(services.files, userId)) return true;
  return (await findLeftoverWork(services, userId)).length > 0;
}

/** At most one of each kind. Of another user's work it tells only that there is some. */
export async function findOtherUnsent(
  services: SyncServices,
  { userId, companyId }: Owner,
): Promise<OtherUnsent[]> {
  const threadId = await findUnsentThread(services.files, userId);
  const leftovers = await findLeftoverWork(services, userId, companyId);
  const otherIds = (await listUserIds(services.files)).filter((id) => id !== userId);
  const others = await Promise.all(otherIds.map((id) => hasAnythingUnsent(services, id)));

  const found: OtherUnsent[] = [];
  if (threadId) found.push({ kind: "supportMessage", threadId });
  if (leftovers.length > 0) found.push({ kind: "formerCompany" });
  if (others.includes(true)) found.push({ kind: "otherUser" });
  return found;
}
