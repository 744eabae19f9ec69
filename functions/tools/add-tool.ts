import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { trueTimeOf } from "@/domain/records/ordering";
import { codesOf } from "@/domain/tools/codes";
import { buildTool } from "@/domain/tools/new-tool";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";
import { readSurvivingCategory } from "@/functions/company/categories";
import { requireOwnPhotos } from "@/functions/photos/sign-urls";
import { doneBy, logActivity } from "@/functions/shared/activity";
import { bringBackHolders } from "@/functions/shared/bring-back";
import { claimCodes, requireFreeCodes } from "@/functions/shared/code-claims";
import { requireRoomForTools } from "@/functions/shared/company-limits";
import { readSurvivingHolder } from "@/functions/shared/holders";
import { saveTool } from "@/functions/shared/tools";

export const addTool: Handler<"addTool"> = async (backend, caller, input) => {
  const { tool: given, capturedAt, clockErrorMs } = input;
  const { id, photoKeys } = given;
  requireOwnPhotos(caller, photoKeys);

  const data = companyData(backend.db, caller.companyId);
  const now = backend.now();
  const happenedAt = trueTimeOf({ capturedAt, clockErrorMs, createdAt: now, followsAt: null });

  await bringBackHolders(backend.db, data, [given.holder]);
  return backend.db.runTransaction(async (transaction) => {
    // A phone whose reply was lost sends the same tool again.
    const stored = (await transaction.get(data.tools.doc(id))).data();
    if (stored?.createdBy === caller.userId) return { tool: stored };
    if (stored) throw new AppError("conflict", t("Another tool has that id. Add this one again."));

    // Codes come before the limit: a tool that is already listed needs no room.
    await requireFreeCodes(transaction, data, codesOf(given));
    const category = await readSurvivingCategory(transaction, data, given.categoryId);
    const holder = await readSurvivingHolder(transaction, data, given.holder);
    await requireRoomForTools(transaction, data, { active: 1, stored: 1 });

    const placement = { id, owner: caller, photoKeys, categoryId: category?.id ?? null, holder };
    const tool = saveTool(transaction, data, buildTool(given, { ...placement, at: happenedAt }));
    claimCodes(transaction, data, tool);
    logActivity(transaction, data, id, {
      ...doneBy(caller.userId, id, now),
      kind: "tool_added",
      happenedAt,
      photoKeys,
      to: holder,
    });
    return { tool };
  });
};
