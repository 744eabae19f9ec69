import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { User } from "@/domain/account/user";
import { DEFAULT_LOCALE } from "@/domain/language/locale";
import {
  type Asker,
  EMPTY_INBOX,
  OTHER_SIDE,
  type Side,
  sideOf,
  type SupportMessage,
  type SupportThread,
} from "@/domain/support/support";
import type { Backend, Mail } from "@/functions/backend";
import { companyData, usersIn } from "@/functions/collections";
import { forReader } from "@/functions/shared/reader-locale";

import { MAIL_TO } from "./support-mail";
import { messagesOf, readInbox, threadOf } from "./threads";

interface MessageAddress {
  threadId: string;
  messageId: string;
}

async function readAsker(transaction: Transaction, db: Firestore, user: User): Promise<Asker> {
  if (user.companyId === null) return { email: user.email, name: null, companyName: null };
  const data = companyData(db, user.companyId);
  const member = (await transaction.get(data.members.doc(user.id))).data();
  const company = (await transaction.get(data.company)).data();
  return { email: user.email, name: member?.name ?? null, companyName: company?.name ?? null };
}

async function readThreadWith(
  transaction: Transaction,
  db: Firestore,
  owner: User,
  message: SupportMessage,
): Promise<SupportThread> {
  const asker = await readAsker(transaction, db, owner);
  const stored = (await transaction.get(threadOf(db, owner.id))).data();
  if (!stored) {
    return { id: owner.id, asker, lastMessage: message, user: EMPTY_INBOX, staff: EMPTY_INBOX };
  }
  const isLatest = message.createdAt >= stored.lastMessage.createdAt;
  return { ...stored, asker, lastMessage: isLatest ? message : stored.lastMessage };
}

/** Updates the thread. Of several runs at once, only one is given the mail to send. */
async function fileMessage(
  transaction: Transaction,
  { db, settings }: Backend,
  { threadId, messageId }: MessageAddress,
): Promise<{ reader: Side; mail: Mail } | null> {
  const document = messagesOf(db, threadId).doc(messageId);
  const message = (await transaction.get(document)).data();
  const owner = (await transaction.get(usersIn(db).doc(threadId))).data();
  if (!message || !owner) {
    // The account has been deleted, and a reply that crossed with that must not outlive it.
    transaction.delete(document);
    return null;
  }

  const thread = await readThreadWith(transaction, db, owner, message);
  const reader = OTHER_SIDE[sideOf(message, threadId)];
  const inbox = await readInbox(transaction, db, thread, reader);
  const needsMail = message.createdAt > inbox.readUpTo && !inbox.isMailed;
  transaction.set(threadOf(db, threadId), {
    ...thread,
    [reader]: { ...inbox, isMailed: inbox.isMailed || needsMail },
  });
  if (!needsMail) return null;

  // The staff share one inbox, which belongs to no user.
  const locale = reader === "user" ? owner.locale : DEFAULT_LOCALE;
  return { reader, mail: forReader(locale, () => MAIL_TO[reader](settings, thread, message.text)) };
}

/** Safe to run twice, and in any order with other messages. */
export async function processMessage(backend: Backend, address: MessageAddress): Promise<void> {
  const { db, mailer } = backend;
  const notice = await db.runTransaction((transaction) =>
    fileMessage(transaction, backend, address),
  );
  if (!notice) return;

  const outcome = await mailer.send(notice.mail);
  if (outcome === "sent" || outcome === "refused") return;

  // Throwing makes the trigger run again, and that run must find the mail still unsent.
  await threadOf(db, address.threadId).update(`${notice.reader}.isMailed`, false);
  throw new Error("The mail server did not take a support mail, so it will be tried again.");
}
