import { GrpcStatus, type Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { AppError } from "@/domain/app-error";
import { dayIn } from "@/domain/company/time-zone";
import type { ImportRun } from "@/domain/import/import-run";
import {
  applyCost,
  applyRow,
  buildImportedTool,
  type ImportContext,
} from "@/domain/import/merge/apply-row";
import { importedMoveOf, withImportedMove } from "@/domain/import/merge/imported-move";
import { codeOwnersAmong } from "@/domain/import/merge/match-rows";
import { namesFor } from "@/domain/import/merge/names";
import { takenCodeError } from "@/domain/import/merge/plan";
import type { RowError } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import type { OutputOf, ParsedInputOf } from "@/domain/operations";
import { type Transfer, transferSchema } from "@/domain/records/kinds/transfer";
import { codesOf, codesOnlyOn } from "@/domain/tools/codes";
import { NO_COST, type ToolCost } from "@/domain/tools/cost";
import { countActive, type Tool } from "@/domain/tools/tool";
import type { Handler, MemberCaller } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData, readableIn, readByIds } from "@/functions/collections";
import { recordOf } from "@/functions/records/records";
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
import type { Writer } from "@/functions/shared/writer";

import { addNames, readCompanyNames } from "./added-names";
import { fingerprintOf, logPagesOf, runsOf, undoLogOf, type WrittenTool } from "./undo-log";

type Call = ParsedInputOf<"importRows">;

interface Stored {
  /** Each tool that a row stands for, or whose id or code it has. */
  tools: ReadonlyMap<string, Tool>;
  costs: ReadonlyMap<string, ToolCost>;
}

interface Write extends Pick<WrittenTool, "before"> {
  tool: Tool;
  cost: ToolCost;
  move?: Transfer | null;
}

const alreadyExistsSchema = z.object({ code: z.literal(GrpcStatus.ALREADY_EXISTS) });

/**
 * The app matches rows against its mirror. If that lacks the tools of another import, or of a call
 * whose reply was lost, its New rows would go in twice.
 */
async function requireCurrentPlan(
  transaction: Transaction,
  data: CompanyData,
  { lastImportAt }: Call,
): Promise<void> {
  const since = new Date(lastImportAt);
  const laterRuns = await transaction.get(runsOf(data).where("at", ">", since).limit(1));
  if (laterRuns.empty) return;
  // A later run may have been undone, so its tools decide.
  const unseen = data.tools.where("importedAt", ">", since).limit(1);
  if (readableIn(await transaction.get(unseen)).length === 0) return;
  throw new AppError(
    "conflict",
    t("Some tools have just been imported. Check the rows, then try again."),
  );
}

/** The ids of the tools that may be in the way: those that the rows give, and those that have their codes. */
async function readRivalIds(
  transaction: Transaction,
  data: CompanyData,
  { rows }: Call,
): Promise<string[]> {
  const codes = rows.flatMap(({ tool }) => codesOf(tool));
  const taken = await findTakenCodes(transaction, data, codes);
  return [...rows.flatMap(({ tool }) => tool.id ?? []), ...taken.map(({ toolId }) => toolId)];
}

async function readStored(
  transaction: Transaction,
  data: CompanyData,
  { rows }: Call,
  rivalIds: readonly string[],
): Promise<Stored> {
  const matchedIds = rows.flatMap(({ toolId }) => toolId ?? []);
  const [tools, costs] = await Promise.all([
    readByIds(transaction, data.tools, [...matchedIds, ...rivalIds]),
    readByIds(transaction, data.toolCosts, matchedIds),
  ]);
  return { tools, costs };
}

function partIdOf({ id, partCount }: ImportRun): string {
  return `${id}-${partCount}`;
}

/** Checks each row against the tools as they are now, which may not be as the admin saw them. */
function sortRows(
  { rows, fileName }: Call,
  stored: Stored,
  run: ImportRun,
  context: ImportContext,
): { newRows: Call["rows"]; updates: Write[]; skipped: RowError[] } {
  const live = [...stored.tools.values()].filter(({ undone }) => !undone);
  const owners = codeOwnersAmong(live);
  const part = { ...context, id: partIdOf(run), fileName };
  const newRows: Call["rows"] = [];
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
      if (tool === own && cost === before.cost) continue;
      const move = importedMoveOf(own, tool, part);
      updates.push({ before, tool: move ? withImportedMove(tool, move) : tool, cost, move });
    } else {
      newRows.push({ tool: row, toolId });
    }
  }
  return { newRows, updates, skipped };
}

/**
 * A tool that an undo removed comes back under its old id, so that work which a phone has queued on it
 * finds it. One from another company's export keeps its id, so that the same file matches it next time.
 */
