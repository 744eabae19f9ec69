import { z } from "zod";

import { textField } from "@/domain/fields";
import { columnsSchema } from "@/domain/import/columns";
import { importRunSchema, ROWS_A_CALL } from "@/domain/import/import-run";
import { importedToolSchema } from "@/domain/import/imported-tool";
import { sheetSchema } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";

import type { Operations } from "./operation";

const toolsInOrder = z
  .array(importedToolSchema)
  .max(ROWS_A_CALL)
  .refine((tools) => tools.every(({ row }, position) => row > (tools[position - 1]?.row ?? 0)), {
    error: () => t("Rows must come in order."),
  });

export const importOperations = {
  readImportFile: {
    access: "admin",
    input: z.object({ base64: z.string() }),
    output: z.object({
      fileHash: z.string(),
      sheet: sheetSchema,
      earlier: importRunSchema.nullable(),
    }),
  },
  /** Takes the next rows of an import. Rows that it has already taken are passed over. */
  importRows: {
    access: "admin",
    input: z.object({
      fileHash: z.hash("sha256"),
      attempt: z.int().min(1),
      fileName: textField,
      columns: columnsSchema,
      tools: toolsInOrder,
      isLast: z.boolean(),
      /** For the rows still to come, so that an import that cannot fit creates nothing. */
      placesNeededLater: z.int().min(0),
    }),
    output: importRunSchema,
  },
} as const satisfies Operations;
