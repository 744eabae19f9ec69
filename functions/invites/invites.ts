import type { CollectionReference, Firestore, Query, Transaction } from "firebase-admin/firestore";

import type { User } from "@/domain/account/user";
import { AppError } from "@/domain/app-error";
import {
  type Invite,
  inviteSchema,
  type InviteState,
  inviteStateOf,
} from "@/domain/company/invite";
import { t } from "@/domain/language/words";
import { type CompanyData, typed } from "@/functions/collections";

const REFUSALS: Record<Exclude<InviteState, "open">, () => AppError> = {
  expired: () =>
    new AppError("expired", t("This invite has expired. Ask the office to send it again.")),
  used: () =>
    new AppError(
      "invite-used",
      t(
        "An invite works once. If you are on the crew, just sign in. If not, ask the office for a new one.",
      ),
    ),
  revoked: () =>
    new AppError(
      "invite-revoked",
      t("The office has withdrawn this invite. Ask them for a new one."),
    ),
};

export function invitesOf(data: CompanyData): CollectionReference<Invite> {
  return typed(data.company.collection("invites"), inviteSchema);
}

/** Neither used nor revoked, though they may have expired. */
export function waitingInvitesOf(data: CompanyData): Query<Invite> {
  return invitesOf(data).where("usedBy", "==", null).where("isRevoked", "==", false);
}

/** From every company, in every state. */
export function invitesSentTo(db: Firestore, email: string): Query {
  return db.collectionGroup("invites").where("email", "==", email);
}

export async function readInvite(
  transaction: Transaction,
  db: Firestore,
  code: string,
): Promise<Invite> {
  const withCode = db.collectionGroup("invites").where("code", "==", code);
  const [found] = (await transaction.get(withCode)).docs;
  if (!found) {
    throw new AppError(
      "not-found",
      t("This link leads to no invite. Ask the office for a new one."),
    );
  }
  return inviteSchema.parse(found.data());
}

export function requireOpen(invite: Invite, now: number): void {
  const state = inviteStateOf(invite, now);
  if (state !== "open") throw REFUSALS[state]();
}

/** True after a second tap, a lost reply, or when the mail's link is opened again. */
export function hasJoinedBy(invite: Invite, user: User): boolean {
  return invite.usedBy === user.id && user.companyId === invite.companyId;
}

export function requireUsableBy(invite: Invite, user: User, now: number): void {
  requireOpen(invite, now);
  if (invite.email !== user.email) {
    throw new AppError(
      "wrong-address",
      t("You are signed in as {{email}}. Use the address that the invite was sent to.", {
        email: user.email,
      }),
    );
  }
}
