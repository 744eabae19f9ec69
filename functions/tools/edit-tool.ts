import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { mayChange } from "@/domain/company/permissions";
import { codesOnlyOn } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import { applyEdit, describeEdit } from "@/domain/tools/tool-edit";
import type { Handler, MemberCaller } from "@/functions/api/handler";
import { type CompanyData, companyData } from "@/functions/collections";
import { requireOwnPhotos } from "@/functions/photos/sign-urls";
import { doneBy, logActivity } from "@/functions/shared/activity";
import {
  claimCodes,
  findClaimedBy,
  releaseCodes,
  requireFreeCodes,
} from "@/functions/shared/code-claims";
import { found } from "@/functions/shared/find-or-make";
import { readTool, revisionIdOf, saveTool } from "@/functions/shared/tools";

import { resolveCategory } from "./choices";

function checkPhotos(caller: MemberCaller, before: Tool, after: Tool): void {
  if (before.photoKeys.length > 0 && after.photoKeys.length === 0) {
    throw new AppError("invalid", "Keep at least one photo of the tool.");
  }
  const added = after.photoKeys.filter((key) => !before.photoKeys.includes(key));
  requireOwnPhotos(caller, added);
}

async function readCategoryName(
  transaction: Transaction,
  data: CompanyData,
  categoryId: string | null,
): Promise<string | null> {
  if (categoryId === null) return null;
  return (await transaction.get(data.categories.doc(categoryId))).data()?.name ?? null;
}

export const editTool: Handler<"editTool"> = (backend, caller, { toolId, changes }) => {
  const data = companyData(backend.db, caller.companyId);
  const { category: choice, ...fields } = changes;
  const newCategoryName = choice?.type === "new" ? choice.name : null;

  return backend.db.runTransaction(async (transaction) => {
    const before = await readTool(transaction, data, toolId);
    if (!mayChange(caller.member, before)) {
      throw new AppError("not-allowed", "Only an admin or whoever added this tool can edit it.");
    }

    const category = choice
      ? await resolveCategory(transaction, data, choice)
      : found(before.categoryId);
    const after = applyEdit(before, { ...fields, categoryId: category.id });
    checkPhotos(caller, before, after);
    const newCodes = codesOnlyOn(after, before);
    await requireFreeCodes(transaction, data, newCodes);
    const droppedCodes = await findClaimedBy(transaction, data, toolId, codesOnlyOn(before, after));

    const changed = describeEdit(before, after, {
      before: await readCategoryName(transaction, data, before.categoryId),
      after: (await readCategoryName(transaction, data, after.categoryId)) ?? newCategoryName,
    });
    if (changed.length === 0) return { tool: before };

    const tool = saveTool(transaction, data, after);
    category.save();
    claimCodes(transaction, data, tool, newCodes);
    releaseCodes(transaction, data, droppedCodes);
    logActivity(transaction, data, revisionIdOf(tool), {
      ...doneBy(caller.userId, toolId, backend.now()),
      kind: "edited",
      changes: changed,
    });
    return { tool };
  });
};
