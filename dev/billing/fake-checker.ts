import type { ReceiptChecker } from "@/functions/plan/receipt-checker";

import { MONTH_MS, readFakeReceipt } from "./fake-receipt";

export function createFakeChecker(now: () => number = Date.now): ReceiptChecker {
  return {
    async check(receipt) {
      const purchase = readFakeReceipt(receipt);
      if (!purchase) return { status: "invalid" };

      const { purchaseId, seats, paidUntil, afterwards } = purchase;
      if (now() < paidUntil) return { status: "active", purchaseId, seats, renewsAt: paidUntil };
      if (afterwards === "unreachable") throw new Error("The fake store can't be reached.");
      if (afterwards === "lapses") return { status: "ended" };
      return { status: "active", purchaseId, seats, renewsAt: now() + MONTH_MS };
    },
  };
}
