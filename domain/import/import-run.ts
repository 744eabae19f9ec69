import { z } from "zod";

import { instant } from "@/domain/instant";

/** The longest rows, each with the copy that an undo keeps, then still fit Firestore's 10 MB commit. */
export const ROWS_A_CALL = 250;

export const undoTallySchema = z.object({
  removedCount: z.number(),
  revertedCount: z.number(),
  /** Tools that were left as they are, because they had been used or changed since. */
  sparedCount: z.number(),
  isFinished: z.boolean(),
});
export type UndoTally = z.infer<typeof undoTallySchema>;

/** What one import has done. The first release stored only `toolCount` and `at` of these. */
export const importRunSchema = z.object({
  /** Null for an import of the first release, which can't be undone. */
  id: z.string().nullable().default(null),
  companyId: z.string(),
  fileName: z.string().nullable().default(null),
  /** The tools that it added. */
  toolCount: z.number(),
  changedCount: z.number().default(0),
  /** Each call that writes tools is one part. Undo takes the parts back, the last one first. */
  partCount: z.number().default(0),
  /** Set from the first step of an undo. */
  undo: undoTallySchema.nullable().default(null),
  at: instant,
});
export type ImportRun = z.infer<typeof importRunSchema>;
