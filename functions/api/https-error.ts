import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import { AppError, type ProblemCode, problemOf } from "@/domain/app-error";

/** The app reads the problem in `details`. The status is for logs and alerts. */
const STATUSES: Partial<Record<ProblemCode, FunctionsErrorCode>> = {
  "signed-out": "unauthenticated",
  "not-a-member": "permission-denied",
  "not-allowed": "permission-denied",
  "wrong-address": "permission-denied",
  invalid: "invalid-argument",
  "wrong-code": "invalid-argument",
  "not-found": "not-found",
  "code-taken": "already-exists",
  "already-in-company": "already-exists",
  conflict: "aborted",
  "too-many": "resource-exhausted",
  "upload-limit": "resource-exhausted",
  "mail-failed": "unavailable",
  offline: "unavailable",
  slow: "deadline-exceeded",
  unexpected: "internal",
};

export function toHttpsError(error: unknown): HttpsError {
  if (!(error instanceof AppError)) logger.error("An operation failed.", error);
  const problem = problemOf(error);
  return new HttpsError(STATUSES[problem.code] ?? "failed-precondition", problem.message, problem);
}
