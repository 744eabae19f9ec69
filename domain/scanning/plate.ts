import { codeFoundBy, type CodeLookup } from "@/domain/code-lookup";
import { normalizeCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";

import type { PlateSerial } from "./plate-text";

function isSerialOf(tool: Tool, text: string): boolean {
  const isModel = normalizeCode(tool.model ?? "") === normalizeCode(text);
  return !isModel && codeFoundBy(tool, text)?.field === "serialNumber";
}

/**
 * The number on a plate that is safe to act on without asking: the plate calls it the serial
 * number, and so does a tool. Anything less could be a model number that someone once stored.
 */
export function certainSerial(
  serials: readonly PlateSerial[],
  lookUp: (text: string) => CodeLookup<Tool>,
): string | null {
  const [first, ...others] = serials.filter(
    ({ text, isHeaded }) => isHeaded && lookUp(text).matches.some((tool) => isSerialOf(tool, text)),
  );
  return first && others.length === 0 ? first.text : null;
}
