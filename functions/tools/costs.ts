import { NO_COST } from "@/domain/tools/cost";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";
import { readTool } from "@/functions/shared/tools";

export const setToolCost: Handler<"setToolCost"> = ({ db }, { companyId }, { toolId, changes }) => {
  const data = companyData(db, companyId);
  return db.runTransaction(async (transaction) => {
    await readTool(transaction, data, toolId);
    const document = data.toolCosts.doc(toolId);
    const before = (await transaction.get(document)).data() ?? NO_COST;
    transaction.set(document, { ...before, ...changes });
    return {};
  });
};
