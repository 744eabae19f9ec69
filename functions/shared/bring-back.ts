import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";

import type { Holder } from "@/domain/holders/holder";
import { codesOf } from "@/domain/tools/codes";
import { holdersOf, type Tool } from "@/domain/tools/tool";
import { type CompanyData, updateMirrored } from "@/functions/collections";

import { claimCodes, findTakenCodes } from "./code-claims";
import { hasRoomForTools } from "./company-limits";
import { holderDocument } from "./holders";
import { saveTool } from "./tools";

/*
 * Undoing an import spares what has been used. Work from a phone that had no signal shows only later
 * that a tool, person or project was in use, and then brings it back.
 */

/** It reads, then writes. */
async function undelete(
  transaction: Transaction,
  documents: readonly DocumentReference[],
): Promise<void> {
  if (documents.length === 0) return;
  for (const stored of await transaction.getAll(...documents)) {
    if (stored.get("isDeleted")) updateMirrored(transaction, stored.ref, { isDeleted: false });
  }
}

function documentsOf(data: CompanyData, holders: readonly Holder[]): DocumentReference[] {
  return holders
    .filter(({ type }) => type !== "member")
    .flatMap((holder) => holderDocument(data, holder) ?? []);
}

export async function bringBackHolders(
  db: Firestore,
  data: CompanyData,
  holders: readonly Holder[],
): Promise<void> {
  const documents = documentsOf(data, holders);
  const stored = await Promise.all(documents.map((document) => document.get()));
  if (stored.some((each) => each.get("isDeleted"))) {
    await db.runTransaction((transaction) => undelete(transaction, documents));
  }
}

/** The tool comes back without any code that another has taken. With no room on the plan, it stays away. */
export function bringBackTool(db: Firestore, data: CompanyData, toolId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(data.tools.doc(toolId))).data();
    if (!stored?.undone) return;
    const { undone, ...rest } = stored;
    if (undone.wasActive && !(await hasRoomForTools(transaction, data, 1))) return;

    const tool: Tool = rest;
    for (const { field } of await findTakenCodes(transaction, data, codesOf(tool)))
      tool[field] = null;
    const category = tool.categoryId
      ? [data.categories.doc(tool.categoryId).withConverter(null)]
      : [];
    await undelete(transaction, [...category, ...documentsOf(data, holdersOf(tool))]);
    claimCodes(transaction, data, saveTool(transaction, data, tool));
  });
}
