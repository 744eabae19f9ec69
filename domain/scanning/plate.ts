import { codeFoundBy, type CodeLookup, matchesIgnoringPunctuation } from "@/domain/code-lookup";
import { normalizeCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";

import type { PlateSerial } from "./plate-text";

function isSerialOf(tool: Tool, text: string): boolean {
  const isModel = normalizeCode(tool.model ?? "") === normalizeCode(text);
  return !isModel && codeFoundBy(tool, text)?.field === "serialNumber";
}

/** The codes that open the tools with this serial. Its groups may be stored with other spacing. */
function knownSpellingsOf(text: string, found: CodeLookup<Tool>): string[] {
  return matchesIgnoringPunctuation(found, text)
    .filter((tool) => isSerialOf(tool, text))
    .map((tool) => (found.matches.includes(tool) ? text : (tool.serialNumber ?? text)));
}

/**
 * The number on a plate that is safe to act on without asking: the plate calls it the serial
 * number, and so does a tool. Anything less could be a model number that someone once stored.
 */
export function certainSerial(
  serials: readonly PlateSerial[],
  lookUp: (text: string) => CodeLookup<Tool>,
): string | null {
  const known = serials
    .filter(({ isHeaded }) => isHeaded)
    .flatMap(({ text }) => knownSpellingsOf(text, lookUp(text)));
  const [first, ...others] = new Set(known);
  return first && others.length === 0 ? first : null;
}
