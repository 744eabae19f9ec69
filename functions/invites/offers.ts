import type { Firestore, Transaction } from "firebase-admin/firestore";

import {
  type Invite,
  type InviteOffer,
  inviteSchema,
  inviteStateOf,
  maskEmail,
} from "@/domain/company/invite";
import { t } from "@/domain/language/words";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";
import { readCompany } from "@/functions/shared/company";
import { readUser } from "@/functions/sign-in/accounts";

import { readCompanyToDrop } from "./company-to-drop";
import { hasJoinedBy, invitesSentTo, readInvite, requireOpen, requireUsableBy } from "./invites";

/** Takes no locks, so looking at an invite never holds up the company's work. */
const READ_ONLY = { readOnly: true } as const;

async function offerOf(
  transaction: Transaction,
  db: Firestore,
  invite: Invite,
): Promise<InviteOffer> {
  const data = companyData(db, invite.companyId);
  const company = await readCompany(transaction, data);
  const inviter = (await transaction.get(data.members.doc(invite.invitedBy))).data();
  return {
    code: invite.code,
    companyId: company.id,
    companyName: company.name,
    inviterName: inviter?.active ? inviter.name : t("The office"),
    maskedEmail: maskEmail(invite.email),
  };
}

export const previewInvite: Handler<"previewInvite"> = (backend, _caller, { code }) =>
  backend.db.runTransaction(async (transaction) => {
    const invite = await readInvite(transaction, backend.db, code);
    requireOpen(invite, backend.now());
    return offerOf(transaction, backend.db, invite);
  }, READ_ONLY);

export const checkInvite: Handler<"checkInvite"> = (backend, { userId }, { code }) =>
  backend.db.runTransaction(async (transaction) => {
    const user = await readUser(transaction, backend.db, userId);
    const invite = await readInvite(transaction, backend.db, code);
    if (hasJoinedBy(invite, user)) {
      return { ...(await offerOf(transaction, backend.db, invite)), companyToDrop: null };
    }
    requireUsableBy(invite, user, backend.now());
    const ownCompany = await readCompanyToDrop(transaction, backend.db, user);
    const offer = await offerOf(transaction, backend.db, invite);
    return { ...offer, companyToDrop: ownCompany?.name ?? null };
  }, READ_ONLY);

export const listOwnInvites: Handler<"listOwnInvites"> = (backend, { userId }) =>
  backend.db.runTransaction(async (transaction) => {
    const { email } = await readUser(transaction, backend.db, userId);
    const { docs } = await transaction.get(invitesSentTo(backend.db, email));
    const offers = docs
      .map((document) => inviteSchema.parse(document.data()))
      .filter((invite) => inviteStateOf(invite, backend.now()) === "open")
      .sort((a, b) => b.sentAt - a.sentAt)
      .map((invite) => offerOf(transaction, backend.db, invite));
    return { offers: await Promise.all(offers) };
  }, READ_ONLY);
