import { buildPerson } from "@/domain/holders/person";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";
import { requireUnusedHolderId } from "@/functions/shared/holders";

export const addPerson: Handler<"addPerson"> = ({ db }, caller, given) => {
  const data = companyData(db, caller.companyId);
  const document = data.people.doc(given.id);
  return db.runTransaction(async (transaction) => {
    // A phone whose reply was lost sends the same person again.
    if ((await transaction.get(document)).exists) return {};

    await requireUnusedHolderId(transaction, data, given.id);
    transaction.set(document, buildPerson(given, caller));
    return {};
  });
};
