import type { Transaction } from "firebase-admin/firestore";

import { withFieldCode } from "@/domain/activity/field-change";
import type { Ordered } from "@/domain/records/kinds/record-kind";
import type { StockChange } from "@/domain/records/kinds/stock-change";
import { toolRecordSchema } from "@/domain/records/records";
import { addToStock, type Stock } from "@/domain/stock/stock";
import { toolSchema } from "@/domain/tools/tool";
import type { CompanyData } from "@/functions/collections";
import { recordsOf } from "@/functions/records/records";
import { saveTool } from "@/functions/shared/tools";

import type { MigrationStep } from "./step";

/**
 * The tool's revision when an edit last made it a consumable, or 0 if it always was one. That edit
 * set a fresh amount, so earlier records don't count. An edit's row has the revision in its id.
 */
async function readStartRevision(
  transaction: Transaction,
  data: CompanyData,
  toolId: string,
): Promise<number> {
  const edits = await transaction.get(
    data.activity.where("toolId", "==", toolId).where("kind", "==", "edited"),
  );
  const revisions = edits.docs
    .map((edit) => edit.data())
    .filter(
      (row) =>
        row.kind === "edited" &&
        row.changes
          .map(withFieldCode)
          .some(
            (change) => "field" in change && change.field === "amount" && change.before === null,
          ),
    )
    .map(({ id }) => Number(id.split("-").at(-1)));
  return Math.max(0, ...revisions);
}

/** The records that make up today's amount, oldest first. */
async function readStockLog(
  transaction: Transaction,
  data: CompanyData,
  toolId: string,
): Promise<Ordered<StockChange>[]> {
  const startRevision = await readStartRevision(transaction, data, toolId);
  const applied = await transaction.get(
    recordsOf(data, "stock").where("toolId", "==", toolId).where("state", "==", "applied"),
  );
  return applied.docs
    .map((document) => toolRecordSchema.parse(document.data()))
    .filter((record) => record.kind === "stock")
    .filter(({ toolRevision }) => toolRevision > startRevision)
    .sort((a, b) => a.orderedAt - b.orderedAt || a.toolRevision - b.toolRevision);
}

/** The latest recount plus every change since. With no recount, the stock is left as it is. */
function recompute(stock: Stock, log: Ordered<StockChange>[]): Stock {
  const recount = log.findLast(({ counted }) => counted !== undefined);
  if (!recount) return stock;

  const changes = log.filter(({ counted }) => counted === undefined);
  const empty: Stock = { ...stock, recentChangeIds: [], lastChangeIds: {}, tally: undefined };
  const { amount, tally } = [recount, ...changes].reduce(
    (sum, change) => addToStock(sum, change),
    empty,
  );
  return { ...stock, amount, tally };
}

/** The first release ignored a recount that arrived after 30 later stock changes. */
export const placeLateRecounts: MigrationStep = {
  name: "place-late-recounts",
  documentsOf: (data) => data.tools,
  mayNeedChange: (tool) => tool.stock?.tally !== undefined,
  async migrate(transaction, data, document) {
    const tool = toolSchema.parse(document.data());
    if (!tool.stock) return false;

    const stock = recompute(tool.stock, await readStockLog(transaction, data, tool.id));
    const isRight =
      stock.amount === tool.stock.amount && stock.tally?.countedAt === tool.stock.tally?.countedAt;
    if (isRight) return false;

    saveTool(transaction, data, { ...tool, stock });
    return true;
  },
};
