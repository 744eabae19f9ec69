import { claimOf, codesOf } from "@/domain/tools/codes";
import { alreadyOn } from "@/domain/tools/taken-code";

import type { ImportedTool } from "./imported-tool";
import type { RowError } from "./sheet";

/** Sets aside each row with a code that an earlier row has. */
export function withoutRepeatedCodes(candidates: readonly ImportedTool[]): {
  tools: ImportedTool[];
  repeats: RowError[];
} {
  const firstRows = new Map<string, number>();
  const tools: ImportedTool[] = [];
  const repeats: RowError[] = [];
  for (const candidate of candidates) {
    const codes = codesOf(candidate);
    const taken = codes.find((code) => firstRows.has(claimOf(code)));
    const row = taken && firstRows.get(claimOf(taken));
    if (row) {
      repeats.push({ row: candidate.row, message: alreadyOn(taken, { row }) });
      continue;
    }
    tools.push(candidate);
    for (const code of codes) firstRows.set(claimOf(code), candidate.row);
  }
  return { tools, repeats };
}

/** Leaves each code on the first tool that has it. */
export function withCodesOnce(tools: readonly ImportedTool[]): ImportedTool[] {
  const claims = new Set<string>();
  return tools.map((tool) => {
    const mended = { ...tool };
    for (const code of codesOf(tool)) {
      if (claims.has(claimOf(code))) mended[code.field] = null;
      claims.add(claimOf(code));
    }
    return mended;
  });
}
