import { AppError } from "@/domain/app-error";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import type { Access } from "@/domain/operations/operation";
import type { Backend } from "@/functions/backend";
import { companyData } from "@/functions/collections";

import type { Callers, MemberCaller, SignedInCaller } from "./handler";

/** What the platform says of a request, which the caller cannot forge. */
export interface Sender {
  userId: string | null;
  network: string;
}

/** The company is only the caller's word, until it is checked here. */
export interface Identity extends Sender {
  companyId: string | null;
}

async function requireSignedIn(_backend: Backend, { userId }: Identity): Promise<SignedInCaller> {
  if (userId === null) throw new AppError("signed-out", t("Sign in to continue."));
  return { userId };
}

async function requireMember(backend: Backend, identity: Identity): Promise<MemberCaller> {
  const { userId } = await requireSignedIn(backend, identity);
  const { companyId } = identity;
  if (companyId === null) throw new AppError("not-a-member", t("Join or create a company first."));

  const member = (await companyData(backend.db, companyId).members.doc(userId).get()).data();
  if (!member?.active) {
    throw new AppError(
      "not-a-member",
      t("You are not in this company. Ask an admin for an invite."),
    );
  }
  return { userId, companyId, member };
}

async function requireAdmin(backend: Backend, identity: Identity): Promise<MemberCaller> {
  const caller = await requireMember(backend, identity);
  if (!isAdmin(caller.member)) throw new AppError("not-allowed", t("Only an admin can do that."));
  return caller;
}

const checks: {
  [Level in Access]: (backend: Backend, identity: Identity) => Promise<Callers[Level]>;
} = {
  anyone: (_backend, { network }) => Promise.resolve({ network }),
  signedIn: requireSignedIn,
  member: requireMember,
  admin: requireAdmin,
};

export function admit<Level extends Access>(
  backend: Backend,
  identity: Identity,
  access: Level,
): Promise<Callers[Level]> {
  return checks[access](backend, identity);
}
