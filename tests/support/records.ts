import { arrivedRecordSchema, rulesOf, toolRecordSchema } from "@/domain/records/records";
import { processRecord } from "@/functions/records/judge-records";

import { uniqueId } from "./backend";

export const recordDocument = ({ db }, { companyId, kind, id }) =>
  db.doc(`companies/${companyId}/${rulesOf(kind).collection}/${id}`);

/** Stores a record as its author's phone would, with no verdict yet. */
export async function storeRecord(backend, author, built) {
  const record = { ...built, id: uniqueId(), companyId: author.companyId, byMemberId: author.id };
  await recordDocument(backend, record).set(arrivedRecordSchema.encode(record));
  return record;
}

export async function readRecord(backend, record) {
  return toolRecordSchema.parse((await recordDocument(backend, record).get()).data());
}

/** Stores a record, runs the trigger's handler, and gives the record back with its verdict. */
export async function sendRecord(backend, author, built) {
  const record = await storeRecord(backend, author, built);
  await processRecord(backend, record);
  return readRecord(backend, record);
}
