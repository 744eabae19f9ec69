import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { type Holder, HOLDER_RULES, toHolder } from "@/domain/holders/holder";
import { sameAsField } from "@/domain/named";
import { refusalMessageOf } from "@/domain/records/records";
import type { CompanyData } from "@/functions/collections";

/** Null for nobody. */
export function holderDocument(data: CompanyData, holder: Holder): DocumentReference | null {
  if (holder.type === "none") return null;
  return data.company.collection(HOLDER_RULES[holder.type].collection).doc(holder.id);
}

/**
 * The holder, or the one that it is the same as. A removed member and an archived project still
 * count, because the tool did go there.
 */
export async function readSurvivingHolder(
  transaction: Transaction,
  data: CompanyData,
  holder: Holder,
): Promise<Holder> {
  const document = holderDocument(data, holder);
  if (!document) return holder;
  const stored = await transaction.get(document);
  if (!stored.exists) throw new AppError("not-found", refusalMessageOf("unknown-holder"));
  return toHolder(holder.type, sameAsField.parse(stored.get("sameAs")) ?? holder.id);
}
