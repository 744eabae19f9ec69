import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { refusalMessageOf } from "@/domain/records/records";
import { type Tool, toolSchema } from "@/domain/tools/tool";
import { type CompanyData, readableIn } from "@/functions/collections";

import type { Writer } from "./writer";

export async function readTool(
  transaction: Transaction,
  data: CompanyData,
  toolId: string,
): Promise<Tool> {
  const tool = (await transaction.get(data.tools.doc(toolId))).data();
  if (!tool || tool.undone) throw new AppError("not-found", refusalMessageOf("unknown-tool"));
  return tool;
}

/** A query by `holderId` finds a counted item only where the most of it is, so a merge reads them all. */
export async function readCountedItems(
  transaction: Transaction,
  data: CompanyData,
): Promise<Tool[]> {
  return readableIn(await transaction.get(data.tools.orderBy("stock.unit")));
}

/**
 * The only way to write a tool: phones find changes by `updatedAt` and order them by `revision`.
 * The result has the new revision but the old `updatedAt`, which is not known before the commit.
 */
export function saveTool(writer: Writer, data: CompanyData, tool: Tool): Tool {
  const saved = { ...tool, revision: tool.revision + 1 };
  writer.set(data.tools.doc(tool.id).withConverter(null), {
    ...toolSchema.encode(saved),
    updatedAt: FieldValue.serverTimestamp(),
  });
  return saved;
}

/** Names one write to a tool, for the activity row of something that can happen to it again. */
export function revisionIdOf(tool: Tool): string {
  return `${tool.id}-${tool.revision}`;
}
