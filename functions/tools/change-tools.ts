import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { withFormerIdentity } from "@/domain/tools/identity";
import type { Tool } from "@/domain/tools/tool";
import {
  applyChange,
  type LeftOut,
  leftOutReasonOf,
  type ToolChange,
} from "@/domain/tools/tool-change";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData } from "@/functions/collections";
import { readSurvivingCategory } from "@/functions/company/categories";
import { doneBy, logActivity, type NewActivity } from "@/functions/shared/activity";
import { requireRoomForTools } from "@/functions/shared/company-limits";
import { logShares, type Share, shareOf } from "@/functions/shared/shared-rows";
import { revisionIdOf, saveTool } from "@/functions/shared/tools";

/** A category can be merged or deleted while the admin is choosing it. */
async function withSurvivingCategory(
  transaction: Transaction,
  data: CompanyData,
  change: ToolChange,
): Promise<ToolChange> {
  if (change.type !== "category" || change.categoryId === null) return change;
  const category = await readSurvivingCategory(transaction, data, change.categoryId);
  if (!category) throw new AppError("not-found", t("That category is gone. Pick another."));
  return { type: "category", categoryId: category.id };
}

type CategoryNames = ReadonlyMap<string | null, string | undefined>;

async function readCategoryNames(
  transaction: Transaction,
  data: CompanyData,
  ids: (string | null)[],
): Promise<CategoryNames> {
  const names = [...new Set(ids)].map(
    async (id) => [id, (await readSurvivingCategory(transaction, data, id))?.name] as const,
  );
  return new Map(await Promise.all(names));
}

function feedRowOf(
  change: ToolChange,
  before: Tool,
  done: ReturnType<typeof doneBy>,
  categoryNames: CategoryNames,
): NewActivity {
  const row = { ...done, load: [] };
  switch (change.type) {
    case "category":
      return {
        ...row,
        kind: "field_set",
        field: "category",
        before: categoryNames.get(before.categoryId) ?? null,
        after: categoryNames.get(change.categoryId) ?? null,
      };
    case "brand":
    case "model": {
      const field = change.type;
      return { ...row, kind: "field_set", field, before: before[field], after: change.value };
    }
    case "retire":
      return { ...row, kind: "retired", reason: change.reason, loss: change.loss ?? null };
    case "restore":
      return { ...row, kind: "restored", ended: before.retirement };
  }
}

export const changeTools: Handler<"changeTools"> = (backend, caller, input) => {
  const data = companyData(backend.db, caller.companyId);
  const documents = [...new Set(input.toolIds)].map((id) => data.tools.doc(id));

  return backend.db.runTransaction(async (transaction) => {
    const at = backend.now();
    const change = await withSurvivingCategory(transaction, data, input.change);
    const leftOut: LeftOut[] = [];
    const changed: { before: Tool; after: Tool }[] = [];
    for (const snapshot of await transaction.getAll(...documents)) {
      const before = snapshot.get("undone") ? undefined : snapshot.data();
      const reason = before && leftOutReasonOf(before, change);
      if (!before || reason) {
        leftOut.push({ toolId: snapshot.id, reason: reason ?? "not_on_server" });
        continue;
      }
      const after = applyChange(before, change, at);
      if (after !== before) changed.push({ before, after });
    }

    if (change.type === "restore" && changed.length > 0) {
      await requireRoomForTools(transaction, data, { active: changed.length, stored: 0 });
    }
    const categoryIds =
      change.type === "category"
        ? [change.categoryId, ...changed.map(({ before }) => before.categoryId)]
        : [];
    const categoryNames = await readCategoryNames(transaction, data, categoryIds);

    const tools: Tool[] = [];
    const shares: Share[] = [];
    for (const { before, after } of changed) {
      const tool = saveTool(transaction, data, withFormerIdentity(before, after));
      const row = feedRowOf(change, before, doneBy(caller.userId, tool.id, at), categoryNames);
      const share = shareOf(row, tool.id, input.batchId);
      if (share) shares.push(share);
      else logActivity(transaction, data, revisionIdOf(tool), row);
      tools.push(tool);
    }
    logShares(transaction, data, shares);
    return { tools, leftOut };
  });
};
