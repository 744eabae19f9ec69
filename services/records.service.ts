import {
  doc,
  documentId,
  type DocumentReference,
  endAt,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore";

import { compareText } from "@/domain/records/ordering";
import {
  type CapturedRecord,
  rulesOf,
  type SentRecord,
  sentRecordSchema,
  type ToolRecord,
  toolRecordSchema,
} from "@/domain/records/records";

import { companyCollection, type FirebaseClient } from "./firebase";
import { type Stop, stopAll, watchQuery } from "./listen";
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

/** `storedCount` includes the records that can't be read. */
export type OnPage = (records: ToolRecord[], storedCount: number) => void;

function newestFirstWithin({ after, through }: PageBounds): QueryConstraint[] {
  return [
    orderBy("orderedAt", "desc"),
    orderBy(documentId(), "desc"),
    ...(after ? [startAfter(...cursorAt(after))] : []),
    through ? endAt(...cursorAt(through)) : limit(HISTORY_PAGE_SIZE),
  ];
}

export function watchHistoryPage(
  firebase: FirebaseClient,
  { companyId, toolId, kind }: HistoryAddress,
  bounds: PageBounds,
  onChange: OnPage,
): Stop {
  const page = query(
    companyCollection(firebase, companyId, rulesOf(kind).collection),
    where("toolId", "==", toolId),
    ...newestFirstWithin(bounds),
  );
  return watchQuery(page, toolRecordSchema, onChange);
}

const HOLDER_FIELDS = ["fromId", "fromAtId", "toId", "atId"];

/** Firestore's limit on the values of an "in" filter. */
export const MOST_IDS_A_QUERY = 30;

function filtersNaming(holderIds: readonly string[]): QueryConstraint[] {
  const filters: QueryConstraint[] = [];
  for (let start = 0; start < holderIds.length; start += MOST_IDS_A_QUERY) {
    const ids = holderIds.slice(start, start + MOST_IDS_A_QUERY);
    filters.push(...HOLDER_FIELDS.map((field) => where(field, "in", ids)));
  }
  return filters;
}

/** The applied transfers that name any of these ids. Each field has a query, and their pages are merged. */
export function watchHolderHistoryPage(
  firebase: FirebaseClient,
  { companyId, holderIds }: { companyId: string; holderIds: readonly string[] },
  bounds: PageBounds,
  onChange: OnPage,
): Stop {
  const transfers = companyCollection(firebase, companyId, rulesOf("transfer").collection);
  const filters = filtersNaming(holderIds);
  const heard = new Map<QueryConstraint, { records: ToolRecord[]; storedCount: number }>();

  function report(): void {
    const parts = [...heard.values()];
    const byId = new Map(
      parts.flatMap(({ records }) => records).map((record) => [record.id, record]),
    );
    const merged = [...byId.values()].sort(
      (a, b) => b.orderedAt - a.orderedAt || compareText(b.id, a.id),
    );
    const storedCount = Math.max(merged.length, ...parts.map((part) => part.storedCount));
    onChange(bounds.through ? merged : merged.slice(0, HISTORY_PAGE_SIZE), storedCount);
  }

  return stopAll(
    filters.map((filter) => {
      const page = query(
        transfers,
        filter,
        where("state", "==", "applied"),
        ...newestFirstWithin(bounds),
      );
      return watchQuery(page, toolRecordSchema, (records, storedCount) => {
        heard.set(filter, { records, storedCount });
        if (heard.size === filters.length) report();
      });
    }),
  );
}
