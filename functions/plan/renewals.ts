import { isDeepStrictEqual } from "node:util";

import { seatsCover } from "@/domain/plan/subscription";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData } from "@/functions/collections";
import { readActiveMembers } from "@/functions/shared/company";
import { subscriptionOf } from "@/functions/shared/seats";

import { receiptOf } from "./receipts";
import { type ProTerms, putOnPro, returnToFree } from "./subscriptions";

/** What the store says is paid for now. Null if nothing is, as when a grant has run out. */
async function askStore(backend: Backend, data: CompanyData): Promise<ProTerms | null> {
  const stored = (await receiptOf(data).get()).data();
  if (!stored) return null;
  const check = await backend.receiptChecker.check(stored.receipt);
  if (check.status !== "active") return null;
  return { seats: check.seats, renewsAt: check.renewsAt, paidBy: stored.paidBy };
}

async function renewOrLapse(backend: Backend, companyId: string): Promise<void> {
  const data = companyData(backend.db, companyId);
  const due = (await subscriptionOf(data).get()).data();
  if (!due || due.renewsAt > backend.now()) return;
  const paid = await askStore(backend, data);

  await backend.db.runTransaction(async (transaction) => {
    // A purchase or a grant made while the store was being asked is newer than its answer.
    if (!isDeepStrictEqual((await transaction.get(subscriptionOf(data))).data(), due)) return;

    const crew = await readActiveMembers(transaction, data);
    if (paid && seatsCover(paid.seats, crew.length)) await putOnPro(transaction, data, paid);
    else returnToFree(transaction, data, due.renewsAt);
  });
}

/** A company that can't be checked stays on Pro and stays due. Such faults are thrown at the end. */
export async function renewDueSubscriptions(backend: Backend): Promise<void> {
  const due = await backend.db
    .collectionGroup("subscriptions")
    .where("status", "==", "active")
    .where("renewsAt", "<=", new Date(backend.now()))
    .get();

  const faults: Error[] = [];
  for (const subscription of due.docs) {
    const companyId = String(subscription.get("companyId"));
    await renewOrLapse(backend, companyId).catch((cause: unknown) =>
      faults.push(new Error(`Company ${companyId} could not be checked.`, { cause })),
    );
  }
  if (faults.length > 0) throw new AggregateError(faults, "Some renewals could not be checked.");
}
