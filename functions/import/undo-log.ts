import type { CollectionReference, DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";

import { type ImportRun, importRunSchema } from "@/domain/import/import-run";
import { toolCostSchema } from "@/domain/tools/cost";
import { toolSchema } from "@/domain/tools/tool";
import { type CompanyData, typed } from "@/functions/collections";
import { hashOf } from "@/functions/shared/hash";

// What an import notes so that it can be undone. It holds costs, and only the server reads it.

const writtenToolSchema = z.object({
  toolId: z.string(),
  /** Null for a tool that the import added. */
  before: z.object({ tool: toolSchema, cost: toolCostSchema }).nullable(),
  /** Of the tool and its cost, as the import left them. */
  fingerprint: z.string(),
});
export type WrittenTool = z.infer<typeof writtenToolSchema>;

const logPageSchema = z.object({ part: z.number(), tools: z.array(writtenToolSchema) });
type LogPage = z.infer<typeof logPageSchema>;

export const NAME_LISTS = ["people", "projects", "categories"] as const;

const addedNameSchema = z.object({
  list: z.enum(NAME_LISTS),
  id: z.string(),
  fingerprint: z.string(),
});

interface UndoLog {
  run: DocumentReference<ImportRun>;
  writtenTools: CollectionReference<LogPage>;
  addedNames: CollectionReference<z.infer<typeof addedNameSchema>>;
}

export function runsOf(data: CompanyData): CollectionReference<ImportRun> {
  return typed(data.company.collection("imports"), importRunSchema);
}

export function undoLogOf(data: CompanyData, runId: string): UndoLog {
  const run = runsOf(data).doc(runId);
  return {
    run,
    writtenTools: typed(run.collection("writtenTools"), logPageSchema),
    addedNames: typed(run.collection("addedNames"), addedNameSchema),
  };
}

/** Added tools share one document. Whole copies of updated ones would not fit, so each has its own. */
export function logPagesOf(part: number, written: readonly WrittenTool[]): LogPage[] {
  const added = written.filter(({ before }) => !before);
  const updated = written.filter(({ before }) => before);
  return [added, ...updated.map((each) => [each])].map((tools) => ({ part, tools }));
}

/** Firestore keeps a map's keys in no set order. */
function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  const sorted: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) sorted[key] = Reflect.get(value, key);
  return sorted;
}

/**
 * It leaves out the marks of a write, so that once a later import is undone, an earlier one can be.
 * Nor does printing a label stand in the way of an undo.
 */
export function fingerprintOf(...documents: object[]): string {
  const contents = documents.map((document) => ({
    ...document,
    revision: 0,
    updatedAt: 0,
    hasLabel: undefined,
  }));
  return hashOf(JSON.stringify(contents, withSortedKeys));
}
