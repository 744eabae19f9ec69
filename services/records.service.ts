import {
  doc,
  type DocumentReference,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
} from "firebase/firestore";

import {
  type CapturedRecord,
  type RecordKind,
  rulesOf,
  type SentRecord,
  sentRecordSchema,
  type ToolRecord,
  toolRecordSchema,
} from "@/domain/records/records";

import { companyCollection, type FirebaseClient } from "./firebase";
import { type Stop, watchQuery } from "./listen";
import { createAll, deleteNow } from "./write";

type RecordAddress = Pick<CapturedRecord, "companyId" | "kind" | "id">;

function referenceTo(firebase: FirebaseClient, record: RecordAddress): DocumentReference {
  const records = companyCollection(firebase, record.companyId, rulesOf(record.kind).collection);
  return doc(records, record.id);
}

/** In one transaction. It rejects with "not-allowed" if any of them is invalid, or is stored already. */
export function storeRecords(
  firebase: FirebaseClient,
  records: readonly SentRecord[],
): Promise<void> {
  const documents = records.map((record) => ({
    reference: referenceTo(firebase, record),
    data: { ...sentRecordSchema.encode(record), createdAt: serverTimestamp() },
  }));
  return createAll(firebase.firestore, documents);
}

export function deleteStoredRecord(firebase: FirebaseClient, record: RecordAddress): Promise<void> {
  return deleteNow(referenceTo(firebase, record));
}

export interface HistoryRequest {
  companyId: string;
  toolId: string;
  kind: RecordKind;
  size: number;
}

export function watchNewestRecords(
  firebase: FirebaseClient,
  { companyId, toolId, kind, size }: HistoryRequest,
  onChange: (records: ToolRecord[]) => void,
): Stop {
  const newest = query(
    companyCollection(firebase, companyId, rulesOf(kind).collection),
    where("toolId", "==", toolId),
    orderBy("orderedAt", "desc"),
    limit(size),
  );
  return watchQuery(newest, toolRecordSchema, onChange);
}
