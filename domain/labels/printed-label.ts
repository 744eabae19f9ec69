import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { shownCodeOf, wholeNumberOf } from "@/domain/tools/tool-number";

import { blankLabelLinkOf, toolLinkOf } from "./label-links";

/** Any longer, and a code would be too small to read on the small labels. */
const LONGEST_PRINTED_CODE = 24;

export interface PrintedLabel {
  /** What its QR code holds. */
  url: string;
  name: string;
  /** Null for a tool that has no code that is short enough to print. */
  number: string | null;
}

function printedNumberOf(tool: Tool): string | null {
  const shown = shownCodeOf(tool);
  return shown && shown.code.length <= LONGEST_PRINTED_CODE ? wholeNumberOf(tool) : null;
}

export function toolLabelOf(webUrl: string, tool: Tool): PrintedLabel {
  return { url: toolLinkOf(webUrl, tool.id), name: tool.name, number: printedNumberOf(tool) };
}

export function blankLabelOf(webUrl: string, number: string): PrintedLabel {
  return { url: blankLabelLinkOf(webUrl, number), name: t("Scan with Toolhand"), number };
}
