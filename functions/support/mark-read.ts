import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { isOnSide } from "@/domain/support/support";
import type { Handler } from "@/functions/api/handler";
import { readUser } from "@/functions/sign-in/accounts";

import { messagesOf, readInbox, threadOf } from "./threads";

/** Goes by the last message that was on screen, so one that arrives meanwhile stays unread. */
export const markSupportRead: Handler<"markSupportRead"> = ({ db }, { userId }, input) =>
  db.runTransaction(async (transaction) => {
    const { threadId, side, upToMessageId } = input;
    if (!isOnSide(await readUser(transaction, db, userId), side, threadId)) {
      throw new AppError("not-allowed", t("This conversation isn't yours."));
    }
    const thread = (await transaction.get(threadOf(db, threadId))).data();
    const message = (await transaction.get(messagesOf(db, threadId).doc(upToMessageId))).data();
    if (!thread || !message) throw new AppError("not-found", t("That message is gone."));

    const readUpTo = Math.max(thread[side].readUpTo, message.createdAt);
    const read = { ...thread, [side]: { ...thread[side], readUpTo } };
    const inbox = await readInbox(transaction, db, read, side);
    transaction.set(threadOf(db, threadId), { ...thread, [side]: inbox });
    return {};
  });
