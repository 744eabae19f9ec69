import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { instant } from "@/domain/instant";
import type { Backend } from "@/functions/backend";
import { companyData, typed, usersIn } from "@/functions/collections";

import { oneClickUrl, stopLinkFor } from "./mail-switch";

/** A mail is stored until it is sent, so that another try need not read the company again. */
const waitingMailSchema = z.object({
  companyId: z.string(),
  userId: z.string(),
  subject: z.string(),
  text: z.string(),
  expiresAt: instant,
});
export type WaitingMail = z.infer<typeof waitingMailSchema>;

export type Reader = Pick<WaitingMail, "companyId" | "userId">;

export function waitingMailOf(
  db: Firestore,
  { companyId, userId }: Reader,
): DocumentReference<WaitingMail> {
  const { company } = companyData(db, companyId);
  return typed(company.collection("waitingMails"), waitingMailSchema).doc(userId);
}

export async function findWaitingReaders({ db }: Backend): Promise<Reader[]> {
  const { docs } = await db.collectionGroup("waitingMails").get();
  return docs.map((mail) => ({ companyId: String(mail.get("companyId")), userId: mail.id }));
}

/**
 * The mail is deleted before it is sent, and put back only if it surely did not go. So a run that
 * dies in between loses this one mail, and no run can send it a second time.
 */
export async function sendWaitingMail(backend: Backend, reader: Reader): Promise<void> {
  const { db, mailer } = backend;
  const document = waitingMailOf(db, reader);
  const user = (await usersIn(db).doc(reader.userId).get()).data();
  const mail = await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(document);
    transaction.delete(document);
    return stored.data();
  });
  if (!mail || mail.expiresAt <= backend.now()) return;
  if (user?.companyId !== mail.companyId || user.isMorningMailOff) return;

  const outcome = await mailer.send({
    to: user.email,
    subject: mail.subject,
    text: mail.text,
    unsubscribeUrl: oneClickUrl(backend, stopLinkFor(backend, user.id)),
  });
  if (outcome === "failed") await document.set(mail);
}
