import { z } from "zod";

import type { User } from "@/domain/account/user";
import { textField } from "@/domain/fields";
import { instant } from "@/domain/instant";
import { t } from "@/domain/language/words";

/** A thread has two sides: the user whose id it bears, and all of the support staff. */
export const sideSchema = z.enum(["user", "staff"]);
export type Side = z.infer<typeof sideSchema>;

export const OTHER_SIDE: Record<Side, Side> = { user: "staff", staff: "user" };

export const messageFormSchema = z.object({
  text: textField.min(1, { error: () => t("Write a message.") }),
});

export const supportMessageSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  text: z.string(),
  createdAt: instant,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

const inboxSchema = z.object({
  readUpTo: instant,
  unreadCount: z.number(),
  /** An email has told this side of its unread messages. */
  isMailed: z.boolean(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const EMPTY_INBOX: Inbox = { readUpTo: 0, unreadCount: 0, isMailed: false };

/** Staff can read no company, so the thread carries who is asking, as of its last message. */
const askerSchema = z.object({
  email: z.string(),
  name: z.string().nullable(),
  companyName: z.string().nullable(),
});
export type Asker = z.infer<typeof askerSchema>;

export const supportThreadSchema = z.object({
  id: z.string(),
  asker: askerSchema,
  lastMessage: supportMessageSchema,
  user: inboxSchema,
  staff: inboxSchema,
});
export type SupportThread = z.infer<typeof supportThreadSchema>;

export function askerName({ name, email }: Asker): string {
  return name ?? email;
}

export function sideOf(message: SupportMessage, threadId: string): Side {
  return message.authorId === threadId ? "user" : "staff";
}

export function isOnSide(user: User, side: Side, threadId: string): boolean {
  return side === "staff" ? user.isSupportStaff : user.id === threadId;
}

/** Counts afresh rather than adding one, so a message seen twice or out of turn changes nothing. */
export function recount(
  thread: SupportThread,
  side: Side,
  messages: readonly SupportMessage[],
): Inbox {
  const { readUpTo, isMailed } = thread[side];
  const unreadCount = messages.filter(
    (message) => sideOf(message, thread.id) !== side && message.createdAt > readUpTo,
  ).length;
  return { readUpTo, unreadCount, isMailed: isMailed && unreadCount > 0 };
}

export interface ChatLine extends SupportMessage {
  delivery: "sent" | "sending" | "failed";
}

/** Newest first. A message that the server has shows once, even if its sender never heard back. */
export function chatLinesOf(
  stored: readonly SupportMessage[],
  outgoing: readonly ChatLine[],
): ChatLine[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const newestFirst = (a: SupportMessage, b: SupportMessage): number => b.createdAt - a.createdAt;
  return [
    ...outgoing.filter(({ id }) => !storedIds.has(id)).sort(newestFirst),
    ...stored.map((message): ChatLine => ({ ...message, delivery: "sent" })).sort(newestFirst),
  ];
}
