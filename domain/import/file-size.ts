import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from "@/domain/limits";

export const EXCESS_MESSAGES = {
  rows: (): string =>
    t(
      "This list has too many rows: an import takes at most {{limit}}. Split it into smaller files.",
      { limit: MAX_IMPORT_ROWS },
    ),
  columns: (): string =>
    t(
      "This list has too many columns: an import takes at most {{limit}}. Delete those that you don't need.",
      { limit: MAX_IMPORT_COLUMNS },
    ),
};

function megabytes(bytes: number): number {
  return Math.ceil((bytes / 1024 / 1024) * 10) / 10;
}

export function requireImportableSize(bytes: number): void {
  if (bytes <= MAX_IMPORT_BYTES) return;
  throw new AppError(
    "too-many",
    t(
      "This file is {{size}} MB, and an import takes at most {{limit}} MB. Split it into smaller files.",
      { size: megabytes(bytes), limit: megabytes(MAX_IMPORT_BYTES) },
    ),
  );
}
