import type { Owner } from "@/domain/photo-keys";

export function userFolder(userId: string): string {
  return `users/${userId}`;
}

/** Unsent work: the queue, drafts and their photos. It cannot be rebuilt. */
export function outboxFolder({ userId, companyId }: Owner): string {
  return `${userFolder(userId)}/${companyId}/outbox`;
}

/** Copies of what the server holds. Deleting it loses nothing. */
export function mirrorFolder({ userId, companyId }: Owner): string {
  return `${userFolder(userId)}/${companyId}/mirror`;
}
