import { type ToolRecord, toolRecordSchema } from "@/domain/records/records";
import type { Tool } from "@/domain/tools/tool";
import type { Backend } from "@/functions/backend";

import { aNote, at } from "./builders";
import { recordDocument } from "./records";

/** Stores notes on a tool and gives them newest first. They share their times in threes. */
export async function storeNotes(
  backend: Backend,
  { id: toolId, companyId }: Tool,
  count: number,
): Promise<ToolRecord[]> {
  const notes = Array.from({ length: count }, (_, index) =>
    aNote({
      id: `${toolId}-${String(index).padStart(5, "0")}`,
      companyId,
      toolId,
      capturedAt: at("08:00") + Math.floor(index / 3),
    }),
  );
  const batch = backend.db.batch();
  for (const note of notes) batch.set(recordDocument(backend, note), toolRecordSchema.encode(note));
  await batch.commit();
  return notes.reverse();
}
