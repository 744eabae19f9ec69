import { z } from "zod";

import { instant } from "@/domain/instant";

import { columnsSchema } from "./columns";
import { repeatedCodeSchema } from "./repeated-codes";
import { rowErrorSchema } from "./sheet";

export const ROWS_A_CALL = 200;

/** How far the latest import of one file has come. The file is known by the hash of its rows. */
export const importRunSchema = z.object({
  fileHash: z.string(),
  companyId: z.string(),
  /** Counts the times that this file was imported on purpose. A retry keeps its number. */
  attempt: z.number(),
  columns: columnsSchema,
  /** Rows go in order, and every row up to this one is done. */
  lastRow: z.number(),
  isFinished: z.boolean(),
  toolCount: z.number(),
  /** Rows that passed the preview and that the server then set aside. */
  skipped: z.array(z.union([repeatedCodeSchema, rowErrorSchema])),
  at: instant,
});
export type ImportRun = z.infer<typeof importRunSchema>;

/** Names the run's activity row, and starts the id of each of its tools. */
export function runIdOf({ fileHash, attempt }: Pick<ImportRun, "fileHash" | "attempt">): string {
  return `${fileHash.slice(0, 20)}-${attempt}`;
}

/** An unfinished import carries on. After a finished one, the same file starts afresh. */
export function nextAttempt(earlier: ImportRun | null): number {
  if (!earlier) return 1;
  return earlier.isFinished ? earlier.attempt + 1 : earlier.attempt;
}
