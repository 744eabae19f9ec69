import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData } from "@/functions/collections";
import { saveTool } from "@/functions/shared/tools";

const TOOLS_A_STEP = 200;

export const saveCategory: Handler<"saveCategory"> = ({ db }, { companyId }, input) => {
  const { categoryId, name } = input;
  const nameLower = name.toLowerCase();
  const { categories } = companyData(db, companyId);
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(categories.where("nameLower", "==", nameLower));
    const other = docs.find(({ id }) => id !== categoryId)?.data();
    if (other) throw new AppError("conflict", `There is already a category called ${other.name}.`);

    transaction.set(categories.doc(categoryId), { id: categoryId, companyId, name, nameLower });
    return {};
  });
};

/** The category goes only with its last tools, so a call that stops half-way can be made again. */
async function emptyOneStep(
  transaction: Transaction,
  data: CompanyData,
  categoryId: string,
): Promise<{ isDeleted: boolean }> {
  const inCategory = data.tools.where("categoryId", "==", categoryId);
  const { docs } = await transaction.get(inCategory.limit(TOOLS_A_STEP));
  for (const tool of docs) saveTool(transaction, data, { ...tool.data(), categoryId: null });

  const isDeleted = docs.length < TOOLS_A_STEP;
  if (isDeleted) transaction.delete(data.categories.doc(categoryId));
  return { isDeleted };
}

export const deleteCategory: Handler<"deleteCategory"> = async ({ db }, caller, { categoryId }) => {
  const data = companyData(db, caller.companyId);
  while (true) {
    const step = await db.runTransaction((transaction) =>
      emptyOneStep(transaction, data, categoryId),
    );
    if (step.isDeleted) return {};
  }
};
