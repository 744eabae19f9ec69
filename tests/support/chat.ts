import { processMessage } from "@/functions/support/process-message";
import { messagesOf, threadOf } from "@/functions/support/threads";

import { uniqueId } from "./backend";

/** Stores a message as the app would, in its author's own thread unless it is `to` someone. */
export async function storeMessage(backend, author, text, { to = author } = {}) {
  const message = { id: uniqueId("message"), authorId: author.id, text, createdAt: backend.now() };
  await messagesOf(backend.db, to.id).doc(message.id).set(message);
  return { threadId: to.id, messageId: message.id };
}

/** Stores a message and runs its trigger. */
export async function say(backend, author, text, options?) {
  const address = await storeMessage(backend, author, text, options);
  await processMessage(backend, address);
  return address;
}

export const readThread = async ({ db }, user) => (await threadOf(db, user.id).get()).data();

export const textsIn = async ({ db }, user) =>
  (await messagesOf(db, user.id).orderBy("createdAt").get()).docs.map((doc) => doc.data().text);
