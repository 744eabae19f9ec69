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
  capturedRecordSchema,
  RECORD_COLLECTIONS,
  type RecordKind,
  type ToolRecord,
  toolRecordSchema,
} from "@/domain/records/records";

import { companyCollection } from "./company.service";
import type { FirebaseClient } from "./firebase";
import { listenToDocument, type Stop, watchQuery } from "./listen";
import { createIfAbsent, deleteNow } from "./write";

type RecordAddress = Pick<CapturedRecord, "companyId" | "kind" | "id">;

function referenceTo(firebase: FirebaseClient, record: RecordAddress): DocumentReference {
  const records = companyCollection(firebase, record.companyId, RECORD_COLLECTIONS[record.kind]);
  return doc(records, record.id);
}

/** `isStillWanted` is asked just before the write, which on a bad link can be minutes from now. */
export function storeRecord(
  firebase: FirebaseClient,
  record: CapturedRecord,
  { now, isStillWanted }: { now: () => number; isStillWanted: () => Promise<boolean> },
): Promise<void> {
  return createIfAbsent(referenceTo(firebase, record), async () => {
    if (!(await isStillWanted())) return null;
    const arrival = { sentAt: new Date(now()), createdAt: serverTimestamp() };
    return { ...capturedRecordSchema.encode(record), ...arrival };
  });
}

export function deleteStoredRecord(firebase: FirebaseClient, record: RecordAddress): Promise<void> {
  return deleteNow(referenceTo(firebase, record));
}

/** Reports the record once it has a verdict, or null if the server no longer has it. */
export function watchVerdict(
  firebase: FirebaseClient,
  record: RecordAddress,
  onVerdict: (record: ToolRecord | null) => void,
): Stop {
  return listenToDocument(referenceTo(firebase, record), (snapshot) => {
    if (snapshot.metadata.fromCache) return;
    if (!snapshot.exists()) onVerdict(null);
    else if (snapshot.get("state")) onVerdict(toolRecordSchema.parse(snapshot.data()));
  });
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
    companyCollection(firebase, companyId, RECORD_COLLECTIONS[kind]),
    where("toolId", "==", toolId),
    orderBy("orderedAt", "desc"),
    limit(size),
  );
  return watchQuery(newest, toolRecordSchema, onChange);
}
