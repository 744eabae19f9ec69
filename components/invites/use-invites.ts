import { useEffect, useState } from "react";

import { activeOf } from "@/domain/company/crew";
import { type Invite, inviteStateOf } from "@/domain/company/invite";
import { hasFreeSeat, seatsMissingFor } from "@/domain/plan/subscription";
import { useCompanyView } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { useSubscription } from "@/hooks/use-subscription";
import { useWorkspace } from "@/hooks/use-workspace";
import { watchWaitingInvites } from "@/services/invites.service";

export interface Invites {
  /** Null until the server has answered. */
  waiting: readonly Invite[] | null;
  /** The waiting invites that have not expired. */
  open: readonly Invite[];
  areSeatsFull: boolean;
  /** How many more seats it takes for everyone invited to join. */
  seatsMissing: number;
}

/** For admins only. */
export function useInvites(): Invites {
  const { firebase } = useServices();
  const { companyId } = useWorkspace().owner;
  const subscription = useSubscription() ?? null;
  const members = useCompanyView((view) => view.members);
  const now = useNow();
  const [waiting, setWaiting] = useState<readonly Invite[] | null>(null);

  useEffect(() => watchWaitingInvites(firebase, companyId, setWaiting), [firebase, companyId]);

  const crewCount = activeOf(members.values()).length;
  const open = (waiting ?? []).filter((invite) => inviteStateOf(invite, now) === "open");
  return {
    waiting,
    open,
    areSeatsFull: !hasFreeSeat(subscription, crewCount),
    seatsMissing: seatsMissingFor(crewCount + open.length, subscription),
  };
}
