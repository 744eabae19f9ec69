import { doc } from "firebase/firestore";

import { type Subscription, SUBSCRIPTION_ID, subscriptionSchema } from "@/domain/plan/subscription";

import { companyCollection, type FirebaseClient } from "./firebase";
import { type Stop, watchDocument } from "./listen";

export function watchSubscription(
  firebase: FirebaseClient,
  companyId: string,
  onChange: (subscription: Subscription | null) => void,
): Stop {
  const current = doc(companyCollection(firebase, companyId, "subscriptions"), SUBSCRIPTION_ID);
  return watchDocument(current, subscriptionSchema, onChange);
}
