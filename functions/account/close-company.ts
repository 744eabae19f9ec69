import type { Transaction } from "firebase-admin/firestore";

import { type CompanyData, updateMirrored } from "@/functions/collections";
import { waitingInvitesOf } from "@/functions/invites/invites";
import { readActiveMembers, readCompany } from "@/functions/shared/company";

import { closedCompanies } from "./erasure";

/** It has one member, no tool, no project and no paid plan, so nothing is lost by closing it. */
export async function isEmptyCompany(
  transaction: Transaction,
  data: CompanyData,
): Promise<boolean> {
  const [company, crew, tools, projects] = await Promise.all([
    readCompany(transaction, data),
    readActiveMembers(transaction, data),
    transaction.get(data.tools.limit(1)),
    transaction.get(data.projects.limit(1)),
  ]);
  return company.plan === "free" && crew.length === 1 && tools.empty && projects.empty;
}

/** Ends its last member's access, and marks the company to be erased. It reads, then writes. */
export async function closeCompany(
  transaction: Transaction,
  data: CompanyData,
  memberId: string,
): Promise<void> {
  // Nobody may join while the rest is being erased.
  const invites = await transaction.get(waitingInvitesOf(data));
  for (const invite of invites.docs) transaction.delete(invite.ref);
  transaction.set(closedCompanies(data.company.firestore).doc(data.company.id), {
    closedBy: memberId,
  });
  updateMirrored(transaction, data.members.doc(memberId), { active: false });
}
