import { analyse } from "chardet";
import iconv from "iconv-lite";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";

/** The detector is slow, so it gets this much, from the first byte that is not ASCII. */
const SAMPLE_BYTES = 8 * 1024;

export function decodeFile(bytes: Buffer): string {
  const start = Math.max(
    bytes.findIndex((byte) => byte > 127),
    0,
  );
  const sample = bytes.subarray(start, start + SAMPLE_BYTES);
  // A short list gives too little to tell one code page from another, so only Unicode is detected.
  const encoding = analyse(sample).find(({ name }) => name.startsWith("UTF"))?.name;
  const text = iconv.decode(bytes, encoding ?? "windows-1252");
  if (text.includes("\0"))
    throw new AppError(
      "invalid",
      t(
        "This is not a CSV or .xlsx file. Open it in your spreadsheet, choose File > Save As > CSV, and pick that file.",
      ),
    );
  return text;
}
