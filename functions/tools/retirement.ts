import { withStatus } from "@/domain/tools/tool";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";
import { doneBy, logActivity } from "@/functions/shared/activity";
import { requireRoomForTools } from "@/functions/shared/company-limits";
import { readTool, revisionIdOf, saveTool } from "@/functions/shared/tools";

export const retireTool: Handler<"retireTool"> = (backend, caller, { toolId, reason }) => {
  const data = companyData(backend.db, caller.companyId);
  return backend.db.runTransaction(async (transaction) => {
    const before = await readTool(transaction, data, toolId);
    if (before.retirement) return { tool: before };

    const at = backend.now();
    const tool = saveTool(transaction, data, withStatus({ ...before, retirement: { reason, at } }));
    logActivity(transaction, data, revisionIdOf(tool), {
      ...doneBy(caller.userId, toolId, at),
      kind: "retired",
      reason,
    });
    return { tool };
  });
};

export const restoreTool: Handler<"restoreTool"> = (backend, caller, { toolId }) => {
  const data = companyData(backend.db, caller.companyId);
  return backend.db.runTransaction(async (transaction) => {
    const before = await readTool(transaction, data, toolId);
    if (!before.retirement) return { tool: before };
    await requireRoomForTools(transaction, data, { active: 1, stored: 0 });

    const tool = saveTool(
      transaction,
      data,
      withStatus({ ...before, retirement: null, vendorReturn: null }),
    );
    logActivity(transaction, data, revisionIdOf(tool), {
      ...doneBy(caller.userId, toolId, backend.now()),
      kind: "restored",
    });
    return { tool };
  });
};
