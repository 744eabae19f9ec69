import type { DocumentData, DocumentReference, SetOptions } from "firebase-admin/firestore";

/** A transaction or a batch. */
export interface Writer {
  set<Value extends DocumentData>(
    document: DocumentReference<Value>,
    value: Value,
    options?: SetOptions,
  ): unknown;
  update(document: DocumentReference, fields: DocumentData): unknown;
  delete(document: DocumentReference): unknown;
}
