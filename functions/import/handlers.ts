import type { importOperations } from "@/domain/operations/import";
import type { Handler, HandlersFor } from "@/functions/api/handler";

import { importRows } from "./import-rows";
import { readTables } from "./read-tables";
import { undoImport } from "./undo-import";

const readImportFile: Handler<"readImportFile"> = async (_backend, _caller, { base64 }) => ({
  tables: await readTables(Buffer.from(base64, "base64")),
});

export const importHandlers: HandlersFor<keyof typeof importOperations> = {
  readImportFile,
  importRows,
  undoImport,
};
