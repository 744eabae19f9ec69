import { AppError } from "@/domain/app-error";

/** An AppError is an everyday event in the field. Anything else is worth a line in the log. */
export function logUnexpected(error: unknown): void {
  if (!(error instanceof AppError)) console.warn(error);
}
