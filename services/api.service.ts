import { httpsCallable } from "firebase/functions";
import pTimeout from "p-timeout";

import { currentLocale } from "@/domain/language/locale";
import {
  API_FUNCTION,
  type Call,
  type InputOf,
  type OperationName,
  type OutputOf,
} from "@/domain/operations";
import { APP_VERSION } from "@/domain/operations/app-version";

import { explainFailedCall } from "./call-errors";
import { tooSlow } from "./connection-errors";
import type { FirebaseClient } from "./firebase";

const DEFAULT_DEADLINE_MS = 15_000;

export interface CallOptions {
  deadlineMs?: number;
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
  const call: Call = {
    appVersion: APP_VERSION,
    operation,
    companyId,
    locale: currentLocale(),
    // The SDK sends a field that is undefined as null, which means something else. JSON leaves it out.
    input: JSON.parse(JSON.stringify(input)),
  };
  const reply = api(call).catch(async (cause: Error) => {
    const error = await explainFailedCall(cause, firebase.firestore);
    if (error.problem.code === "update-app") firebase.isAppTooOld.setState(true);
    throw error;
  });
  const { data } = await pTimeout(reply, { milliseconds: deadlineMs, message: tooSlow() });
  firebase.isAppTooOld.setState(false);
  return data;
}
