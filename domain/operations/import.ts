import { z } from "zod";

import { idField, textField } from "@/domain/fields";
import { importRunSchema, ROWS_A_CALL, undoTallySchema } from "@/domain/import/import-run";
import { importedToolSchema } from "@/domain/import/imported-tool";
import { rowErrorSchema, tableSchema } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { claimOf, codesOf } from "@/domain/tools/codes";

import type { Operations } from "./operation";

/** `toolId` is the tool that the row stands for, which an undo may have removed, or else null. */
const matchedRowSchema = z.object({ tool: importedToolSchema, toolId: idField.nullable() });

function repeatsNothing(rows: z.infer<typeof matchedRowSchema>[]): boolean {
  const keys = rows.flatMap(({ tool, toolId }) => [
    tool.row,
    toolId,
    ...codesOf(tool).map(claimOf),
  ]);
  const given = keys.filter((key) => key !== null);
  return new Set(given).size === given.length;
}

export const importOperations = {
  readImportFile: {
    access: "admin",
    input: z.object({ base64: z.string() }),
    output: z.object({
      tables: z.array(tableSchema),
    }),
  },
  /** Takes the next rows of an import. */
  importRows: {
    access: "admin",
    input: z.object({
      runId: idField.max(64),
      fileName: textField,
      /** The latest `importedAt` that the caller knew of when it matched these rows. */
      lastImportAt: z.int().min(0),
      rows: z
        .array(matchedRowSchema)
        .max(ROWS_A_CALL)
        .refine(repeatsNothing, { error: () => t("Two rows are about the same tool.") }),
      /** For the rows still to come, so that an import that cannot fit creates nothing. */
      placesNeededLater: z.int().min(0),
    }),
    output: z.object({ run: importRunSchema, skipped: z.array(rowErrorSchema) }),
  },
  /** Takes back one part of an import. It is called until it says that it has finished. */
  undoImport: {
    access: "admin",
    input: z.object({ runId: idField }),
    output: undoTallySchema,
  },
} as const satisfies Operations;
