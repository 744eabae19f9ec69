import { useEffect, useState } from "react";

import type { Subscription } from "@/domain/plan/subscription";
import { watchSubscription } from "@/services/subscription.service";

import { useServices } from "./use-services";
import { useWorkspace } from "./use-workspace";

/** Undefined until the server has answered, and null for a company that never subscribed. */
export function useSubscription(): Subscription | null | undefined {
  const { firebase } = useServices();
  const { companyId } = useWorkspace().owner;
  const [subscription, setSubscription] = useState<Subscription | null>();
  useEffect(() => watchSubscription(firebase, companyId, setSubscription), [firebase, companyId]);
  return subscription;
}
