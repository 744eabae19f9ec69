import { z } from "zod";

import { choicesSchema, NO_CHOICES } from "./choices";
import { columnsSchema } from "./columns";
import { guessColumns } from "./guess-columns";
import { guessHeaderRow } from "./header-row";
import { sheetOf } from "./list-rows";
import { tableSchema } from "./sheet";

export const importFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  tables: z.array(tableSchema),
});
export type ImportFile = z.infer<typeof importFileSchema>;

/** How the admin has a file read. */
export const reviewSchema = z.object({
  fileId: z.string(),
  /** Its position among the file's tables. */
  table: z.number(),
  headerRow: z.number(),
  columns: columnsSchema,
  choices: choicesSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export interface OpenImport {
  file: ImportFile;
  review: Review;
}

/** Guesses whatever is not given. */
export function startReview({ id, tables }: ImportFile, table: number, pickedRow?: number): Review {
  const rows = tables[table]?.rows ?? [];
  const headerRow = pickedRow ?? guessHeaderRow(rows).row;
  return {
    fileId: id,
    table,
    headerRow,
    columns: guessColumns(sheetOf(rows, headerRow)),
    choices: NO_CHOICES,
  };
}
