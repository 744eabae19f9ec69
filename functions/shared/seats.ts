import type { DocumentReference } from "firebase-admin/firestore";

import { type Subscription, SUBSCRIPTION_ID, subscriptionSchema } from "@/domain/plan/subscription";
import { type CompanyData, typed } from "@/functions/collections";

export function subscriptionOf(data: CompanyData): DocumentReference<Subscription> {
  return typed(data.company.collection("subscriptions"), subscriptionSchema).doc(SUBSCRIPTION_ID);
}
