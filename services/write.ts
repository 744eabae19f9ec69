import {
  type DocumentData,
  type DocumentReference,
  type Firestore,
  runTransaction,
  type Transaction,
} from "firebase/firestore";
import pTimeout from "p-timeout";
import { z } from "zod";

import { AppError, problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";

import { noConnection, tooSlow } from "./connection-errors";

const DEADLINE_MS = 20_000;

const errorSchema = z.object({ code: z.string() });

function toAppError(error: unknown): AppError {
  switch (errorSchema.safeParse(error).data?.code) {
    case "permission-denied":
      return new AppError(
        "not-allowed",
        t("The server would not take this. Check it and try again."),
      );
    case "unauthenticated":
      return new AppError(
        "signed-out",
        t("The server did not accept your sign-in. Sign in again."),
      );
    default:
      return noConnection();
  }
}

/**
 * Every write is a transaction, because offline it fails, where a plain write would wait in
 * memory and be lost with the app. The caller decides when to try again.
 */
function transact<Result>(
  firestore: Firestore,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const attempt = runTransaction(firestore, work, { maxAttempts: 1 }).catch((error: unknown) =>
    Promise.reject(toAppError(error)),
  );
  return pTimeout(attempt, { milliseconds: DEADLINE_MS, message: tooSlow() });
}

/**
 * Creates all of the documents or none. The rules allow no overwriting, so if one of them is there
 * already this rejects with "not-allowed", just as it does for content that the rules reject.
 */
export function createAll(
  firestore: Firestore,
  documents: readonly { reference: DocumentReference; data: DocumentData }[],
): Promise<void> {
  return transact(firestore, async (transaction) => {
    for (const { reference, data } of documents) transaction.set(reference, data);
  });
}

/** Creates the document unless it is there, so that a repeat after a lost reply changes nothing. */
export async function createIfAbsent(
  reference: DocumentReference,
  data: DocumentData,
): Promise<void> {
  try {
    await createAll(reference.firestore, [{ reference, data }]);
  } catch (error) {
    if (problemOf(error).code !== "not-allowed") throw error;
    const stored = await transact(reference.firestore, (transaction) => transaction.get(reference));
    if (!stored.exists()) throw error;
  }
}

export function deleteNow(reference: DocumentReference): Promise<void> {
  return transact(reference.firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists()) transaction.delete(reference);
  });
}
