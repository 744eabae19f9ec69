import type { Tool } from "@/domain/tools/tool";
import type { CompanyData } from "@/functions/collections";
import { recordsOf } from "@/functions/records/records";
import type { Writer } from "@/functions/shared/writer";

/**
 * A sheet gives way to the field. A transfer that arrives late takes the tool, so the moves that
 * imports made after it leave the tool's history.
 */
export async function dropOvertakenMoves(
  writer: Writer,
  data: CompanyData,
  before: Tool,
  { lastTransfer }: Tool,
): Promise<void> {
  if (!before.lastTransfer?.isImported || !lastTransfer) return;
  if (lastTransfer.orderedAt >= before.lastTransfer.orderedAt) return;
  const later = await recordsOf(data, "transfer")
    .where("toolId", "==", before.id)
    .where("orderedAt", ">", new Date(lastTransfer.orderedAt))
    .orderBy("orderedAt", "desc")
    .get();
  for (const stored of later.docs) {
    if (stored.get("isCorrection") && stored.get("state") === "applied") writer.delete(stored.ref);
  }
}
