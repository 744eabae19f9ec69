import type { importOperations } from "@/domain/operations/import";
import type { Handler, HandlersFor } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";

import { fileHashOf } from "./file-hash";
import { importRows, importRunOf } from "./import-rows";
import { readSheet } from "./read-sheet";

const readImportFile: Handler<"readImportFile"> = async ({ db }, { companyId }, { base64 }) => {
  const sheet = readSheet(Buffer.from(base64, "base64"));
  const fileHash = fileHashOf(sheet);
  const earlier = await importRunOf(companyData(db, companyId), fileHash).get();
  return { fileHash, sheet, earlier: earlier.data() ?? null };
};

export const importHandlers: HandlersFor<keyof typeof importOperations> = {
  readImportFile,
  importRows,
};
