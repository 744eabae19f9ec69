import { FirebaseAuthError } from "firebase-admin/auth";
import type { Firestore, Query, Transaction } from "firebase-admin/firestore";

import { asFormerMember } from "@/domain/account/account-deletion";
import { AppError } from "@/domain/app-error";
import { memberSchema } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import type { Handler } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { companyData, updateMirrored, usersIn } from "@/functions/collections";
import { invitesSentTo } from "@/functions/invites/invites";
import { withdrawRequestsOf } from "@/functions/records/approvals";
import { addressDocument } from "@/functions/sign-in/accounts";
import { signInStateOf } from "@/functions/sign-in/sign-in-state";
import { messagesOf, threadOf } from "@/functions/support/threads";

import { eraseCompaniesClosedBy } from "./erasure";
import { leaveCompany } from "./leave-company";

async function deleteSignIn({ auth }: Backend, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isGone = error instanceof FirebaseAuthError && error.code === "auth/user-not-found";
    if (!isGone) throw error;
  }
}

/** In every company that the user is or was in. */
function membershipsOf(db: Firestore, userId: string): Query {
  return db.collectionGroup("members").where("authUserId", "==", userId);
}

async function withdrawAllRequestsOf(backend: Backend, userId: string): Promise<void> {
  for (const membership of (await membershipsOf(backend.db, userId).get()).docs) {
    const { companyId } = memberSchema.parse(membership.data());
    await withdrawRequestsOf(backend, { companyId, userId });
  }
}

/** Takes the person's name and address out of every company that they were in or invited to. */
async function forgetUser(transaction: Transaction, db: Firestore, userId: string): Promise<void> {
  const user = (await transaction.get(usersIn(db).doc(userId))).data();
  if (!user) return;
  if (user.companyId !== null) {
    throw new AppError("conflict", t("You have just joined a company. Check it, and try again."));
  }
  const memberships = await transaction.get(membershipsOf(db, userId));
  const invites = await transaction.get(invitesSentTo(db, user.email));
  const members = memberships.docs.map((membership) => memberSchema.parse(membership.data()));
  // The people with no login that they were before they joined.
  const linkedPeople = await Promise.all(
    members.map(({ companyId }) =>
      transaction.get(companyData(db, companyId).people.where("sameAs", "==", userId)),
    ),
  );

  for (const member of members) {
    transaction.set(
      companyData(db, member.companyId).members.doc(member.id),
      asFormerMember(member),
    );
  }
  for (const person of linkedPeople.flatMap(({ docs }) => docs)) {
    updateMirrored(transaction, person.ref, { name: "", phone: null, firm: null });
  }
  for (const invite of invites.docs) transaction.delete(invite.ref);
  transaction.delete(threadOf(db, userId));
  transaction.delete(signInStateOf(db, user.email));
  transaction.delete(addressDocument(db, user.email));
  transaction.delete(usersIn(db).doc(userId));
}

/** Every step can run twice, and the account goes last, so its owner can always try again. */
export const deleteAccount: Handler<"deleteAccount"> = async (backend, { userId }, input) => {
  const { db } = backend;
  await db.runTransaction(async (transaction) => {
    const companyId = (await transaction.get(usersIn(db).doc(userId))).data()?.companyId;
    if (companyId)
      await leaveCompany(transaction, db, { userId, companyId }, input.companyName ?? "");
  });
  await eraseCompaniesClosedBy(backend, userId);
  await withdrawAllRequestsOf(backend, userId);
  await db.recursiveDelete(messagesOf(db, userId));
  await deleteSignIn(backend, userId);
  await db.runTransaction((transaction) => forgetUser(transaction, db, userId));
  return {};
};
