import type { Owner } from "@/domain/photos/photo-keys";
import type { FileStore } from "@/services/file-store";

const USERS = "users";

export function listUserIds(files: FileStore): Promise<string[]> {
  return files.list(USERS);
}

export function userFolder(userId: string): string {
  return `${USERS}/${userId}`;
}

/** Unsent messages and drafts. It sits beside the user's companies, since support needs none. */
export function supportFolder(userId: string): string {
  return `${userFolder(userId)}/support/threads`;
}

export function unsentMessagesFolder(userId: string, threadId: string): string {
  return `${supportFolder(userId)}/${threadId}/unsent`;
}

/** Unsent work: the queue, drafts and their photos. It cannot be rebuilt. */
export function outboxFolder({ userId, companyId }: Owner): string {
  return `${userFolder(userId)}/${companyId}/outbox`;
}

export function clockPath({ userId, companyId }: Owner): string {
  return `${userFolder(userId)}/${companyId}/clock.json`;
}

/** Copies of what the server holds. Deleting it loses nothing. */
export function mirrorFolder({ userId, companyId }: Owner): string {
  return `${userFolder(userId)}/${companyId}/mirror`;
}

/** Goes by what is on disk, so that it also finishes a removal that a crash cut short. */
export async function removeMirrorsExcept(files: FileStore, kept: Owner | null): Promise<void> {
  for (const userId of await listUserIds(files)) {
    for (const companyId of await files.list(userFolder(userId))) {
      const isKept = userId === kept?.userId && companyId === kept.companyId;
      if (!isKept) await files.removeFolder(mirrorFolder({ userId, companyId }));
    }
  }
}
