import type { Handler } from "@/functions/api/handler";
import { usersIn } from "@/functions/collections";
import { readUser } from "@/functions/sign-in/accounts";

export const setLocale: Handler<"setLocale"> = ({ db }, { userId }, locale) =>
  db.runTransaction(async (transaction) => {
    const user = await readUser(transaction, db, userId);
    transaction.update(usersIn(db).doc(user.id), { locale });
    return {};
  });
