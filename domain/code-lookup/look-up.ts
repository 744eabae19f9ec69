import { codesOf, type ToolCode } from "@/domain/tools/codes";

import { type Coded, type CodeIndex, indexCodes } from "./code-index";
import { differOnlyInPunctuation, guessesFor } from "./guesses";
import { type Label, readLabel } from "./label";
import { bestMatches, keysOf } from "./matching";

export const MAX_SUGGESTIONS = 5;

export interface CodeLookup<Item> {
  /** Tools that carry this very label. Only these may be opened without asking. */
  matches: Item[];
  /** Guesses, likeliest first. Empty when there is a match. */
  suggestions: Item[];
}

function matchesFor<Item extends Coded>(index: CodeIndex<Item>, label: Label): Item[] {
  const linked = label.toolId === null ? null : index.slotsById.get(label.toolId)?.tool;
  if (linked) return [linked];

  const slots = keysOf(label).flatMap((key) => index.slotsByKey.get(key) ?? []);
  const tools = slots.map(({ tool }) => tool).filter((tool) => tool !== null);
  return bestMatches(label, [...new Set(tools)]);
}

function suggestionsFor<Item extends Coded>(index: CodeIndex<Item>, label: Label): Item[] {
  const tools = new Set<Item>();
  for (const { item: slot } of guessesFor(index.shapes, label)) {
    if (slot.tool) tools.add(slot.tool);
    if (tools.size === MAX_SUGGESTIONS) break;
  }
  return [...tools];
}

/** The matches of `lookUpCode` alone, which cost far less than its suggestions. */
export function matchCode<Item extends Coded>(index: CodeIndex<Item>, text: string): Item[] {
  const label = readLabel(text);
  return label.body === "" ? [] : matchesFor(index, label);
}

export function lookUpCode<Item extends Coded>(
  index: CodeIndex<Item>,
  text: string,
): CodeLookup<Item> {
  const label = readLabel(text);
  if (label.body === "") return { matches: [], suggestions: [] };

  const matches = matchesFor(index, label);
  return { matches, suggestions: matches.length > 0 ? [] : suggestionsFor(index, label) };
}

/** Which of a tool's codes made `lookUpCode` return it for this text. */
export function codeFoundBy(tool: Coded, text: string): ToolCode | null {
  const blank = { serialNumber: null, internalNumber: null, tagCode: null };
  const oneCodeEach = codesOf(tool).map((found) => ({
    ...blank,
    id: found.field,
    [found.field]: found.code,
    found,
  }));
  const { matches, suggestions } = lookUpCode(indexCodes(oneCodeEach), text);
  return (matches[0] ?? suggestions[0])?.found ?? null;
}

/** The matches, or else the tools whose code is this text with other spaces or dashes. */
export function matchesIgnoringPunctuation<Item extends Coded>(
  { matches, suggestions }: CodeLookup<Item>,
  text: string,
): Item[] {
  if (matches.length > 0) return matches;
  return suggestions.filter((tool) =>
    codesOf(tool).some(({ code }) => differOnlyInPunctuation(code, text)),
  );
}
