import { isDeepStrictEqual } from "node:util";

import type { Transaction } from "firebase-admin/firestore";

import { withFieldCode } from "@/domain/activity/field-change";
import { logKindsOf, toolRecordSchema } from "@/domain/records/records";
import { type AmountEvent, isRecountOf, withRecount } from "@/domain/stock/amount-changes";
import { allBalancesOf } from "@/domain/stock/amounts";
import { type Tool, toolSchema } from "@/domain/tools/tool";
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

/** The records that make up today's amounts, oldest first. */
async function readAmountLog(
  transaction: Transaction,
  data: CompanyData,
  toolId: string,
): Promise<AmountEvent[]> {
  const startRevision = await readStartRevision(transaction, data, toolId);
  const logs = await Promise.all(
    logKindsOf("stock").map((kind) =>
      transaction.get(
        recordsOf(data, kind).where("toolId", "==", toolId).where("state", "==", "applied"),
      ),
    ),
  );
  return logs
    .flatMap(({ docs }) => docs.map((document) => toolRecordSchema.parse(document.data())))
    .filter((record) => record.kind === "stock" || record.kind === "transfer")
    .filter(({ toolRevision }) => toolRevision > startRevision)
    .sort((a, b) => a.orderedAt - b.orderedAt || a.toolRevision - b.toolRevision);
}

/**
 * Places the last recount that the first release stored, which is one that names no holder. It
 * belongs to the balance that the item started with, unless that has been counted again since.
 */
function withOldRecountPlaced(tool: Tool, log: readonly AmountEvent[]): Tool {
  const [start] = allBalancesOf(tool);
  const recount = log
    .filter((event) => event.kind === "stock")
    .findLast(({ holder, counted }) => !holder && counted !== undefined);
  if (!start || recount?.counted === undefined) return tool;

  const { counted, orderedAt } = recount;
  const later = log.filter((event) => event.orderedAt >= orderedAt);
  if (later.some((event) => isRecountOf(tool, start, event))) return tool;
  return withRecount(tool, start, { counted, orderedAt }, later);
}

/** The first release ignored a recount that arrived after 30 later stock changes. */
export const placeLateRecounts: MigrationStep = {
  name: "place-late-recounts",
  documentsOf: (data) => data.tools,
  mayNeedChange: (tool) => tool.stock?.tally !== undefined,
  async migrate(transaction, data, document) {
    const tool = toolSchema.parse(document.data());
    if (!tool.stock) return false;

    const placed = withOldRecountPlaced(tool, await readAmountLog(transaction, data, tool.id));
    if (isDeepStrictEqual(allBalancesOf(placed), allBalancesOf(tool))) return false;

    saveTool(transaction, data, placed);
    return true;
  },
};
