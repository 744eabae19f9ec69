import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_BYTES } from "@/domain/limits";

function megabytes(bytes: number): number {
  return Math.ceil((bytes / 1024 / 1024) * 10) / 10;
}

export function requireImportableSize(bytes: number): void {
  if (bytes <= MAX_IMPORT_BYTES) return;
  throw new AppError(
    "too-many",
    t(
      "This file is {{size}} MB, and an import takes at most {{limit}} MB. Split it into smaller CSV files.",
      { size: megabytes(bytes), limit: megabytes(MAX_IMPORT_BYTES) },
    ),
  );
}