function additionsFor(
  rows: Call["rows"],
  stored: Stored,
  run: ImportRun,
  context: ImportContext,
): Write[] {
  const usedIds = new Set(stored.tools.keys());
  return rows.map(({ tool: row, toolId }) => {
    const former = stored.tools.get(toolId ?? "");
    const freshId = row.id && !usedIds.has(row.id) ? row.id : `${partIdOf(run)}-${row.row}`;
    usedIds.add(freshId);
    const identity = former ?? { id: freshId, companyId: run.companyId, createdAt: context.at };
    const tool = { ...buildImportedTool(row, identity, context), revision: former?.revision ?? 0 };
    if (former?.hasLabel) tool.hasLabel = true;
    return { before: null, tool, cost: applyCost(NO_COST, row) };
  });
}

/** The commit fails as ALREADY_EXISTS if a document that this sets is there already. */
function creatingOnly(transaction: Transaction): Writer {
  return {
    set: (document, value) => transaction.create(document, value),
    update: (document, fields) => transaction.update(document, fields),
    delete: (document) => transaction.delete(document),
  };
}

/** Gives what an undo needs to know of the write. */
function saveWrite(
  transaction: Transaction,
  data: CompanyData,
  { before, tool, cost, move }: Write,
  { at, looksFirst }: { at: number; looksFirst: boolean },
): WrittenTool {
  const ofNew = looksFirst ? transaction : creatingOnly(transaction);
  const saved = saveTool(tool.revision === 0 ? ofNew : transaction, data, {
    ...tool,
    importedAt: at,
  });
  claimCodes(ofNew, data, saved, before ? codesOnlyOn(tool, before.tool) : codesOf(tool));
  const replacesUndoneTool = !before && tool.revision > 0;
  if (replacesUndoneTool || cost !== (before?.cost ?? NO_COST)) {
    transaction.set(data.toolCosts.doc(tool.id), cost);
  }
  if (move) transaction.set(recordOf(data, move), transferSchema.encode(move));
  return { toolId: tool.id, before, fingerprint: fingerprintOf(saved, cost) };
}

const NOT_STARTED = { toolCount: 0, changedCount: 0, partCount: 0, undo: null };

function importPart(
  backend: Backend,
  caller: MemberCaller,
  input: Call,
  { looksFirst }: { looksFirst: boolean },
): Promise<OutputOf<"importRows">> {
  const { runId, fileName } = input;
  const { companyId, userId } = caller;
  const data = companyData(backend.db, companyId);
  const undoLog = undoLogOf(data, runId);

  return backend.db.runTransaction(async (transaction) => {
    const rivalIds = looksFirst ? await readRivalIds(transaction, data, input) : [];
    const [storedRun, company, companyNames, stored] = await Promise.all([
      transaction.get(undoLog.run),
      readCompany(transaction, data),
      readCompanyNames(transaction, data),
      readStored(transaction, data, input, rivalIds),
      requireCurrentPlan(transaction, data, input),
    ]);
    const at = backend.now();
    const soFar = { ...(storedRun.data() ?? NOT_STARTED), id: runId, companyId, fileName, at };
    if (soFar.undo)
      throw new AppError("conflict", t("This import was undone. Pick the file again."));

    const rows = input.rows.map(({ tool }) => tool);
    const names = namesFor(rows, companyNames, caller, () => data.projects.doc().id);
    const context = { names, byMemberId: userId, at, today: dayIn(company.timeZone, at) };
    const { newRows, updates, skipped } = sortRows(input, stored, soFar, context);
    const additions = additionsFor(newRows, stored, soFar, context);
    const writes = [...additions, ...updates];
    if (writes.length === 0) return { run: soFar, skipped };

    const active = countActive(additions.map(({ tool }) => tool)) + input.placesNeededLater;
    const neverStored = additions.filter(({ tool }) => tool.revision === 0);
    if (company.toolLimit !== null && active + neverStored.length > 0) {
      await requireRoomForTools(transaction, data, { active, stored: neverStored.length });
    }
    const droppedCodes = await findDroppedCodes(
      transaction,
      data,
      updates.flatMap(({ before, tool }) => (before ? { before: before.tool, after: tool } : [])),
    );
    const tools = writes.map(({ tool }) => tool);
    addNames(transaction, data, { runId, stored: companyNames, names, tools });

    const run: ImportRun = {
      ...soFar,
      toolCount: soFar.toolCount + additions.length,
      changedCount: soFar.changedCount + updates.length,
      partCount: soFar.partCount + 1,
    };
    releaseCodes(transaction, data, droppedCodes);
    const written = writes.map((write) => saveWrite(transaction, data, write, { at, looksFirst }));
    for (const page of logPagesOf(run.partCount, written)) {
      transaction.set(undoLog.writtenTools.doc(), page);
    }
    transaction.set(undoLog.run, run);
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
}

/** The app has checked the ids and codes against its mirror, so they are looked up only if one turns out taken. */
export const importRows: Handler<"importRows"> = (backend, caller, input) =>
  importPart(backend, caller, input, { looksFirst: false }).catch((error: unknown) => {
    if (!alreadyExistsSchema.safeParse(error).success) throw error;
    return importPart(backend, caller, input, { looksFirst: true });
  });
