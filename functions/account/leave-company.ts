import type { Firestore, Transaction } from "firebase-admin/firestore";

import { departureOf, namesCompany } from "@/domain/account/account-deletion";
import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { Owner } from "@/domain/photos/photo-keys";
import { companyData, usersIn } from "@/functions/collections";
import { endMembership, requireAnotherAdmin } from "@/functions/company/members";
import { readActiveMembers, readCompany } from "@/functions/shared/company";

import { closeCompany } from "./close-company";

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
      throw new AppError("invalid", t("Type the company's name to delete it with your account."));
    }
    await closeCompany(transaction, data, userId);
  } else {
    requireAnotherAdmin(userId, crew);
    await endMembership(transaction, data, userId);
  }
  transaction.update(usersIn(db).doc(userId), { companyId: null, wasRemoved: false });
}
