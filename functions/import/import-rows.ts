import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { dayIn } from "@/domain/company/time-zone";
import type { ImportRun } from "@/domain/import/import-run";
import type { ImportedTool } from "@/domain/import/imported-tool";
import {
  applyCost,
  applyRow,
  buildImportedTool,
  type ImportContext,
} from "@/domain/import/merge/apply-row";
import { codeOwnersAmong, matchRows } from "@/domain/import/merge/match-rows";
import { namesFor } from "@/domain/import/merge/names";
import { takenCodeError } from "@/domain/import/merge/plan";
import type { RowError } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_ROWS } from "@/domain/limits";
import type { ParsedInputOf } from "@/domain/operations";
import { codesOf, codesOnlyOn } from "@/domain/tools/codes";
import { NO_COST, type ToolCost } from "@/domain/tools/cost";
import { countActive, type Tool } from "@/domain/tools/tool";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData, readableIn, readByIds } from "@/functions/collections";
import { doneBy, logActivity } from "@/functions/shared/activity";
import {
  claimCodes,
  findDroppedCodes,
  findTakenCodes,
  releaseCodes,
} from "@/functions/shared/code-claims";
import { readCompany } from "@/functions/shared/company";
import { requireRoomForTools } from "@/functions/shared/company-limits";
import { saveTool } from "@/functions/shared/tools";

import { addNames, readCompanyNames } from "./added-names";
import { fingerprintOf, undoLogOf, type WrittenTool } from "./undo-log";

type Call = ParsedInputOf<"importRows">;

interface Stored {
  /** Each tool that a row stands for, or whose id or code it has. */
  tools: ReadonlyMap<string, Tool>;
  costs: ReadonlyMap<string, ToolCost>;
  /** The tools that undos removed last. */
  undone: Tool[];
}

interface Write extends Pick<WrittenTool, "before"> {
  tool: Tool;
  cost: ToolCost;
}

/**
 * The app matches rows against its mirror. If that lacks the tools of another import, or of a call
 * whose reply was lost, its New rows would go in twice.
 */
async function requireCurrentPlan(
  transaction: Transaction,
  data: CompanyData,
  { lastImportAt }: Call,
): Promise<void> {
  const unseen = data.tools.where("importedAt", ">", new Date(lastImportAt)).limit(1);
  if (readableIn(await transaction.get(unseen)).length === 0) return;
  throw new AppError(
    "conflict",
    t("Some tools have just been imported. Check the rows, then try again."),
  );
}

async function readStored(
  transaction: Transaction,
  data: CompanyData,
  { rows }: Call,
): Promise<Stored> {
  const matchedIds = rows.flatMap(({ toolId }) => toolId ?? []);
  const exportedIds = rows.flatMap(({ tool }) => tool.id ?? []);
  const lastUndone = data.tools.orderBy("undone.at", "desc").limit(MAX_IMPORT_ROWS);
  const [taken, costs, undone] = await Promise.all([
    findTakenCodes(
      transaction,
      data,
      rows.flatMap(({ tool }) => codesOf(tool)),
    ),
    readByIds(transaction, data.toolCosts, matchedIds),
    matchedIds.length < rows.length ? transaction.get(lastUndone).then(readableIn) : [],
  ]);
  const ids = [...matchedIds, ...exportedIds, ...taken.map(({ toolId }) => toolId)];
  return { tools: await readByIds(transaction, data.tools, ids), costs, undone };
}

/** Checks each row against the tools as they are now, which may not be as the admin saw them. */
function sortRows(
  { rows }: Call,
  stored: Stored,
  context: ImportContext,
): { newRows: ImportedTool[]; updates: Write[]; skipped: RowError[] } {
  const live = [...stored.tools.values()].filter(({ undone }) => !undone);
  const owners = codeOwnersAmong(live);
  const newRows: ImportedTool[] = [];
  const updates: Write[] = [];
  const skipped: RowError[] = [];
  for (const { tool: row, toolId } of rows) {
    const own = live.find(({ id }) => id === toolId);
    const error = takenCodeError(row, own, owners);
    if (error) {
      skipped.push(error);
    } else if (own) {
      const before = { tool: own, cost: stored.costs.get(own.id) ?? NO_COST };
      const [tool, cost] = [applyRow(own, row, context), applyCost(before.cost, row)];
      if (tool !== own || cost !== before.cost) updates.push({ before, tool, cost });
    } else {
      newRows.push(row);
    }
  }
  return { newRows, updates, skipped };
}

