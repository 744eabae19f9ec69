import type { Firestore, Transaction } from "firebase-admin/firestore";

import { departureOf, namesCompany } from "@/domain/account-deletion";
import { AppError } from "@/domain/app-error";
import { companyPhotoPrefix, type Owner } from "@/domain/photo-keys";
import type { Backend } from "@/functions/backend";
import { companyData, usersIn } from "@/functions/collections";
import { requireAnotherAdmin } from "@/functions/company/members";
import { invitesOf } from "@/functions/invites/invites";
import { readActiveMembers } from "@/functions/shared/seats";
import { readCompany } from "@/functions/shared/tool-limit";

/** Companies that have no members left and are not yet erased. It is how a retry finds them. */
const CLOSED_COMPANIES = "closedCompanies";

/** Ends the member's access. If they were alone in the company, that closes it. */
export async function leaveCompany(
  transaction: Transaction,
  db: Firestore,
  { userId, companyId }: Owner,
  typedCompanyName: string,
): Promise<void> {
  const data = companyData(db, companyId);
  const crew = await readActiveMembers(transaction, data);

  if (departureOf(userId, crew) === "closesCompany") {
    if (!namesCompany(typedCompanyName, await readCompany(transaction, data))) {
      throw new AppError("invalid", "Type the company's name to delete it with your account.");
    }
    // Nobody may join while the rest is being erased.
    const invites = await transaction.get(invitesOf(data).where("usedBy", "==", null));
    for (const invite of invites.docs) transaction.delete(invite.ref);
    transaction.set(db.collection(CLOSED_COMPANIES).doc(companyId), { closedBy: userId });
  } else {
    requireAnotherAdmin(userId, crew);
  }
  transaction.update(data.members.doc(userId), { active: false });
  transaction.update(usersIn(db).doc(userId), { companyId: null });
}

export async function eraseCompaniesClosedBy(
  { db, bucket }: Backend,
  userId: string,
): Promise<void> {
  const closed = await db.collection(CLOSED_COMPANIES).where("closedBy", "==", userId).get();
  for (const { id, ref } of closed.docs) {
    await db.recursiveDelete(companyData(db, id).company);
    await bucket.deleteAllUnder(companyPhotoPrefix(id));
    await ref.delete();
  }
}
