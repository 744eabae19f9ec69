import { z } from "zod";

import { claimOf, CODE_FIELDS, codesOf } from "@/domain/tools/codes";
import { alreadyOn, asCodeOwner, type CodeOwner, codeOwnerSchema } from "@/domain/tools/taken-code";
import type { Tool } from "@/domain/tools/tool";

import type { ImportedTool } from "./imported-tool";
import type { RowError } from "./sheet";

export const repeatedCodeSchema = z.object({
  row: z.number(),
  field: z.enum(CODE_FIELDS),
  code: z.string(),
  owner: codeOwnerSchema,
});
type RepeatedCode = z.infer<typeof repeatedCodeSchema>;

/** In the reader's language, unless the first release stored the row with its English. */
export function rowErrorOf(skipped: RepeatedCode | RowError): RowError {
  return "message" in skipped
    ? skipped
    : { row: skipped.row, message: alreadyOn(skipped, skipped.owner) };
}

/** Sets aside each row with a code that an earlier row or one of the company's tools has. */
export function withoutRepeatedCodes(
  candidates: readonly ImportedTool[],
  existing: readonly Tool[],
): { tools: ImportedTool[]; repeats: RepeatedCode[] } {
  const owners = new Map<string, CodeOwner>();
  for (const tool of existing) {
    for (const code of codesOf(tool)) owners.set(claimOf(code), asCodeOwner(tool));
  }

  const tools: ImportedTool[] = [];
  const repeats: RepeatedCode[] = [];
  for (const candidate of candidates) {
    const codes = codesOf(candidate);
    const taken = codes.find((code) => owners.has(claimOf(code)));
    const owner = taken && owners.get(claimOf(taken));
    if (owner) {
      repeats.push({ row: candidate.row, ...taken, owner });
      continue;
    }
    tools.push(candidate);
    for (const code of codes) owners.set(claimOf(code), { row: candidate.row });
  }
  return { tools, repeats };
}