/**
 * A tool that an undo removed comes back under its old id, so that work which a phone has queued on it
 * finds it. One from another company's export keeps its id, so that the same file matches it next time.
 */
function additionsFor(
  rows: readonly ImportedTool[],
  stored: Stored,
  run: ImportRun,
  context: ImportContext,
): Write[] {
  const formerTools = matchRows(rows, { tools: stored.undone, costs: new Map() }, context);
  const usedIds = new Set(stored.tools.keys());
  return rows.map((row) => {
    const former = formerTools.get(row);
    const freshId =
      row.id && !usedIds.has(row.id) ? row.id : `${run.id}-${run.partCount}-${row.row}`;
    usedIds.add(freshId);
    const identity = former ?? { id: freshId, companyId: run.companyId, createdAt: context.at };
    const tool = { ...buildImportedTool(row, identity, context), revision: former?.revision ?? 0 };
    if (former?.hasLabel) tool.hasLabel = true;
    return { before: null, tool, cost: applyCost(NO_COST, row) };
  });
}

function saveWrite(
  transaction: Transaction,
  data: CompanyData,
  { before, tool, cost }: Write,
  { runId, part, at }: { runId: string; part: number; at: number },
): void {
  const saved = saveTool(transaction, data, { ...tool, importedAt: at });
  claimCodes(transaction, data, saved, before ? codesOnlyOn(tool, before.tool) : codesOf(tool));
  const replacesUndoneTool = !before && tool.revision > 0;
  if (replacesUndoneTool || cost !== (before?.cost ?? NO_COST)) {
    transaction.set(data.toolCosts.doc(tool.id), cost);
  }
  transaction.set(undoLogOf(data, runId).writtenTools.doc(), {
    toolId: tool.id,
    part,
    before,
    fingerprint: fingerprintOf(saved, cost),
  });
}

const NOT_STARTED = { toolCount: 0, changedCount: 0, partCount: 0, undo: null };

export const importRows: Handler<"importRows"> = (backend, caller, input) => {
  const { runId, fileName } = input;
  const { companyId, userId } = caller;
  const data = companyData(backend.db, companyId);
  const runDocument = undoLogOf(data, runId).run;

  return backend.db.runTransaction(async (transaction) => {
    const [storedRun, company, companyNames, stored] = await Promise.all([
      transaction.get(runDocument),
      readCompany(transaction, data),
      readCompanyNames(transaction, data),
      readStored(transaction, data, input),
    ]);
    await requireCurrentPlan(transaction, data, input);
    const at = backend.now();
    const soFar = { ...(storedRun.data() ?? NOT_STARTED), id: runId, companyId, fileName, at };
    if (soFar.undo)
      throw new AppError("conflict", t("This import was undone. Pick the file again."));

    const rows = input.rows.map(({ tool }) => tool);
    const names = namesFor(rows, companyNames, caller, () => data.projects.doc().id);
    const context = { names, byMemberId: userId, at, today: dayIn(company.timeZone, at) };
    const { newRows, updates, skipped } = sortRows(input, stored, context);
    const additions = additionsFor(newRows, stored, soFar, context);
    const writes = [...additions, ...updates];
    if (writes.length === 0) return { run: soFar, skipped };

    const active = countActive(additions.map(({ tool }) => tool)) + input.placesNeededLater;
    if (active > 0 || additions.length > 0) {
      await requireRoomForTools(transaction, data, { active, stored: additions.length });
    }
    const droppedCodes = await findDroppedCodes(
      transaction,
      data,
      updates.flatMap(({ before, tool }) => (before ? { before: before.tool, after: tool } : [])),
    );
    await addNames(transaction, data, { runId, names, tools: writes.map(({ tool }) => tool) });

    const run: ImportRun = {
      ...soFar,
      toolCount: soFar.toolCount + additions.length,
      changedCount: soFar.changedCount + updates.length,
      partCount: soFar.partCount + 1,
    };
    releaseCodes(transaction, data, droppedCodes);
    for (const write of writes)
      saveWrite(transaction, data, write, { runId, part: run.partCount, at });
    transaction.set(runDocument, run);
    logActivity(transaction, data, runId, {
      ...doneBy(userId, null, at),
      kind: "import",
      text: fileName,
      toolCount: run.toolCount,
      changedCount: run.changedCount,
      isUndo: false,
    });
    return { run, skipped };
  });
};
