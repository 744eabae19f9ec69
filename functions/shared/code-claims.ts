import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { claimOf, codesOf, codesOnlyOn, type ToolCode } from "@/domain/tools/codes";
import { alreadyOn, asCodeOwner } from "@/domain/tools/taken-code";
import type { Tool } from "@/domain/tools/tool";
import type { CodeClaim, CompanyData } from "@/functions/collections";

import { hashOf } from "./hash";
import { readTool } from "./tools";
import type { Writer } from "./writer";

export interface TakenCode extends ToolCode {
  toolId: string;
}

/** `claim` is a code as `claimOf` writes it. */
export function claimDocument(data: CompanyData, claim: string): DocumentReference<CodeClaim> {
  return data.codes.doc(hashOf(claim));
}

/** Those of the codes that some tool already has, in one round trip. */
export async function findTakenCodes(
  transaction: Transaction,
  data: CompanyData,
  codes: readonly ToolCode[],
): Promise<TakenCode[]> {
  if (codes.length === 0) return [];
  const claims = await transaction.getAll(
    ...codes.map((code) => claimDocument(data, claimOf(code))),
  );
  return codes.flatMap((code, position) => {
    const claim = claims[position]?.data();
    return claim ? [{ ...code, toolId: claim.toolId }] : [];
  });
}

/**
 * The codes that these tools are about to lose and hold the claims to. With no `after`, a tool loses
 * them all. Two tools saved by the first release can share a code whose accents are composed
 * differently, and only one of them holds its claim.
 */
export async function findDroppedCodes(
  transaction: Transaction,
  data: CompanyData,
  changes: readonly { before: Tool; after: Tool | null }[],
): Promise<ToolCode[]> {
  const ids = new Set(changes.map(({ before }) => before.id));
  const codes = changes.flatMap(({ before, after }) =>
    after ? codesOnlyOn(before, after) : codesOf(before),
  );
  return (await findTakenCodes(transaction, data, codes)).filter(({ toolId }) => ids.has(toolId));
}

export async function requireFreeCodes(
  transaction: Transaction,
  data: CompanyData,
  codes: readonly ToolCode[],
): Promise<void> {
  const [taken] = await findTakenCodes(transaction, data, codes);
  if (!taken) return;

  const other = await readTool(transaction, data, taken.toolId);
  throw new AppError("code-taken", alreadyOn(taken, asCodeOwner(other)), { toolId: other.id });
}

export function claimCodes(
  writer: Writer,
  data: CompanyData,
  tool: Tool,
  codes: readonly ToolCode[] = codesOf(tool),
): void {
  for (const code of codes) {
    writer.set(claimDocument(data, claimOf(code)), { companyId: tool.companyId, toolId: tool.id });
  }
}

export function releaseCodes(writer: Writer, data: CompanyData, codes: readonly ToolCode[]): void {
  for (const code of codes) writer.delete(claimDocument(data, claimOf(code)));
}
