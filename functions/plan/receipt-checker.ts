/** `purchaseId` names the subscription, and stays the same through renewals and seat changes. */
export type ReceiptCheck =
  | { status: "active"; purchaseId: string; seats: number; renewsAt: number }
  | { status: "ended" }
  | { status: "invalid" };

/** Asks an app store about a receipt. It throws when the store cannot be reached. */
export interface ReceiptChecker {
  check(receipt: string): Promise<ReceiptCheck>;
}

/** The checker of a project with no store connected. */
export const noStoreChecker: ReceiptChecker = {
  check: () => Promise.resolve({ status: "invalid" }),
};
