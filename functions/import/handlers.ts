import { sheetOf } from "@/domain/import/list-rows";
import { guessTable } from "@/domain/import/pick-table";
import type { importOperations } from "@/domain/operations/import";
import type { Handler, HandlersFor } from "@/functions/api/handler";

import { importRows } from "./import-rows";
import { readTables } from "./read-tables";
import { undoImport } from "./undo-import";

const readImportFile: Handler<"readImportFile"> = async (_backend, _caller, { base64 }) => {
  const tables = await readTables(Buffer.from(base64, "base64"));
  return { sheet: sheetOf(tables[guessTable(tables)]?.rows ?? []) };
};

export const importHandlers: HandlersFor<keyof typeof importOperations> = {
  readImportFile,
  importRows,
  undoImport,
};
