import { AppError } from "@/domain/app-error";

export function noConnection(): AppError {
  return new AppError("offline", "This needs a connection. Try again when you have signal.");
}

export function tooSlow(): AppError {
  return new AppError("slow", "This is taking too long. Check your signal and try again.");
}

/** On a link that hangs, Firebase's own calls can wait forever. The work itself is not stopped. */
export function withDeadline<Result>(work: Promise<Result>, deadlineMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(tooSlow()), deadlineMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
