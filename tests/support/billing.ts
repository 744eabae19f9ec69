import { createFakeChecker } from "@/dev/billing/fake-checker";
import { MONTH_MS, writeFakeReceipt } from "@/dev/billing/fake-receipt";
import { subscriptionOf } from "@/functions/shared/seats";

import { testBackend, uniqueId } from "./backend";

/** A backend whose checker is the fake store's, on the backend's own clock. */
export function backendWithStore(parts = {}) {
  const backend = testBackend({ receiptChecker: createFakeChecker(() => backend.now()), ...parts });
  return backend;
}

export const aReceipt = (fields = {}) =>
  writeFakeReceipt({
    purchaseId: uniqueId("purchase"),
    seats: 5,
    paidUntil: Date.now() + MONTH_MS,
    afterwards: "renews",
    ...fields,
  });

export const redeem = (backend, company, receipt = aReceipt()) =>
  backend.call(company.admin, "redeemReceipt", { receipt });

/** Puts the company on Pro with a subscription that has just run out, and won't renew. */
export async function subscribeUntilNow(company) {
  const backend = backendWithStore();
  backend.advanceTime(-MONTH_MS);
  await redeem(backend, company, aReceipt({ paidUntil: Date.now(), afterwards: "lapses" }));
}

export const readSubscription = async (company) =>
  (await subscriptionOf(company.data).get()).data();
