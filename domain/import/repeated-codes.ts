import { claimOf, CODE_LABELS, codesOf, type ToolCode } from "@/domain/codes";
import type { Tool } from "@/domain/tool";

import type { ImportedTool } from "./imported-tool";
import type { RowError } from "./sheet";

const LONGEST_QUOTED_CODE = 60;

function alreadyOn({ field, code }: ToolCode, owner: string | undefined): string {
  const quoted =
    code.length > LONGEST_QUOTED_CODE ? `${code.slice(0, LONGEST_QUOTED_CODE)}…` : code;
  return `${CODE_LABELS[field]} ${quoted} is already on ${owner}.`;
}

/** Sets aside each row with a code that an earlier row or one of the company's tools has. */
export function withoutRepeatedCodes(
  candidates: readonly ImportedTool[],
  existing: readonly Tool[],
): { tools: ImportedTool[]; errors: RowError[] } {
  const owners = new Map<string, string>();
  for (const tool of existing) {
    const name = tool.status === "retired" ? `${tool.name} (retired)` : tool.name;
    for (const code of codesOf(tool)) owners.set(claimOf(code), name);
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
