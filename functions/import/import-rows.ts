import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { buildImportedTool } from "@/domain/import/build-imported-tool";
import { type ImportRun, importRunSchema, nextAttempt, runIdOf } from "@/domain/import/import-run";
import { type ImportedTool, placesNeededFor } from "@/domain/import/imported-tool";
import { withoutRepeatedCodes } from "@/domain/import/repeated-codes";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_ROWS } from "@/domain/limits";
import { codesOf } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData, typed } from "@/functions/collections";
import { doneBy, logActivity } from "@/functions/shared/activity";
import { claimCodes, findTakenCodes } from "@/functions/shared/code-claims";
import { requireRoomForTools } from "@/functions/shared/company-limits";
import { readTool, saveTool } from "@/functions/shared/tools";

import { makePlaces, readKnownPlaces, requireRoomForPlaces } from "./places";

const NOT_STARTED = { lastRow: 0, toolCount: 0, skipped: [] };

export function importRunOf(data: CompanyData, fileHash: string): DocumentReference<ImportRun> {
  return typed(data.company.collection("imports"), importRunSchema).doc(fileHash);
}

async function toolsWithCodesOf(
  transaction: Transaction,
  data: CompanyData,
  rows: readonly ImportedTool[],
): Promise<Tool[]> {
  const taken = await findTakenCodes(transaction, data, rows.flatMap(codesOf));
  const ids = new Set(taken.map(({ toolId }) => toolId));
  return Promise.all([...ids].map((id) => readTool(transaction, data, id)));
}

/** The rows and the note of how far the import has come are one commit, so no row goes in twice. */
export const importRows: Handler<"importRows"> = (backend, caller, input) => {
  const { fileHash, attempt, columns, fileName, isLast } = input;
  const data = companyData(backend.db, caller.companyId);
  const at = backend.now();

  return backend.db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(importRunOf(data, fileHash))).data();
    if (stored && attempt < nextAttempt(stored)) return stored;
    const before = stored?.attempt === attempt ? stored : NOT_STARTED;

    const rows = input.tools.filter(({ row }) => row > before.lastRow);
    if (before.toolCount + before.skipped.length + rows.length > MAX_IMPORT_ROWS) {
      throw new AppError(
        "too-many",
        t("An import takes at most {{count}} rows.", {
          count: MAX_IMPORT_ROWS,
          defaultValue_one: "An import takes at most {{count}} row.",
        }),
      );
    }
    const [rivals, known] = await Promise.all([
      toolsWithCodesOf(transaction, data, rows),
      readKnownPlaces(transaction, data, rows),
    ]);
    const { tools, repeats } = withoutRepeatedCodes(rows, rivals);
    await requireRoomForTools(transaction, data, {
      active: placesNeededFor(tools) + input.placesNeededLater,
      stored: tools.length,
    });
    await requireRoomForPlaces(transaction, data, { tools, known });

    const run: ImportRun = {
      fileHash,
      companyId: caller.companyId,
      attempt,
      columns,
      lastRow: rows.at(-1)?.row ?? before.lastRow,
      isFinished: isLast,
      toolCount: before.toolCount + tools.length,
      skipped: [...before.skipped, ...repeats],
      at,
    };
    transaction.set(importRunOf(data, fileHash), run);
    if (tools.length === 0) return run;

    const { categoryIdOf, holderFor } = makePlaces(transaction, data, {
      tools,
      known,
      createdBy: caller.userId,
    });
    for (const imported of tools) {
      const id = `${runIdOf(run)}-${imported.row}`;
      const placement = {
        id,
        owner: caller,
        photoKeys: [],
        at,
        categoryId: categoryIdOf(imported),
        holder: holderFor(imported.holder),
      };
      claimCodes(
        transaction,
        data,
        saveTool(transaction, data, buildImportedTool(imported, placement, holderFor)),
      );
    }
    logActivity(transaction, data, runIdOf(run), {
      ...doneBy(caller.userId, null, at),
      kind: "import",
      text: fileName,
      toolCount: run.toolCount,
    });
    return run;
  });
};
