import {
  collection,
  type CollectionReference,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
} from "firebase/firestore";

import {
  type SupportMessage,
  supportMessageSchema,
  type SupportThread,
  supportThreadSchema,
} from "@/domain/support/support";

import type { FirebaseClient } from "./firebase";
import { type Stop, watchDocument, watchQuery } from "./listen";
import { createIfAbsent } from "./write";

function threadsIn({ firestore }: FirebaseClient): CollectionReference {
  return collection(firestore, "supportThreads");
}

function messagesOf(firebase: FirebaseClient, threadId: string): CollectionReference {
  return collection(threadsIn(firebase), threadId, "messages");
}

export function watchThread(
  firebase: FirebaseClient,
  threadId: string,
  onChange: (thread: SupportThread | null) => void,
): Stop {
  return watchDocument(doc(threadsIn(firebase), threadId), supportThreadSchema, onChange);
}

export function watchLatestThreads(
  firebase: FirebaseClient,
  count: number,
  onChange: (threads: SupportThread[]) => void,
): Stop {
  const latest = query(threadsIn(firebase), orderBy("lastMessage.createdAt", "desc"), limit(count));
  return watchQuery(latest, supportThreadSchema, onChange);
}

export function watchLatestMessages(
  firebase: FirebaseClient,
  threadId: string,
  count: number,
  onChange: (messages: SupportMessage[]) => void,
): Stop {
  const latest = query(messagesOf(firebase, threadId), orderBy("createdAt", "desc"), limit(count));
  return watchQuery(latest, supportMessageSchema, onChange);
}

/** Sending the same id again adds nothing. */
export function sendMessage(
  firebase: FirebaseClient,
  threadId: string,
  { id, authorId, text }: SupportMessage,
): Promise<void> {
  return createIfAbsent(doc(messagesOf(firebase, threadId), id), {
    id,
    authorId,
    text,
    createdAt: serverTimestamp(),
  });
}
