import { httpsCallable } from "firebase/functions";
import pTimeout from "p-timeout";
import { z } from "zod";

import { AppError, problemSchema } from "@/domain/app-error";
import {
  API_FUNCTION,
  type Call,
  type InputOf,
  type OperationName,
  type OutputOf,
} from "@/domain/operations";

import { noConnection, tooSlow } from "./connection-errors";
import type { FirebaseClient } from "./firebase";

const DEFAULT_DEADLINE_MS = 15_000;

const answeredErrorSchema = z.object({ details: problemSchema });

export interface CallOptions {
  deadlineMs?: number;
}

/** Our server puts a problem in each error that it sends, so one without never reached it. */
function toAppError(error: unknown): AppError {
  const answered = answeredErrorSchema.safeParse(error);
  if (!answered.success) return noConnection();
  const { code, message, ...about } = answered.data.details;
  return new AppError(code, message, about);
}

/** Asks the server to do one thing. It rejects only with an AppError. */
export async function callOperation<Name extends OperationName>(
  firebase: FirebaseClient,
  companyId: string | null,
  operation: Name,
  input: InputOf<Name>,
  { deadlineMs = DEFAULT_DEADLINE_MS }: CallOptions = {},
): Promise<OutputOf<Name>> {
  // The SDK's own time-out leaves out the wait for a token, so ours is the one that counts.
  const api = httpsCallable<Call, OutputOf<Name>>(firebase.functions, API_FUNCTION, {
    timeout: 2 * deadlineMs,
  });
  const reply = api({ operation, companyId, input }).catch((error: unknown) =>
    Promise.reject(toAppError(error)),
  );
  return (await pTimeout(reply, { milliseconds: deadlineMs, message: tooSlow() })).data;
}
