import { query, where } from "firebase/firestore";

import { type Invite, inviteSchema } from "@/domain/company/invite";

import { companyCollection, type FirebaseClient } from "./firebase";
import { type Stop, watchQuery } from "./listen";

/** Invites that are neither used nor revoked, by address. Only an admin may read them. */
export function watchWaitingInvites(
  firebase: FirebaseClient,
  companyId: string,
  onChange: (invites: Invite[]) => void,
): Stop {
  const waiting = query(
    companyCollection(firebase, companyId, "invites"),
    where("usedBy", "==", null),
    where("isRevoked", "==", false),
  );
  return watchQuery(waiting, inviteSchema, (invites) =>
    onChange(invites.sort((a, b) => a.email.localeCompare(b.email))),
  );
}
