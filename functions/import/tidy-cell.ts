import { decodeHTMLStrict } from "entities";

import { unguarded } from "@/domain/csv";

const NO_BREAK_SPACE = "\u00A0";
const INVISIBLE = /[\u200B\u2060\uFEFF\x1A]/g;

// Only HTML's own tags, so that "<2 kg>" and "<see Ana>" stay.
const BLOCK_TAG =
  /<\/?(p|br|div|li|[uo]l|h[1-6r]|tr|table|tbody|blockquote)(\s[^<>]*=[^<>=]*)?\s?\/?>/gi;
const INLINE_TAG =
  /<\/?(a|b|i|u|em|strong|span|font|img|su[bp]|small|t[dh])(\s[^<>]*=[^<>=]*)?\s?\/?>/gi;

export function tidyCell(cell: string): string {
  return unguarded(cell.replace(INVISIBLE, "").replaceAll(NO_BREAK_SPACE, " ").trim());
}

/** Trackers with a rich text editor export its HTML. */
export function withoutMarkup(cell: string): string {
  if (!/[<&]/.test(cell)) return cell;
  const text = decodeHTMLStrict(cell.replace(BLOCK_TAG, "\n").replace(INLINE_TAG, ""));
  return text === cell ? cell : text.split("\n").map(tidyCell).filter(Boolean).join("\n");
}
