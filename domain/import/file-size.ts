import { AppError } from "@/domain/app-error";
import { MAX_IMPORT_BYTES } from "@/domain/limits";

function megabytes(bytes: number): string {
  return `${Math.ceil((bytes / 1024 / 1024) * 10) / 10} MB`;
}

export function requireImportableSize(bytes: number): void {
  if (bytes <= MAX_IMPORT_BYTES) return;
  throw new AppError(
    "too-many",
    `This file is ${megabytes(bytes)}, and an import takes at most ${megabytes(MAX_IMPORT_BYTES)}. Split it into smaller CSV files.`,
  );
}
