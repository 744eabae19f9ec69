import { t } from "@/domain/language/words";

import type { CodeField, ToolCode, ToolCodes } from "./codes";

const LONGEST_SHOWN_CODE = 16;

export const SHORT_LABELS: Record<CodeField, () => string> = {
  internalNumber: () => t("No."),
  tagCode: () => t("Tag"),
  serialNumber: () => t("Serial"),
};

/** The company's own number comes first, because that is the one painted on the tool. */
const MOST_TELLING_FIRST = ["internalNumber", "tagCode", "serialNumber"] as const;

/** Long codes share their beginnings, so it is the end that is kept. */
export function shortenCode(code: string): string {
  return code.length > LONGEST_SHOWN_CODE ? `…${code.slice(-LONGEST_SHOWN_CODE / 2)}` : code;
}

/** "Serial DW-4471". */
export function describeCode({ field, code }: ToolCode): string {
  return `${SHORT_LABELS[field]()} ${shortenCode(code)}`;
}

/** What tells a tool from others of its name. Null when it has no code at all. */
export function shownCodeOf(tool: ToolCodes): ToolCode | null {
  const codes = MOST_TELLING_FIRST.flatMap((field) => {
    const code = tool[field];
    return code ? [{ field, code }] : [];
  });
  return codes.find(({ code }) => code.length <= LONGEST_SHOWN_CODE) ?? codes[0] ?? null;
}

export function toolNumberOf(tool: ToolCodes): string | null {
  const code = shownCodeOf(tool);
  return code && describeCode(code);
}

/** The same with nothing cut, for paper and files. */
export function wholeNumberOf(tool: ToolCodes): string | null {
  const shown = shownCodeOf(tool);
  return shown && `${SHORT_LABELS[shown.field]()} ${shown.code}`;
}
