import { useEffect, useState } from "react";

import { activeOf } from "@/domain/crew";
import type { Invite } from "@/domain/invite";
import { hasFreeSeat } from "@/domain/subscription";
import { watchWaitingInvites } from "@/services/invites.service";

import { useCompanyView } from "./use-company-view";
import { useServices } from "./use-services";
import { useSubscription } from "./use-subscription";
import { useWorkspace } from "./use-workspace";

export interface Invites {
  /** Null until the server has answered. */
  waiting: readonly Invite[] | null;
  areSeatsFull: boolean;
}

/** For admins only. */
export function useInvites(): Invites {
  const { firebase } = useServices();
  const { companyId } = useWorkspace().owner;
  const subscription = useSubscription() ?? null;
  const members = useCompanyView((view) => view.members);
  const [waiting, setWaiting] = useState<readonly Invite[] | null>(null);

  useEffect(() => watchWaitingInvites(firebase, companyId, setWaiting), [firebase, companyId]);
  return { waiting, areSeatsFull: !hasFreeSeat(subscription, activeOf(members.values()).length) };
}
