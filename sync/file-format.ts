import { z } from "zod";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { FileStore } from "@/services/file-store";

export interface FileFormat<Value> {
  /** Null when the file is missing, damaged or of another version. The file is left as it is. */
  read(files: FileStore, path: string): Promise<Value | null>;
  write(files: FileStore, path: string, value: Value): Promise<void>;
}

export function diskFull(): never {
  throw new AppError(
    "disk-full",
    t(
      "This could not be saved, most likely because storage is full. Free some space and try again.",
    ),
  );
}

/** A kind of JSON file. Each file carries its version, so that a later release can migrate it. */
export function fileFormat<Value>(version: number, schema: z.ZodType<Value>): FileFormat<Value> {
  const envelope = z.object({ version: z.literal(version), value: schema });
  return {
    async read(files, path) {
      const text = await files.readText(path);
      if (text === null) return null;
      try {
        return envelope.parse(JSON.parse(text)).value;
      } catch {
        return null;
      }
    },
    write: (files, path, value) =>
      files.writeText(path, JSON.stringify({ version, value })).catch(diskFull),
  };
}
