import { z } from "zod";

import { t } from "./language/words";

/** Faults that may be gone on the next try. Every other code is the server's considered answer. */
const RETRYABLE_CODES = [
  "offline",
  "slow",
  "server-down",
  "update-app",
  "signed-out",
  "disk-full",
  "bucket-down",
  "mail-failed",
  "upload-limit",
  "unexpected",
] as const;

const REFUSAL_CODES = [
  "refused",
  "invalid",
  "not-found",
  "not-allowed",
  "not-a-member",
  "conflict",
  "too-many",
  "wrong-code",
  "expired",
  "code-taken",
  "tool-limit",
  "tool-retired",
  "seat-limit",
  "last-admin",
  "already-in-company",
  "invite-used",
  "invite-revoked",
  "wrong-address",
  "no-store",
  "cancelled",
  "bad-photo",
] as const;

export const problemSchema = z.object({
  /** A newer server may refuse with a code that this app does not know. Its message still holds. */
  code: z.string().pipe(z.enum([...RETRYABLE_CODES, ...REFUSAL_CODES]).catch("refused")),
  /** Written for the user, and says what to do next. */
  message: z.string(),
  /** With "code-taken": the tool that has the code. */
  toolId: z.string().optional(),
});

/** An error as plain data, fit to cross the network or wait on disk. */
export type Problem = z.infer<typeof problemSchema>;
export type ProblemCode = Problem["code"];

export class AppError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, message: string, about: Pick<Problem, "toolId"> = {}) {
    super(message);
    this.name = "AppError";
    this.problem = { code, message, ...about };
  }
}

export function problemOf(error: unknown): Problem {
  if (error instanceof AppError) return error.problem;
  return { code: "unexpected", message: t("Something went wrong. Try again.") };
}

export function isRetryable(problem: Problem): boolean {
  return RETRYABLE_CODES.some((code) => code === problem.code);
}

/** Parses what a user or caller gave, and refuses it with the first thing that is wrong. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new AppError("invalid", result.error.issues[0]?.message ?? t("That is not valid."));
}
