import type { DocumentReference } from "firebase-admin/firestore";

import { RECORD_COLLECTIONS, type ToolRecord, toolRecordSchema } from "@/domain/records/records";
import type { CompanyData } from "@/functions/collections";
import type { Writer } from "@/functions/shared/writer";

export function recordOf(
  data: CompanyData,
  { kind, id }: Pick<ToolRecord, "kind" | "id">,
): DocumentReference {
  return data.company.collection(RECORD_COLLECTIONS[kind]).doc(id);
}

/** The only way to write a verdict, so that the open requests always match the transfers. */
export function saveVerdict(writer: Writer, data: CompanyData, record: ToolRecord): void {
  writer.set(recordOf(data, record), toolRecordSchema.encode(record));
  if (record.kind !== "transfer") return;

  const request = data.requests.doc(record.id);
  if (record.state === "pending") writer.set(request, record);
  if (record.decidedBy !== null) writer.delete(request);
}
