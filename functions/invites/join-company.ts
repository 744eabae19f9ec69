import { AppError } from "@/domain/app-error";
import type { Invite } from "@/domain/company/invite";
import { t } from "@/domain/language/words";
import type { ParsedInputOf } from "@/domain/operations";
import { hasFreeSeat } from "@/domain/plan/subscription";
import { closeCompany } from "@/functions/account/close-company";
import type { Handler } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { companyData, usersIn } from "@/functions/collections";
import { mergeHolder } from "@/functions/company/merge-holders";
import { readActiveMembers } from "@/functions/shared/company";
import { subscriptionOf } from "@/functions/shared/seats";
import { readUser } from "@/functions/sign-in/accounts";

import { readCompanyToDrop } from "./company-to-drop";
import { readInvitedPerson } from "./invited-person";
import { hasJoinedBy, invitesOf, readInvite, requireUsableBy } from "./invites";

/** The used invite, or "noSeat", because throwing would roll back the mark that tells admins why. */
function redeem(
  backend: Backend,
  userId: string,
  { code, memberName, dropsCompany }: ParsedInputOf<"joinCompany">,
): Promise<Invite | "noSeat"> {
  const { db } = backend;
  return db.runTransaction(async (transaction) => {
    const user = await readUser(transaction, db, userId);
    const invite = await readInvite(transaction, db, code);
    if (hasJoinedBy(invite, user)) return invite;
    requireUsableBy(invite, user, backend.now());
    const ownCompany = await readCompanyToDrop(transaction, db, user);
    if (ownCompany && !dropsCompany) {
      throw new AppError(
        "already-in-company",
        t("You are in {{name}}. Open the invite again to delete that company and join.", {
          name: ownCompany.name,
        }),
      );
    }

    const { companyId } = invite;
    const data = companyData(db, companyId);
    const subscription = (await transaction.get(subscriptionOf(data))).data() ?? null;
    const crew = await readActiveMembers(transaction, data);
    if (!hasFreeSeat(subscription, crew.length)) {
      transaction.update(invitesOf(data).doc(code), { metSeatLimit: true });
      return "noSeat";
    }

    const person = await readInvitedPerson(transaction, data, invite);
    const used = { ...invite, usedBy: userId, personId: person?.id ?? null };

    if (ownCompany) await closeCompany(transaction, companyData(db, ownCompany.id), userId);
    transaction.set(data.members.doc(userId), {
      id: userId,
      companyId,
      authUserId: userId,
      name: memberName,
      email: user.email,
      phone: null,
      role: invite.role,
      active: true,
      createdAt: backend.now(),
      updatedAt: backend.now(),
    });
    transaction.set(invitesOf(data).doc(code), used);
    transaction.update(usersIn(db).doc(userId), { companyId });
    return used;
  });
}

export const joinCompany: Handler<"joinCompany"> = async (backend, { userId }, input) => {
  const invite = await redeem(backend, userId, input);
  if (invite === "noSeat") {
    throw new AppError(
      "seat-limit",
      t(
        "Every seat on this company's plan is taken. Your invite is still good: ask the office to add a seat, then try again.",
      ),
    );
  }

  // A join that is repeated merges again, which finishes a merge that was cut short.
  if (invite.personId) {
    await mergeHolder(
      backend,
      invite.companyId,
      { type: "person", id: invite.personId },
      { type: "member", id: userId },
    );
  }
  return {};
};
