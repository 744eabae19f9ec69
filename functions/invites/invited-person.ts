import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import type { Invite } from "@/domain/company/invite";
import type { Person } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import { isListed } from "@/domain/named";
import type { ParsedInputOf } from "@/domain/operations";
import type { CompanyData } from "@/functions/collections";

import { waitingInvitesOf } from "./invites";

/** The person with no login whom the invite is for, following a merge. Null if there is none any more. */
export async function readInvitedPerson(
  transaction: Transaction,
  data: CompanyData,
  { personId }: Pick<Invite, "personId">,
): Promise<Person | null> {
  if (!personId) return null;
  const person = (await transaction.get(data.people.doc(personId))).data();
  if (!person || person.isDeleted || person.sameAsType === "member") return null;
  return person.sameAs ? readInvitedPerson(transaction, data, { personId: person.sameAs }) : person;
}

/**
 * The person whom the admin chose, or else the one whom the address's `earlier` invite is for.
 * A person has one waiting invite, so that only one address can come to hold their tools.
 */
export async function readPersonToInvite(
  transaction: Transaction,
  data: CompanyData,
  { email, personId }: ParsedInputOf<"sendInvite">,
  earlier: Invite | undefined,
): Promise<Person | null> {
  const linked = earlier ? await readInvitedPerson(transaction, data, earlier) : null;
  if (!personId || personId === linked?.id) return linked;
  if (linked) throw alreadyInvited(linked, email);

  const chosen = (await transaction.get(data.people.doc(personId))).data();
  if (!chosen?.active || !isListed(chosen)) {
    throw new AppError("not-found", t("That person is not on your crew."));
  }
  const theirInvites = waitingInvitesOf(data).where("personId", "==", personId);
  const [other] = (await transaction.get(theirInvites)).docs;
  if (other) throw alreadyInvited(chosen, other.data().email);
  return chosen;
}

function alreadyInvited({ name }: Person, email: string): AppError {
  return new AppError(
    "conflict",
    t("{{name}} is already invited as {{email}}. Revoke that invite first.", { name, email }),
  );
}
