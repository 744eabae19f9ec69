import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { User } from "@/domain/account/user";
import { AppError } from "@/domain/app-error";
import type { Company } from "@/domain/company/company";
import { t } from "@/domain/language/words";
import { isEmptyCompany } from "@/functions/account/close-company";
import { companyData } from "@/functions/collections";
import { readCompany } from "@/functions/shared/company";

/**
 * The empty company that a user must give up to join another, or null if they are in none.
 * It refuses someone whose company is in use.
 */
export async function readCompanyToDrop(
  transaction: Transaction,
  db: Firestore,
  { companyId }: User,
): Promise<Company | null> {
  if (companyId === null) return null;
  const data = companyData(db, companyId);
  const company = await readCompany(transaction, data);
  if (await isEmptyCompany(transaction, data)) return company;
  throw new AppError(
    "already-in-company",
    t(
      "You are in {{name}}, and an account has one company. Ask an admin there to remove you. If it is only you, delete your account in Settings and ask for a new invite.",
      { name: company.name },
    ),
  );
}
