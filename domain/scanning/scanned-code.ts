import { z } from "zod";

import { isRetailBarcode, tidyCode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { MAX_CODE_LENGTH } from "@/domain/limits";
import { isLabelNumber } from "@/domain/labels/label-links";
import { CODE_FIELDS, type CodeField, type ToolCodes } from "@/domain/tools/codes";

const RETAIL_SYMBOLOGIES = ["ean8", "ean13", "itf14", "upc_a", "upc_e"];
const PLAIN_NUMBER = /^\d{1,14}$/;

export const scannedCodeSchema = z.discriminatedUnion("source", [
  z.object({ text: z.string(), source: z.literal("barcode"), symbology: z.string() }),
  z.object({ text: z.string(), source: z.enum(["plate", "typed"]) }),
]);
export type ScannedCode = z.infer<typeof scannedCodeSchema>;

/** One serial in ten ends in a good check digit by chance, so where it was read counts too. */
export function namesOnlyProduct(code: ScannedCode): boolean {
  if (code.source === "plate" || !isRetailBarcode(code.text)) return false;
  if (code.source !== "barcode") return true;
  return RETAIL_SYMBOLOGIES.includes(code.symbology) || !PLAIN_NUMBER.test(tidyCode(code.text));
}

/** Where a code most likely belongs. The user can still move it. */
export function likelyFieldOf({ source, text }: ScannedCode): CodeField {
  return source === "barcode" || isLabelNumber(tidyCode(text)) ? "tagCode" : "serialNumber";
}

/** Null for a code that a tool can hold. */
export function whyTooLong({ text }: ScannedCode): string | null {
  if (tidyCode(text).length <= MAX_CODE_LENGTH) return null;
  return t("A tool's code holds at most {{limit}} characters. Scan another label.", {
    limit: MAX_CODE_LENGTH,
  });
}

/** An empty field where there is one, so that attaching a code overwrites nothing unasked. */
export function freeFieldFor(code: ScannedCode, tool: ToolCodes): CodeField | null {
  return [likelyFieldOf(code), ...CODE_FIELDS].find((field) => tool[field] === null) ?? null;
}
