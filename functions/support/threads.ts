import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

import {
  type Inbox,
  recount,
  type Side,
  type SupportMessage,
  supportMessageSchema,
  type SupportThread,
  supportThreadSchema,
} from "@/domain/support/support";
import { typed } from "@/functions/collections";

/** A badge shows "99+" at most, so there is no need to count further. */
const MOST_COUNTED = 100;

export function threadOf(db: Firestore, threadId: string): DocumentReference<SupportThread> {
  return typed(db.collection("supportThreads"), supportThreadSchema).doc(threadId);
}

export function messagesOf(db: Firestore, threadId: string): CollectionReference<SupportMessage> {
  return typed(threadOf(db, threadId).collection("messages"), supportMessageSchema);
}

export async function readInbox(
  transaction: Transaction,
  db: Firestore,
  thread: SupportThread,
  side: Side,
): Promise<Inbox> {
  const { docs } = await transaction.get(
    messagesOf(db, thread.id)
      .where("createdAt", ">", new Date(thread[side].readUpTo))
      .orderBy("createdAt", "desc")
      .limit(MOST_COUNTED),
  );
  const messages = docs.map((message) => message.data());
  return recount(thread, side, messages);
}
