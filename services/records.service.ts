import {
  doc,
  documentId,
  type DocumentReference,
  endAt,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore";

import {
  type CapturedRecord,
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

export const HISTORY_PAGE_SIZE = 50;

export type HistoryAddress = Pick<ToolRecord, "companyId" | "toolId" | "kind">;

export interface PageBounds {
  /** The last record of the page before. Null for the newest page. */
  after: ToolRecord | null;
  /** The page's own last record. With null, it ends after `HISTORY_PAGE_SIZE` records. */
  through: ToolRecord | null;
}

function cursorAt({ orderedAt, id }: ToolRecord): [Timestamp, string] {
  return [Timestamp.fromMillis(orderedAt), id];
}

/** Newest first. */
export function watchHistoryPage(
  firebase: FirebaseClient,
  { companyId, toolId, kind }: HistoryAddress,
  { after, through }: PageBounds,
  onChange: (records: ToolRecord[], storedCount: number) => void,
): Stop {
  const page = query(
    companyCollection(firebase, companyId, rulesOf(kind).collection),
    where("toolId", "==", toolId),
    orderBy("orderedAt", "desc"),
    orderBy(documentId(), "desc"),
    ...(after ? [startAfter(...cursorAt(after))] : []),
    through ? endAt(...cursorAt(through)) : limit(HISTORY_PAGE_SIZE),
  );
  return watchQuery(page, toolRecordSchema, onChange);
}
