import type { importOperations } from "@/domain/operations/import";
import type { Handler, HandlersFor } from "@/functions/api/handler";

import { importRows } from "./import-rows";
import { readSheet } from "./read-sheet";
import { undoImport } from "./undo-import";

const readImportFile: Handler<"readImportFile"> = async (_backend, _caller, { base64 }) => ({
  sheet: readSheet(Buffer.from(base64, "base64")),
});

export const importHandlers: HandlersFor<keyof typeof importOperations> = {
  readImportFile,
  importRows,
  undoImport,
};
