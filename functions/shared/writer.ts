import type { DocumentData, DocumentReference } from "firebase-admin/firestore";

/** A transaction or a batch. */
export interface Writer {
  set<Value>(document: DocumentReference<Value>, value: Value): unknown;
  update(document: DocumentReference, fields: DocumentData): unknown;
  delete(document: DocumentReference): unknown;
}
