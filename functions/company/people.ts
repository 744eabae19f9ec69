import { AppError } from "@/domain/app-error";
import { mayChange } from "@/domain/company/permissions";
import { buildPerson, type Person } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import type { Handler, MemberCaller } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { companyData } from "@/functions/collections";
import { requireRoomIn } from "@/functions/shared/company-limits";
import { requireUnusedHolderId } from "@/functions/shared/holders";

export const addPerson: Handler<"addPerson"> = ({ db }, caller, given) => {
  const data = companyData(db, caller.companyId);
  const document = data.people.doc(given.id);
  return db.runTransaction(async (transaction) => {
    // A phone whose reply was lost sends the same person again.
    if ((await transaction.get(document)).exists) return {};
    await requireRoomIn(transaction, data, "people", 1);

    await requireUnusedHolderId(transaction, data, given.id);
    transaction.set(document, buildPerson(given, caller));
    return {};
  });
};

function changePerson(
  { db }: Backend,
  caller: MemberCaller,
  personId: string,
  changes: Partial<Person>,
): Promise<Record<string, never>> {
  const document = companyData(db, caller.companyId).people.doc(personId);
  return db.runTransaction(async (transaction) => {
    const before = (await transaction.get(document)).data();
    if (!before || before.sameAs) {
      throw new AppError("not-found", t("That person is not on your crew."));
    }
    if (!mayChange(caller.member, before)) {
      throw new AppError(
        "not-allowed",
        t("Only an admin or whoever added a person can change their details."),
      );
    }
    transaction.set(document, { ...before, ...changes });
    return {};
  });
}

export const editPerson: Handler<"editPerson"> = (backend, caller, { personId, changes }) =>
  changePerson(backend, caller, personId, changes);

export const setPersonActive: Handler<"setPersonActive"> = (
  backend,
  caller,
  { personId, active },
) => changePerson(backend, caller, personId, { active });
