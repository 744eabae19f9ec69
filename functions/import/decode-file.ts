import { analyse } from "chardet";
import iconv from "iconv-lite";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";

/** How .xlsx, .ods and .numbers files start, and how .xls files do. */
const WORKBOOK_SIGNATURES = ["504b0304", "d0cf11e0"];

export function decodeFile(bytes: Buffer): string {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString("hex", 0, 4))) {
    throw new AppError(
      "invalid",
      t(
        "This is a workbook, such as .xlsx, not a CSV. Open it in your spreadsheet, choose File > Save As > CSV, and pick that file.",
      ),
    );
  }
  // A short list gives too little to tell one code page from another, so only Unicode is detected.
  const encoding = analyse(bytes).find(({ name }) => name.startsWith("UTF"))?.name;
  const text = iconv.decode(bytes, encoding ?? "windows-1252");
  if (text.includes("\0"))
    throw new AppError(
      "invalid",
      t(
        "This is not a CSV file. Open it in your spreadsheet, choose File > Save As > CSV, and pick that file.",
      ),
    );
  return text;
}
