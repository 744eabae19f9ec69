import { t } from "@/domain/language/words";

export const CODE_FIELDS = ["serialNumber", "internalNumber", "tagCode"] as const;
export type CodeField = (typeof CODE_FIELDS)[number];
export type ToolCodes = Record<CodeField, string | null>;

export const CODE_LABELS: Record<CodeField, () => string> = {
  serialNumber: () => t("Serial number"),
  internalNumber: () => t("Internal number"),
  tagCode: () => t("Tag code"),
};

export interface ToolCode {
  field: CodeField;
  code: string;
}

const BEYOND_ASCII = /[^ -~]/;
const PADDING_ZEROS = /(?<!\d)0+(?=\d)/g;

/**
 * Two codes are the same when this gives the same text for both. Unicode can write Ñ as one
 * character or as N and a tilde, and keyboards, scanners and spreadsheets differ in which they use.
 */
export function normalizeCode(code: string): string {
  const lower = code.trim().toLowerCase();
  return BEYOND_ASCII.test(lower) ? lower.normalize("NFC") : lower;
}

/** T-42 for T-0042. */
export function withoutPadding(code: string): string {
  return code.replace(PADDING_ZEROS, "");
}

export function codesOf(tool: ToolCodes): ToolCode[] {
  return CODE_FIELDS.flatMap((field) => {
    const code = tool[field];
    return code ? [{ field, code }] : [];
  });
}

/** What must be unique in a company. One tool's serial may be another's internal number. */
export function claimOf({ field, code }: ToolCode): string {
  return `${field}:${normalizeCode(code)}`;
}

export function hasCode(tool: ToolCodes, code: ToolCode): boolean {
  return codesOf(tool).map(claimOf).includes(claimOf(code));
}

export function findByCode<Item extends ToolCodes>(
  tools: readonly Item[],
  { field, code }: ToolCode,
): Item | undefined {
  const wanted = normalizeCode(code);
  return tools.find((tool) => normalizeCode(tool[field] ?? "") === wanted);
}

/** The codes of one tool that the other lacks. */
export function codesOnlyOn(tool: ToolCodes, other: ToolCodes): ToolCode[] {
  return codesOf(tool).filter((code) => !hasCode(other, code));
}
