import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { findNamed } from "@/domain/named";
import { buildCategory, type Category, categoryNameTaken } from "@/domain/tools/category";
import type { Handler } from "@/functions/api/handler";
import { companyData, type CompanyData, readableIn, updateMirrored } from "@/functions/collections";
import { requireRoomIn } from "@/functions/shared/company-limits";
import { saveTool } from "@/functions/shared/tools";

const TOOLS_A_STEP = 200;

/** Another category that has this one's name. */
async function findNamesake(
  transaction: Transaction,
  data: CompanyData,
  { id, name, nameLower }: Category,
): Promise<Category | undefined> {
  const sameName = readableIn(
    await transaction.get(data.categories.where("nameLower", "==", nameLower)),
  );
  return findNamed(
    sameName.filter((other) => other.id !== id),
    name,
  );
}

/** The category, or the one that it is the same as. Null if it has been deleted. */
export async function readSurvivingCategory(
  transaction: Transaction,
  data: CompanyData,
  id: string | null,
): Promise<Category | null> {
  const category = id && (await transaction.get(data.categories.doc(id))).data();
  if (!category || category.isDeleted) return null;
  return category.sameAs ? readSurvivingCategory(transaction, data, category.sameAs) : category;
}

export const addCategory: Handler<"addCategory"> = ({ db }, { companyId }, given) => {
  const data = companyData(db, companyId);
  const category = buildCategory(given, companyId);
  return db.runTransaction(async (transaction) => {
    // A phone whose reply was lost sends the same category again.
    if ((await transaction.get(data.categories.doc(category.id))).exists) return {};
    await requireRoomIn(transaction, data, "categories", 1);

    const namesake = await findNamesake(transaction, data, category);
    transaction.set(data.categories.doc(category.id), {
      ...category,
      sameAs: namesake?.id ?? null,
    });
    return {};
  });
};

export const renameCategory: Handler<"renameCategory"> = ({ db }, { companyId }, input) => {
  const data = companyData(db, companyId);
  return db.runTransaction(async (transaction) => {
    const before = await readSurvivingCategory(transaction, data, input.categoryId);
    if (!before) throw new AppError("not-found", t("This category has been deleted."));

    const renamed = buildCategory({ id: before.id, name: input.name }, companyId);
    const namesake = await findNamesake(transaction, data, renamed);
    if (namesake) throw categoryNameTaken(namesake);
    transaction.set(data.categories.doc(renamed.id), { ...before, ...renamed });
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
  const document = data.categories.doc(categoryId);
  const [category, page] = await Promise.all([
    transaction.get(document),
    transaction.get(inCategory.limit(TOOLS_A_STEP)),
  ]);
  const tools = readableIn(page);
  for (const tool of tools) saveTool(transaction, data, { ...tool, categoryId: null });

  const isDeleted = page.size < TOOLS_A_STEP || tools.length === 0;
  if (isDeleted && category.exists) updateMirrored(transaction, document, { isDeleted });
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
