import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import type { Member } from "@/domain/member";
import { type Subscription, SUBSCRIPTION_ID, subscriptionSchema } from "@/domain/subscription";
import { type CompanyData, typed } from "@/functions/collections";

export function subscriptionOf(data: CompanyData): DocumentReference<Subscription> {
  return typed(data.company.collection("subscriptions"), subscriptionSchema).doc(SUBSCRIPTION_ID);
}

/** Nobody can join, leave or change role until the transaction ends. */
export async function readActiveMembers(
  transaction: Transaction,
  data: CompanyData,
): Promise<Member[]> {
  const { docs } = await transaction.get(data.members.where("active", "==", true));
  return docs.map((member) => member.data());
}
