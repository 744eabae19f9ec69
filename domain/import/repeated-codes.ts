import { claimOf, codesOf } from "@/domain/tools/codes";
import { alreadyOn, nameAsOwner } from "@/domain/tools/taken-code";
import type { Tool } from "@/domain/tools/tool";

import type { ImportedTool } from "./imported-tool";
import type { RowError } from "./sheet";

/** Sets aside each row with a code that an earlier row or one of the company's tools has. */
export function withoutRepeatedCodes(
  candidates: readonly ImportedTool[],
  existing: readonly Tool[],
): { tools: ImportedTool[]; errors: RowError[] } {
  const owners = new Map<string, string>();
  for (const tool of existing) {
    for (const code of codesOf(tool)) owners.set(claimOf(code), nameAsOwner(tool));
  }

  const tools: ImportedTool[] = [];
  const errors: RowError[] = [];
  for (const candidate of candidates) {
    const codes = codesOf(candidate);
    const taken = codes.find((code) => owners.has(claimOf(code)));
    if (taken) {
      errors.push({ row: candidate.row, message: alreadyOn(taken, owners.get(claimOf(taken))) });
      continue;
    }
    tools.push(candidate);
    for (const code of codes) owners.set(claimOf(code), `row ${candidate.row}`);
  }
  return { tools, errors };
}
