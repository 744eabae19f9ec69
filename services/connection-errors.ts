import pTimeout from "p-timeout";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";

export function noConnection(): AppError {
  return new AppError("offline", t("This needs a connection. Try again when you have signal."));
}

export function tooSlow(): AppError {
  return new AppError("slow", t("This is taking too long. Check your signal and try again."));
}

/** A request's answer, or an AppError. Firebase alone can wait forever on a connection that hangs. */
export function fromServer<Result>(request: Promise<Result>, deadlineMs: number): Promise<Result> {
  const answer = request.catch(() => Promise.reject(noConnection()));
  return pTimeout(answer, { milliseconds: deadlineMs, message: tooSlow() });
}
