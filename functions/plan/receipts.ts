import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { SUBSCRIPTION_ID } from "@/domain/plan/subscription";
import { type CompanyData, typed } from "@/functions/collections";

const RECEIPTS = "receipts";

const storedReceiptSchema = z.object({
  receipt: z.string(),
  purchaseId: z.string(),
  paidBy: z.string(),
});
export type StoredReceipt = z.infer<typeof storedReceiptSchema>;

/**
 * Kept apart from the subscription, which members can read. It is also the company's claim on the
 * purchase, so deleting the company frees the purchase for its buyer's next one.
 */
export function receiptOf(data: CompanyData): DocumentReference<StoredReceipt> {
  return typed(data.company.collection(RECEIPTS), storedReceiptSchema).doc(SUBSCRIPTION_ID);
}

export async function servesAnotherCompany(
  transaction: Transaction,
  data: CompanyData,
  purchaseId: string,
): Promise<boolean> {
  const claims = await transaction.get(
    data.company.firestore.collectionGroup(RECEIPTS).where("purchaseId", "==", purchaseId),
  );
  return claims.docs.some(({ ref }) => ref.path !== receiptOf(data).path);
}
