import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  GrpcStatus,
  type SetOptions,
  type WriteBatch,
} from "firebase-admin/firestore";
import { z } from "zod";

import type { Writer } from "./writer";

const MOST_ATTEMPTS = 30;

const lostRaceSchema = z.object({
  code: z.literal([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.ABORTED,
  ]),
});

/** The content of one of the documents that were read, or undefined if there is none. */
export type Reader = (document: DocumentReference) => DocumentData | undefined;

function guardedWriter(batch: WriteBatch, read: ReadonlyMap<string, DocumentSnapshot>): Writer {
  return {
    set(document: DocumentReference, value: DocumentData, options: SetOptions = {}) {
      const lastUpdateTime = read.get(document.path)?.updateTime;
      if (lastUpdateTime) batch.update(document, value, { lastUpdateTime });
      else if (read.has(document.path)) batch.create(document, value);
      else batch.set(document, value, options);
    },
    update: (document, fields) => batch.update(document, fields),
    delete: (document) => batch.delete(document),
  };
}

/**
 * Like a transaction, but it locks nothing. It reads the documents, and commits what `work` writes
 * only if none of them that it writes was changed or created meanwhile. Otherwise it starts again at once.
 */
export async function runOptimistically<Result>(
  db: Firestore,
  documents: readonly DocumentReference[],
  work: (read: Reader, writer: Writer) => Promise<Result>,
): Promise<Result> {
  const paths = new Set(documents.map(({ path }) => path));
  for (let attempt = 1; ; attempt++) {
    const snapshots = await db.getAll(...Array.from(paths, (path) => db.doc(path)));
    const byPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
    const batch = db.batch();
    const result = await work(({ path }) => byPath.get(path)?.data(), guardedWriter(batch, byPath));
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (attempt === MOST_ATTEMPTS || !lostRaceSchema.safeParse(error).success) throw error;
    }
  }
}
