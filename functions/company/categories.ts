import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_CALL } from "@/domain/limits";
import { findNamed, isListed } from "@/domain/named";
import { buildCategory, type Category, categoryNameTaken } from "@/domain/tools/category";
import type { Handler } from "@/functions/api/handler";
import { companyData, type CompanyData, readableIn, updateMirrored } from "@/functions/collections";
import { requireRoomIn } from "@/functions/shared/company-limits";
import { saveTool } from "@/functions/shared/tools";

/** Another category that has this one's name. */
export async function findCategoryNamesake(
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

    const namesake = await findCategoryNamesake(transaction, data, category);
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
    const namesake = await findCategoryNamesake(transaction, data, renamed);
    if (namesake) throw categoryNameTaken(namesake);
    transaction.set(data.categories.doc(renamed.id), { ...before, ...renamed });
    return {};
  });
};

/**
 * Moves some of a category's tools to the survivor, or with none to no category. The category goes
 * only with its last tools, so a call that stops half-way can be made again.
 */
async function emptyOneStep(
  transaction: Transaction,
  data: CompanyData,
  categoryId: string,
  survivorId: string | null,
): Promise<{ isGone: boolean }> {
  const inCategory = data.tools.where("categoryId", "==", categoryId);
  const document = data.categories.doc(categoryId);
  const [stored, page, survivor] = await Promise.all([
    transaction.get(document),
    transaction.get(inCategory.limit(MAX_TOOLS_A_CALL)),
    readSurvivingCategory(transaction, data, survivorId),
  ]);
  if (survivorId && !survivor) {
    throw new AppError("not-found", t("That category is gone. Pick another."));
  }
  // Another admin has merged the two the other way round.
  if (survivor?.id === categoryId) return { isGone: true };

  const tools = readableIn(page);
  for (const tool of tools)
    saveTool(transaction, data, { ...tool, categoryId: survivor?.id ?? null });

  const isGone = page.size < MAX_TOOLS_A_CALL || tools.length === 0;
  const category = stored.data();
  if (!isGone || !category || !isListed(category)) return { isGone };

  updateMirrored(transaction, document, survivor ? { sameAs: survivor.id } : { isDeleted: true });
  if (survivor && category.intervals) {
    // So that no tool stops being inspected.
    const intervals = { ...category.intervals, ...survivor.intervals };
    transaction.set(data.categories.doc(survivor.id), { ...survivor, intervals });
  }
  return { isGone };
}

async function emptyCategory(
  data: CompanyData,
  categoryId: string,
  survivorId: string | null,
): Promise<Record<string, never>> {
  while (true) {
    const step = await data.company.firestore.runTransaction((transaction) =>
      emptyOneStep(transaction, data, categoryId, survivorId),
    );
    if (step.isGone) return {};
  }
}

export const deleteCategory: Handler<"deleteCategory"> = ({ db }, { companyId }, { categoryId }) =>
  emptyCategory(companyData(db, companyId), categoryId, null);

export const mergeCategories: Handler<"mergeCategories"> = ({ db }, { companyId }, input) =>
  emptyCategory(companyData(db, companyId), input.categoryId, input.survivorId);
