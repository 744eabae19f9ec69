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

import { noConnection, tooSlow } from "./connection-errors";

const DEADLINE_MS = 20_000;

const deniedSchema = z.object({ code: z.enum(["permission-denied", "unauthenticated"]) });

function toAppError(error: unknown): AppError {
  if (!deniedSchema.safeParse(error).success) return noConnection();
  return new AppError("signed-out", "The server did not accept your sign-in. Sign in again.");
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
 * Creates the document unless it is there, so that a repeat after a lost reply changes nothing.
 * `makeData` runs at the last moment before the write, and can call it off by giving null. The read
 * has just shown that the link works, so a time in the data is still fresh when it arrives.
 */
export async function createIfAbsent(
  reference: DocumentReference,
  makeData: () => DocumentData | Promise<DocumentData | null>,
): Promise<void> {
  const { firestore } = reference;
  const exists = async (transaction: Transaction): Promise<boolean> =>
    (await transaction.get(reference)).exists();

  try {
    await transact(firestore, async (transaction) => {
      const data = (await exists(transaction)) ? null : await makeData();
      if (data) transaction.set(reference, data);
    });
  } catch (error) {
    if (problemOf(error).code !== "signed-out") throw error;
    // A denial has three causes. This read fails too if the caller has no access, and finds the
    // document if an earlier attempt landed first. What is left is content that the rules reject.
    if (await transact(firestore, exists)) return;
    throw new AppError("invalid", "The server would not take this. Check it and try again.");
  }
}

export function deleteNow(reference: DocumentReference): Promise<void> {
  return transact(reference.firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists()) transaction.delete(reference);
  });
}
