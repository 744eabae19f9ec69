import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";

import { invitesOf } from "./invites";

export const revokeInvite: Handler<"revokeInvite"> = ({ db }, { companyId }, { code }) => {
  const document = invitesOf(companyData(db, companyId)).doc(code);
  return db.runTransaction(async (transaction) => {
    const invite = (await transaction.get(document)).data();
    if (!invite) throw new AppError("not-found", t("That invite no longer exists."));
    if (invite.usedBy !== null) {
      throw new AppError(
        "invite-used",
        t("They have already joined. Remove them in Crew instead."),
      );
    }
    transaction.update(document, { isRevoked: true });
    return {};
  });
};
