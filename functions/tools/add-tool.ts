import { AppError } from "@/domain/app-error";
import { trueTimeOf } from "@/domain/records/ordering";
import { codesOf } from "@/domain/tools/codes";
import { buildTool } from "@/domain/tools/new-tool";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";
import { requireOwnPhotos } from "@/functions/photos/sign-urls";
import { doneBy, logActivity } from "@/functions/shared/activity";
import { claimCodes, requireFreeCodes } from "@/functions/shared/code-claims";
import { readCompany } from "@/functions/shared/company";
import { changeToolCount, requireRoomFor } from "@/functions/shared/tool-limit";
import { saveTool } from "@/functions/shared/tools";

import { resolveCategory, resolveHolder } from "./choices";

export const addTool: Handler<"addTool"> = async (backend, caller, input) => {
  const { tool: given, capturedAt, sentAt } = input;
  const { id, photoKeys } = given;
  requireOwnPhotos(caller, photoKeys);

  const data = companyData(backend.db, caller.companyId);
  const now = backend.now();
  const happenedAt = trueTimeOf({ capturedAt, sentAt, createdAt: now, followsAt: null });

  return backend.db.runTransaction(async (transaction) => {
    // A phone whose reply was lost sends the same tool again.
    const stored = (await transaction.get(data.tools.doc(id))).data();
    if (stored?.createdBy === caller.userId) return { tool: stored };
    if (stored) throw new AppError("conflict", "Another tool has that id. Add this one again.");

    // Codes come before the limit: a tool that is already listed needs no room.
    await requireFreeCodes(transaction, data, codesOf(given));
    const category = await resolveCategory(transaction, data, given.category);
    const start = await resolveHolder(transaction, data, given.holder, caller.userId);
    requireRoomFor(1, await readCompany(transaction, data));

    const { holder } = start;
    const placement = { id, owner: caller, photoKeys, categoryId: category.id, holder };
    const tool = saveTool(transaction, data, buildTool(given, { ...placement, at: happenedAt }));
    category.save();
    start.save();
    claimCodes(transaction, data, tool);
    changeToolCount(transaction, data, 1);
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
