import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import type { ImportRun, UndoTally } from "@/domain/import/import-run";
import { type CompanyNames, nameIdsOn } from "@/domain/import/merge/names";
import { t } from "@/domain/language/words";
import { isListed } from "@/domain/named";
import { claimOf, codesOnlyOn } from "@/domain/tools/codes";
import { NO_COST } from "@/domain/tools/cost";
import { countActive, type Tool } from "@/domain/tools/tool";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData, readableIn, readByIds } from "@/functions/collections";
import { recordOf, recordsOf } from "@/functions/records/records";
import { doneBy, logActivity } from "@/functions/shared/activity";
import {
  claimCodes,
  findDroppedCodes,
  findTakenCodes,
  releaseCodes,
} from "@/functions/shared/code-claims";
import { hasRoomForTools } from "@/functions/shared/company-limits";
import { saveTool } from "@/functions/shared/tools";

import { readCompanyNames, readWhereIn, removeAddedNames } from "./added-names";
import { fingerprintOf, NAME_LISTS, undoLogOf, type WrittenTool } from "./undo-log";

const NOTHING_UNDONE: UndoTally = {
  removedCount: 0,
  revertedCount: 0,
  sparedCount: 0,
  isFinished: false,
};

/** A tool as it is now, and as it was before the import. */
interface Reversal extends Pick<WrittenTool, "before"> {
  tool: Tool;
}

/** The tools that are as the import left them. Notes and requests change no tool, so it looks for those. */
async function readUntouched(
  transaction: Transaction,
  data: CompanyData,
  written: readonly WrittenTool[],
): Promise<Reversal[]> {
  const ids = written.map(({ toolId }) => toolId);
  const addedIds = written.filter(({ before }) => !before).map(({ toolId }) => toolId);
  const [tools, costs, notes, requests] = await Promise.all([
    readByIds(transaction, data.tools, ids),
    readByIds(transaction, data.toolCosts, ids),
    readWhereIn(transaction, recordsOf(data, "note"), "toolId", addedIds),
    readWhereIn(transaction, data.requests, "toolId", addedIds),
  ]);
  const usedIds = new Set([...notes, ...requests].map(({ toolId }) => toolId));
  return written.flatMap(({ toolId, before, fingerprint }) => {
    const tool = tools.get(toolId);
    if (!tool || usedIds.has(toolId)) return [];
    return fingerprintOf(tool, costs.get(toolId) ?? NO_COST) === fingerprint
      ? { tool, before }
      : [];
  });
}

function isMergedOrDeleted(id: string, names: CompanyNames): boolean {
  return NAME_LISTS.flatMap((list) => names[list].get(id) ?? []).some((named) => !isListed(named));
}

/** Leaves out each tool whose old code, holder, category or place on the plan is no longer to be had. */
async function readPossible(
  transaction: Transaction,
  data: CompanyData,
  reversals: readonly Reversal[],
): Promise<Reversal[]> {
  const oldCodes = reversals.flatMap(({ tool, before }) =>
    before ? codesOnlyOn(before.tool, tool) : [],
  );
  const growth =
    countActive(reversals.flatMap(({ before }) => before?.tool ?? [])) -
    countActive(reversals.map(({ tool }) => tool));
  const [taken, names, hasRoom] = await Promise.all([
    findTakenCodes(transaction, data, oldCodes),
    readCompanyNames(transaction, data),
    growth <= 0 || hasRoomForTools(transaction, data, growth),
  ]);
  const takenClaims = new Set(taken.map(claimOf));

  return reversals.filter(({ tool, before }) => {
    if (!before) return true;
    if (tool.retirement && !before.tool.retirement && !hasRoom) return false;
    if (nameIdsOn(before.tool).some((id) => isMergedOrDeleted(id, names))) return false;
    return !codesOnlyOn(before.tool, tool).some((code) => takenClaims.has(claimOf(code)));
  });
}

/** An added tool is marked and stays stored, because that is how phones hear that it has gone. */
function reverse(
  transaction: Transaction,
  data: CompanyData,
  { tool, before }: Reversal,
  at: number,
): void {
  if (!before) {
    const { importedAt: _importedAt, ...rest } = tool;
    saveTool(transaction, data, { ...rest, undone: { at, wasActive: tool.status !== "retired" } });
    return;
  }
  const { revision, hasLabel } = tool;
  const saved = saveTool(transaction, data, {
    ...before.tool,
    revision,
    ...(hasLabel && { hasLabel }),
  });
  claimCodes(transaction, data, saved, codesOnlyOn(saved, tool));
  transaction.set(data.toolCosts.doc(tool.id), before.cost);
  if (tool.lastTransfer && tool.lastTransfer.id !== before.tool.lastTransfer?.id) {
    transaction.delete(recordOf(data, { kind: "transfer", id: tool.lastTransfer.id }));
  }
}

async function undoPart(
  transaction: Transaction,
  data: CompanyData,
  { runId, part, at }: { runId: string; part: number; at: number },
  soFar: UndoTally,
): Promise<UndoTally> {
  const pages = await transaction.get(
    undoLogOf(data, runId).writtenTools.where("part", "==", part),
  );
  const written = readableIn(pages).flatMap(({ tools }) => tools);
  const untouched = await readUntouched(transaction, data, written);
  const reversals = await readPossible(transaction, data, untouched);
  const droppedCodes = await findDroppedCodes(
    transaction,
    data,
    reversals.map(({ tool, before }) => ({ before: tool, after: before?.tool ?? null })),
  );

  releaseCodes(transaction, data, droppedCodes);
  for (const reversal of reversals) reverse(transaction, data, reversal, at);
  for (const { ref } of pages.docs) transaction.delete(ref);
  const removedCount = reversals.filter(({ before }) => !before).length;
  return {
    ...soFar,
    removedCount: soFar.removedCount + removedCount,
    revertedCount: soFar.revertedCount + reversals.length - removedCount,
    sparedCount: soFar.sparedCount + written.length - reversals.length,
  };
}

export const undoImport: Handler<"undoImport"> = (backend, caller, { runId }) => {
  const data = companyData(backend.db, caller.companyId);
  const runDocument = undoLogOf(data, runId).run;

  return backend.db.runTransaction(async (transaction) => {
    const at = backend.now();
    const run: ImportRun | undefined = (await transaction.get(runDocument)).data();
    if (!run?.id) throw new AppError("not-found", t("This import can't be undone."));
    const soFar = run.undo ?? NOTHING_UNDONE;
    if (soFar.isFinished) return soFar;

    if (run.partCount > 0) {
      const undo = await undoPart(transaction, data, { runId, part: run.partCount, at }, soFar);
      transaction.set(runDocument, { ...run, undo, partCount: run.partCount - 1 });
      return undo;
    }

    await removeAddedNames(transaction, data, runId);
    const undo = { ...soFar, isFinished: true };
    transaction.set(runDocument, { ...run, undo });
    logActivity(transaction, data, `${runId}-undo`, {
      ...doneBy(caller.userId, null, at),
      kind: "import",
      text: run.fileName,
      toolCount: undo.removedCount,
      changedCount: undo.revertedCount,
      isUndo: true,
    });
    return undo;
  });
};
