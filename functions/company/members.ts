import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { isLastAdmin } from "@/domain/company/crew";
import type { Member } from "@/domain/company/member";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData, updateMirrored, usersIn } from "@/functions/collections";
import { waitingInvitesOf } from "@/functions/invites/invites";
import { withdrawRequestsOf } from "@/functions/records/approvals";
import { readActiveMembers } from "@/functions/shared/company";

/** Another admin may have demoted or removed the caller since the call was let in. */
async function readCrewAsAdmin(
  transaction: Transaction,
  data: CompanyData,
  callerId: string,
): Promise<Member[]> {
  const crew = await readActiveMembers(transaction, data);
  if (crew.some((member) => member.id === callerId && isAdmin(member))) return crew;
  throw new AppError("not-allowed", t("You are no longer an admin."));
}

export function requireAnotherAdmin(memberId: string, crew: readonly Member[]): void {
  if (!isLastAdmin(memberId, crew)) return;
  throw new AppError(
    "last-admin",
    t("A company needs an admin. Make someone else an admin first."),
  );
}

/** Ends a member's access, and revokes the invites that they sent. It reads, then writes. */
export async function endMembership(
  transaction: Transaction,
  data: CompanyData,
  memberId: string,
): Promise<void> {
  const invites = await transaction.get(waitingInvitesOf(data).where("invitedBy", "==", memberId));
  for (const invite of invites.docs) transaction.update(invite.ref, { isRevoked: true });
  updateMirrored(transaction, data.members.doc(memberId), { active: false });
}

export const setRole: Handler<"setRole"> = ({ db }, caller, { memberId, role }) => {
  const data = companyData(db, caller.companyId);
  return db.runTransaction(async (transaction) => {
    const crew = await readCrewAsAdmin(transaction, data, caller.userId);
    if (!crew.some(({ id }) => id === memberId)) {
      throw new AppError("not-found", t("That person is not on your crew."));
    }
    if (role !== "admin") requireAnotherAdmin(memberId, crew);

    updateMirrored(transaction, data.members.doc(memberId), { role });
    return {};
  });
};

export const removeMember: Handler<"removeMember"> = async (backend, caller, { memberId }) => {
  const { db } = backend;
  const data = companyData(db, caller.companyId);
  await db.runTransaction(async (transaction) => {
    const crew = await readCrewAsAdmin(transaction, data, caller.userId);
    // Someone who was removed before may be in another company by now.
    if (!crew.some(({ id }) => id === memberId)) return;
    requireAnotherAdmin(memberId, crew);

    await endMembership(transaction, data, memberId);
    const wasRemoved = memberId !== caller.userId;
    transaction.update(usersIn(db).doc(memberId), { companyId: null, wasRemoved });
  });
  await withdrawRequestsOf(backend, { companyId: caller.companyId, userId: memberId });
  return {};
};

export const setOwnPhone: Handler<"setOwnPhone"> = ({ db }, { companyId, userId }, { phone }) =>
  db.runTransaction(async (transaction) => {
    updateMirrored(transaction, companyData(db, companyId).members.doc(userId), { phone });
    return {};
  });
