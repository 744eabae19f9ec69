import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { type Holder, holderKey, isPerson, isSameHolder } from "@/domain/holders/holder";
import { inheritedFields, withMergedHolder } from "@/domain/holders/merged-holder";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_CALL } from "@/domain/limits";
import type { Handler } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData, updateMirrored } from "@/functions/collections";
import { holderDocument, readSurvivingHolder, survivorIn } from "@/functions/shared/holders";
import { readCountedItems, saveTool } from "@/functions/shared/tools";

/** The holder is marked only with its last tools, so a merge that stops half-way can be made again. */
async function mergeOneStep(
  transaction: Transaction,
  data: CompanyData,
  { merged, chosen, at }: { merged: Holder; chosen: Holder; at: number },
): Promise<{ isDone: boolean }> {
  const current = await readSurvivingHolder(transaction, data, merged);
  const survivor = await readSurvivingHolder(transaction, data, chosen);
  const [from, to] = [holderDocument(data, merged), holderDocument(data, survivor)];
  if (!from || !to || isSameHolder(merged, survivor)) return { isDone: true };
  const isMarked = !isSameHolder(current, merged);
  if (isMarked && !isSameHolder(current, survivor)) {
    throw new AppError("conflict", t("That one has just been merged into another."));
  }

  const pages = await Promise.all(
    ["holderId", "atId"].map((field) =>
      transaction.get(data.tools.where(field, "==", merged.id).limit(MAX_TOOLS_A_CALL)),
    ),
  );
  const isDone = pages.every(({ size }) => size < MAX_TOOLS_A_CALL);
  const counted = isDone ? await readCountedItems(transaction, data) : [];
  const [mergedNow, survivorNow] = await transaction.getAll(from, to);
  const mergedEarlier = await transaction.get(from.parent.where("sameAs", "==", merged.id));

  const listed = [...pages.flatMap(({ docs }) => docs.map((each) => each.data())), ...counted];
  for (const tool of new Map(listed.map((each) => [each.id, each])).values()) {
    const moved = withMergedHolder(tool, merged, survivor, at);
    if (moved !== tool) saveTool(transaction, data, moved);
  }
  if (!isDone || isMarked) return { isDone };

  const mark = { sameAs: survivor.id, ...(isPerson(merged) && { sameAsType: survivor.type }) };
  for (const document of [from, ...mergedEarlier.docs.map(({ ref }) => ref)]) {
    updateMirrored(transaction, document, mark);
  }
  updateMirrored(
    transaction,
    to,
    inheritedFields(survivor, survivorNow?.data(), mergedNow?.data()),
  );
  return { isDone };
}

/** Makes a person or a place the same as another, which gets its tools. Made again, it moves any that are left. */
export async function mergeHolder(
  { db, now }: Backend,
  companyId: string,
  merged: Holder,
  survivor: Holder,
): Promise<void> {
  const data = companyData(db, companyId);
  while (true) {
    const step = await db.runTransaction((transaction) =>
      mergeOneStep(transaction, data, { merged, chosen: survivor, at: now() }),
    );
    if (step.isDone) return;
  }
}

/** Judging takes no lock, so a record can take its tool to a holder just as that is merged away. */
export async function finishMergesOf(
  backend: Backend,
  companyId: string,
  holders: readonly Holder[],
): Promise<void> {
  const data = companyData(backend.db, companyId);
  const mergeable = holders.filter(({ type }) => type === "person" || type === "project");
  for (const holder of new Map(mergeable.map((each) => [holderKey(each), each])).values()) {
    const stored = await holderDocument(data, holder)?.get();
    const survivor = survivorIn(stored?.data(), holder);
    if (!isSameHolder(survivor, holder)) await mergeHolder(backend, companyId, holder, survivor);
  }
}

export const mergeHolders: Handler<"mergeHolders"> = async (backend, caller, input) => {
  const { merged, survivor } = input;
  if (isPerson(merged) !== isPerson(survivor)) {
    throw new AppError("invalid", t("A person and a place can't be merged."));
  }
  await mergeHolder(backend, caller.companyId, merged, survivor);
  return {};
};
