import type { DocumentData, DocumentSnapshot, Query, Transaction } from "firebase-admin/firestore";

import type { CompanyData } from "@/functions/collections";

/** One rewrite of stored data. Nothing records that it ran, so it must be safe to run again. */
export interface MigrationStep {
  /** Printed beside each document that it changes or fails on. */
  name: string;
  /** The documents to look at. They reach the step as stored, without being parsed. */
  documentsOf: (data: CompanyData) => Query<unknown>;
  /** A quick first look, so that most documents cost no transaction. */
  mayNeedChange: (stored: DocumentData) => boolean;
  /**
   * Brings one document up to date, and says whether it wrote anything. The document was read in
   * this transaction, so a write made meanwhile by the running service is never overwritten.
   */
  migrate: (
    transaction: Transaction,
    data: CompanyData,
    document: DocumentSnapshot,
  ) => Promise<boolean> | boolean;
}
