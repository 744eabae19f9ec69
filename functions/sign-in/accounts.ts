import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import type { User } from "@/domain/account/user";
import { AppError } from "@/domain/app-error";
import { currentLocale } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { typed, usersIn } from "@/functions/collections";
import { hashOf } from "@/functions/shared/hash";
import type { Writer } from "@/functions/shared/writer";

const addressSchema = z.object({ userId: z.string() });

/**
 * Which user an address belongs to. Firebase's own lookup is not trusted for this, because anyone
 * can register another person's address there through a different provider.
 */
export function addressDocument(
  db: Firestore,
  email: string,
): DocumentReference<z.infer<typeof addressSchema>> {
  return typed(db.collection("addresses"), addressSchema).doc(hashOf(email));
}

export function saveUser(writer: Writer, db: Firestore, user: User): void {
  writer.set(usersIn(db).doc(user.id), user);
  writer.set(addressDocument(db, user.email), { userId: user.id });
}

/** Gives the id of the address's user. */
export function findOrMakeUser(db: Firestore, email: string): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const address = (await transaction.get(addressDocument(db, email))).data();
    if (address) return address.userId;

    const { id } = usersIn(db).doc();
    saveUser(transaction, db, {
      id,
      email,
      companyId: null,
      isSupportStaff: false,
      locale: currentLocale(),
    });
    return id;
  });
}

/** A session's token outlives a deleted account by up to an hour. */
export async function readUser(
  transaction: Transaction,
  db: Firestore,
  userId: string,
): Promise<User> {
  const user = (await transaction.get(usersIn(db).doc(userId))).data();
  if (!user) throw new AppError("signed-out", t("Sign in again to continue."));
  return user;
}
