import { AppError } from "@/domain/app-error";
import { EXCESS_MESSAGES, requireImportableSize } from "@/domain/import/file-size";
import type { Table } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";

import { readCsv } from "./read-csv";
import { readWorkbook, unreadableWorkbook } from "./read-workbook";

const ZIP_SIGNATURE = "504b0304";
/** How an .xls file starts, and an .xlsx file with a password. */
const OLD_OFFICE_SIGNATURE = "d0cf11e0";

/** Turns a file, however it was saved, into tables of text. It refuses one with no table that can be imported. */
export async function readTables(bytes: Buffer): Promise<Table[]> {
  requireImportableSize(bytes.length);
  const signature = bytes.toString("hex", 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) throw unreadableWorkbook();
  const all = signature === ZIP_SIGNATURE ? await readWorkbook(bytes) : [readCsv(bytes)];

  const tables = all.filter(({ rows, excess }) => rows.length > 1 || excess);
  if (tables.some(({ excess }) => !excess)) return tables;

  const excess = tables[0]?.excess;
  if (excess) throw new AppError("too-many", EXCESS_MESSAGES[excess]());
  const isEmpty = all.every(({ rows }) => rows.length === 0);
  throw new AppError(
    "invalid",
    isEmpty ? t("This file is empty.") : t("This file has no tools under its header row."),
  );
}
