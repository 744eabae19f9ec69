import type { DocumentData, DocumentReference, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { AppError } from "@/domain/app-error";
import {
  type Holder,
  HOLDER_KINDS,
  HOLDER_RULES,
  holderTypeSchema,
  toHolder,
} from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { sameAsField } from "@/domain/named";
import { refusalMessageOf } from "@/domain/records/records";
import { hasMergedBalance } from "@/domain/stock/amounts";
import type { Tool } from "@/domain/tools/tool";
import type { CompanyData } from "@/functions/collections";

/** Null for nobody. */
export function holderDocument(data: CompanyData, holder: Holder): DocumentReference | null {
  if (holder.type === "none") return null;
  return data.company.collection(HOLDER_RULES[holder.type].collection).doc(holder.id);
}

/**
 * The holder, or the one that it is the same as. A removed member and an archived project still
 * count, because the tool did go there.
 */
export async function readSurvivingHolder(
  transaction: Transaction,
  data: CompanyData,
  holder: Holder,
): Promise<Holder> {
  const document = holderDocument(data, holder);
  if (!document) return holder;
  const stored = await transaction.get(document);
  if (!stored.exists) throw new AppError("not-found", refusalMessageOf("unknown-holder"));
  return survivorIn(stored.data(), holder);
}

const mergedSchema = z.object({ sameAs: sameAsField, sameAsType: holderTypeSchema.nullish() });

/** A merge points every earlier one at the new survivor too, so one step is always enough. */
export function survivorIn(stored: DocumentData | undefined, holder: Holder): Holder {
  const { sameAs, sameAsType } = mergedSchema.parse(stored ?? {});
  return sameAs ? toHolder(sameAsType ?? holder.type, sameAs) : holder;
}

/** As `survivorIn`. A counted item follows its own merges, since it matters which of the two a late record names. */
export function survivorFor(
  tool: Tool | undefined,
  stored: DocumentData | undefined,
  holder: Holder,
): Holder {
  return tool && hasMergedBalance(tool, holder) ? holder : survivorIn(stored, holder);
}

/** Phones choose these ids, and find a holder by its id alone. So no two kinds may share one. */
export async function requireUnusedHolderId(
  transaction: Transaction,
  data: CompanyData,
  id: string,
): Promise<void> {
  const others = await transaction.getAll(
    ...HOLDER_KINDS.flatMap((type) => holderDocument(data, { type, id }) ?? []),
  );
  if (others.some(({ exists }) => exists))
    throw new AppError("invalid", t("That is not a valid id."));
}
