import { randomBytes, randomUUID } from "node:crypto";

import { AppError } from "@/domain/app-error";
import { inviteLink } from "@/domain/company/invite";
import { buildPerson } from "@/domain/holders/person";
import { currentLocale, type Language } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { INVITE_LIFETIME_MS } from "@/domain/limits";
import type { ParsedInputOf } from "@/domain/operations";
import type { Handler, MemberCaller } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { companyData } from "@/functions/collections";
import { readCompany } from "@/functions/shared/company";
import { requireRoomIn } from "@/functions/shared/company-limits";
import { forReader } from "@/functions/shared/reader-locale";

import { countInviteMail } from "./daily-limit";
import { inviteMail } from "./invite-mail";
import { readPersonToInvite } from "./invited-person";
import { invitesOf, waitingInvitesOf } from "./invites";

const CODE_BYTES = 16;

function storeInvite(
  backend: Backend,
  caller: MemberCaller,
  input: ParsedInputOf<"sendInvite">,
): Promise<{ code: string; companyName: string; language: Language }> {
  const { companyId, userId } = caller;
  const { email, name, language: picked } = input;
  const data = companyData(backend.db, companyId);
  const onCrew = data.members.where("email", "==", email).where("active", "==", true);
  const waiting = waitingInvitesOf(data).where("email", "==", email);

  return backend.db.runTransaction(async (transaction) => {
    const company = await readCompany(transaction, data);
    const [member] = (await transaction.get(onCrew)).docs;
    if (member)
      throw new AppError(
        "conflict",
        t("{{name}} is already on your crew.", { name: member.data().name }),
      );
    const [earlier] = (await transaction.get(waiting)).docs;
    let person = await readPersonToInvite(transaction, data, input, earlier?.data());
    if (!person && name) await requireRoomIn(transaction, data, "people", 1);

    const code = earlier?.id ?? randomBytes(CODE_BYTES).toString("hex");
    const language = picked ?? earlier?.data().language ?? currentLocale().language;
    const sentAt = backend.now();
    await countInviteMail(transaction, data, sentAt);
    if (!person && name) {
      person = buildPerson({ id: randomUUID(), name, phone: null, firm: null }, caller);
      transaction.set(data.people.doc(person.id), person);
    }
    transaction.set(invitesOf(data).doc(code), {
      code,
      companyId,
      email,
      role: "field",
      personId: person?.id ?? null,
      language,
      invitedBy: userId,
      sentAt,
      mail: "unconfirmed",
      expiresAt: sentAt + INVITE_LIFETIME_MS,
      usedBy: null,
      isRevoked: false,
      metSeatLimit: earlier?.data().metSeatLimit ?? false,
    });
    return { code, companyName: company.name, language };
  });
}

export const sendInvite: Handler<"sendInvite"> = async (backend, caller, input) => {
  const { email } = input;
  const { code, companyName, language } = await storeInvite(backend, caller, input);
  const link = inviteLink(backend.settings.webUrl, code);
  const mail = await backend.mailer.send(
    forReader({ ...currentLocale(), language }, () =>
      inviteMail({ to: email, inviterName: caller.member.name, companyName, link }),
    ),
  );
  // The invite stands whatever became of its mail, since the admin can pass the link on by hand.
  await invitesOf(companyData(backend.db, caller.companyId)).doc(code).update({ mail });
  return { code, email, mail };
};
