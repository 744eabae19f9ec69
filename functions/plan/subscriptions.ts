import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { seatsFieldFor, type Subscription } from "@/domain/plan/subscription";
import type { CompanyData } from "@/functions/collections";
import { readActiveMembers } from "@/functions/shared/company";
import { subscriptionOf } from "@/functions/shared/seats";

import { receiptOf } from "./receipts";

export type ProTerms = Pick<Subscription, "seats" | "renewsAt" | "paidBy">;

export async function requireEnoughSeats(
  transaction: Transaction,
  data: CompanyData,
  seats: number,
): Promise<void> {
  const crew = await readActiveMembers(transaction, data);
  const fault = seatsFieldFor(crew.length).safeParse(seats).error?.issues[0];
  if (fault) throw new AppError("seat-limit", fault.message);
}

/** The one way onto Pro, for a purchase, a renewal and the operator. It reads before it writes. */
export async function putOnPro(
  transaction: Transaction,
  data: CompanyData,
  { seats, renewsAt, paidBy }: ProTerms,
): Promise<void> {
  await requireEnoughSeats(transaction, data, seats);
  const companyId = data.company.id;
  transaction.set(subscriptionOf(data), { companyId, status: "active", seats, renewsAt, paidBy });
  transaction.update(data.company, { plan: "pro", toolLimit: null });
}

/** Touches no tool and no member. The receipt is let go, so that it can serve again. */
export function returnToFree(transaction: Transaction, data: CompanyData, endedAt: number): void {
  transaction.update(subscriptionOf(data), { status: "lapsed", renewsAt: new Date(endedAt) });
  transaction.update(data.company, { plan: "free", toolLimit: FREE_TOOL_LIMIT });
  transaction.delete(receiptOf(data));
}
