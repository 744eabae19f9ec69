import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import { type CompanyData, readableIn } from "@/functions/collections";

export async function readCompany(transaction: Transaction, data: CompanyData): Promise<Company> {
  const company = (await transaction.get(data.company)).data();
  if (!company) throw new AppError("not-a-member", t("This company has been deleted."));
  return company;
}

/** Nobody can join, leave or change role until the transaction ends. */
export async function readActiveMembers(
  transaction: Transaction,
  data: CompanyData,
): Promise<Member[]> {
  return readableIn(await transaction.get(data.members.where("active", "==", true)));
}
