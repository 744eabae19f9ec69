import { z } from "zod";

const fakePurchaseSchema = z.object({
  purchaseId: z.string(),
  seats: z.number(),
  paidUntil: z.number(),
  /** What the checker finds after that. It rides in the receipt, since the checker is a process away. */
  afterwards: z.enum(["renews", "lapses", "unreachable"]),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

export const MONTH_MS = 30 * 24 * 60 * 60_000;

export function writeFakeReceipt(purchase: FakePurchase): string {
  return JSON.stringify(purchase);
}

export function readFakeReceipt(receipt: string): FakePurchase | null {
  try {
    return fakePurchaseSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}
