import type { Transaction } from "firebase-admin/firestore";

import type { Holder } from "@/domain/holder";
import type { CompanyData } from "@/functions/collections";

export const UNKNOWN_HOLDER = "That crew member or project is not in this company. Pick another.";

/** A removed member and an archived project still count: the tool did go there. */
export async function isKnownHolder(
  transaction: Transaction,
  data: CompanyData,
  holder: Holder,
): Promise<boolean> {
  if (holder.type === "none") return true;
  if (holder.type === "member") return (await transaction.get(data.members.doc(holder.id))).exists;
  return (await transaction.get(data.projects.doc(holder.id))).exists;
}
