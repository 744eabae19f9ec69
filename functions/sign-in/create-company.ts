import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { DEFAULT_CURRENCY } from "@/domain/company/currency";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { buildCategory, starterCategories } from "@/domain/tools/category";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData, usersIn } from "@/functions/collections";
import { readCompany } from "@/functions/shared/company";

import { readUser } from "./accounts";

/** A second tap, or a retry after a lost reply, finds the company that the first one made. */
async function requireRepeat(
  transaction: Transaction,
  data: CompanyData,
  userId: string,
  companyName: string,
): Promise<void> {
  const company = await readCompany(transaction, data);
  const member = (await transaction.get(data.members.doc(userId))).data();
  if (member && isAdmin(member) && company.name === companyName) return;
  throw new AppError(
    "already-in-company",
    t("You are already in {{name}}.", { name: company.name }),
  );
}

export const createCompany: Handler<"createCompany"> = (backend, { userId }, input) => {
  const { db } = backend;
  return db.runTransaction(async (transaction) => {
    const user = await readUser(transaction, db, userId);
    if (user.companyId !== null) {
      await requireRepeat(transaction, companyData(db, user.companyId), userId, input.companyName);
      return { companyId: user.companyId };
    }

    const companyId = db.collection("companies").doc().id;
    const data = companyData(db, companyId);
    const createdAt = backend.now();
    transaction.set(data.company, {
      id: companyId,
      name: input.companyName,
      plan: "free",
      fieldTransfersEnabled: true,
      currency: DEFAULT_CURRENCY,
      receiptsEnabled: true,
      timeZone: null,
      toolLimit: FREE_TOOL_LIMIT,
      createdAt,
    });
    transaction.set(data.members.doc(userId), {
      id: userId,
      companyId,
      authUserId: userId,
      name: input.memberName,
      email: user.email,
      phone: null,
      role: "admin",
      active: true,
      createdAt,
      updatedAt: createdAt,
    });
    for (const name of starterCategories()) {
      const category = data.categories.doc();
      transaction.set(category, buildCategory({ id: category.id, name }, companyId));
    }
    transaction.update(usersIn(db).doc(userId), { companyId });
    return { companyId };
  });
};
