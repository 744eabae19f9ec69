import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { countingSchema } from "@/domain/counts/count-ask";
import type { CountedHolder } from "@/domain/counts/saved-count";
import { t } from "@/domain/language/words";
import type { countOperations } from "@/domain/operations/counts";
import { trueTimeOf } from "@/domain/records/ordering";
import { refusalMessageOf } from "@/domain/records/records";
import type { Handler, HandlersFor } from "@/functions/api/handler";
import { companyData, type CompanyData, updateMirrored } from "@/functions/collections";
import { doneBy } from "@/functions/shared/activity";
import { holderDocument, readSurvivingHolder } from "@/functions/shared/holders";
import { logShares, type Share } from "@/functions/shared/shared-rows";

async function survivingDocument(
  transaction: Transaction,
  data: CompanyData,
  holder: CountedHolder,
): Promise<DocumentReference> {
  const document = holderDocument(data, await readSurvivingHolder(transaction, data, holder));
  if (!document) throw new AppError("not-found", refusalMessageOf("unknown-holder"));
  return document;
}

const saveCount: Handler<"saveCount"> = (backend, caller, { count, ...clock }) => {
  const data = companyData(backend.db, caller.companyId);
  const now = backend.now();
  const at = trueTimeOf({ ...clock, followsAt: count.followsAt, createdAt: now });
  const row: Share["row"] = {
    ...doneBy(caller.userId, null, now),
    happenedAt: at,
    kind: "count",
    countId: count.id,
    where: count.holder,
    finding: null,
    load: count.notSeenIds.map((toolId) => ({ toolId, finding: { type: "notSeen" } })),
  };

  return backend.db.runTransaction(async (transaction) => {
    const document = await survivingDocument(transaction, data, count.holder);
    const before = countingSchema.parse((await transaction.get(document)).data()).lastCount;
    if (before?.id === count.id) return { countedAt: before.at };

    if (!before || before.at < at) {
      const lastCount = { id: count.id, at, byMemberId: caller.userId };
      updateMirrored(transaction, document, countingSchema.encode({ lastCount }));
    }
    logShares(transaction, data, [{ key: [count.id], row }]);
    return { countedAt: at };
  });
};

const askForCount: Handler<"askForCount"> = (backend, caller, { holder, ask }) => {
  const data = companyData(backend.db, caller.companyId);
  return backend.db.runTransaction(async (transaction) => {
    const document = await survivingDocument(transaction, data, holder);
    const member = ask && (await transaction.get(data.members.doc(ask.memberId))).data();
    if (ask && !member?.active) {
      throw new AppError("not-found", t("That person is no longer in the crew. Ask someone else."));
    }

    const countAsk = ask && { ...ask, askedBy: caller.userId, askedAt: backend.now() };
    updateMirrored(transaction, document, countingSchema.encode({ countAsk }));
    return {};
  });
};

export const countHandlers: HandlersFor<keyof typeof countOperations> = { saveCount, askForCount };
