import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import type { Holder } from "@/domain/holders/holder";
import type { CompanyData } from "@/functions/collections";

export const UNKNOWN_HOLDER = "That crew member or project is not in this company. Pick another.";

/** Null for nobody. */
export function holderDocument(data: CompanyData, holder: Holder): DocumentReference | null {
  if (holder.type === "none") return null;
  return (holder.type === "member" ? data.members : data.projects).doc(holder.id);
}

/** A removed member and an archived project still count: the tool did go there. */
export async function isKnownHolder(
  transaction: Transaction,
  data: CompanyData,
  holder: Holder,
): Promise<boolean> {
  const document = holderDocument(data, holder);
  return document === null || (await transaction.get(document)).exists;
}
