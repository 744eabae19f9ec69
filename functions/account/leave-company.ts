import type { Firestore, Transaction } from "firebase-admin/firestore";

import { departureOf, namesCompany } from "@/domain/account/account-deletion";
import { AppError } from "@/domain/app-error";
import type { Owner } from "@/domain/photos/photo-keys";
import { companyData, updateMirrored, usersIn } from "@/functions/collections";
import { requireAnotherAdmin } from "@/functions/company/members";
import { invitesOf } from "@/functions/invites/invites";
import { readActiveMembers, readCompany } from "@/functions/shared/company";

import { closedCompanies } from "./erasure";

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
    transaction.set(closedCompanies(db).doc(companyId), { closedBy: userId });
  } else {
    requireAnotherAdmin(userId, crew);
  }
  updateMirrored(transaction, data.members.doc(userId), { active: false });
  transaction.update(usersIn(db).doc(userId), { companyId: null });
}
