import { AppError } from "@/domain/app-error";
import type { BillingService } from "@/services/billing-service";

import { type FakePurchase, MONTH_MS, writeFakeReceipt } from "./fake-receipt";

/** Like a payment provider's test cards: buying one of these numbers of seats picks the outcome. */
export const TEST_SEATS = { cancels: 101, fails: 102, lapsesSoon: 103 };

const SOON_MS = 2 * 60_000;

/** One store account, which remembers its subscription until the app is closed. */
export function createFakeStore(): BillingService {
  const purchaseId = `fake-${Math.random().toString(36).slice(2)}`;
  let owned: { receipt: string } | null = null;

  function purchaseOf(seats: number): FakePurchase {
    return seats === TEST_SEATS.lapsesSoon
      ? { purchaseId, seats, paidUntil: Date.now() + SOON_MS, afterwards: "lapses" }
      : { purchaseId, seats, paidUntil: Date.now() + MONTH_MS, afterwards: "renews" };
  }

  return {
    getStatus: async () => ({ isConnected: true, pricePerSeat: "$9.00" }),
    async purchase(seats) {
      if (seats === TEST_SEATS.cancels) throw new AppError("cancelled", "Nothing was bought.");
      if (seats === TEST_SEATS.fails) {
        throw new AppError("unexpected", "The store declined the payment. You were not charged.");
      }
      owned = { receipt: writeFakeReceipt(purchaseOf(seats)) };
      return owned;
    },
    restore: async () => owned,
  };
}
