import { AppError } from "@/domain/app-error";
import { mayChange } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { codesOnlyOn } from "@/domain/tools/codes";
import { withFormerIdentity } from "@/domain/tools/identity";
import { mergeEdit } from "@/domain/tools/merge-edit";
import type { Tool } from "@/domain/tools/tool";
import { applyEdit, describeEdit } from "@/domain/tools/tool-edit";
import { withPhotoTimes } from "@/domain/tools/tool-photos";
import type { Handler, MemberCaller } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";
import { readSurvivingCategory } from "@/functions/company/categories";
import { requireOwnPhotos } from "@/functions/photos/sign-urls";
import { doneBy, logActivity } from "@/functions/shared/activity";
import {
  claimCodes,
  findDroppedCodes,
  releaseCodes,
  requireFreeCodes,
} from "@/functions/shared/code-claims";
import { readTool, revisionIdOf, saveTool } from "@/functions/shared/tools";

function checkPhotos(caller: MemberCaller, before: Tool, after: Tool): void {
  if (before.photoKeys.length > 0 && after.photoKeys.length === 0) {
    throw new AppError("invalid", t("Keep at least one photo of the tool."));
  }
  const added = after.photoKeys.filter((key) => !before.photoKeys.includes(key));
  requireOwnPhotos(caller, added);
}

export const editTool: Handler<"editTool"> = (backend, caller, { toolId, changes, seen }) => {
  const data = companyData(backend.db, caller.companyId);

  return backend.db.runTransaction(async (transaction) => {
    const before = await readTool(transaction, data, toolId);
    if (!mayChange(caller.member, before)) {
      throw new AppError("not-allowed", t("Only an admin or whoever added this tool can edit it."));
    }

    const { categoryId = before.categoryId } = changes;
    const category = await readSurvivingCategory(transaction, data, categoryId);
    const edit = mergeEdit(before, seen ?? before, changes);
    const after = applyEdit(before, { ...edit, categoryId: category?.id ?? null });
    checkPhotos(caller, before, after);
    const newCodes = codesOnlyOn(after, before);
    await requireFreeCodes(transaction, data, newCodes);
    const droppedCodes = await findDroppedCodes(transaction, data, [{ before, after }]);

    const changed = describeEdit(before, after, {
      before: (await readSurvivingCategory(transaction, data, before.categoryId))?.name ?? null,
      after: category?.name ?? null,
    });
    if (changed.length === 0) return { tool: before };

    const edited = withFormerIdentity(before, withPhotoTimes(before, after, backend.now()));
    const tool = saveTool(transaction, data, edited);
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
