import { addDays } from "date-fns/addDays";

import { createFakeChecker } from "@/dev/billing/fake-checker";
import { writeFakeReceipt } from "@/dev/billing/fake-receipt";
import type { Backend } from "@/functions/backend";
import { redeemReceipt } from "@/functions/plan/purchase";

import { ADMIN_ID, demoMember, ownerOf } from "./company";

const SEATS = 8;
const DAYS_TO_RENEWAL = 9;

export async function buyPro(backend: Backend, now: number): Promise<void> {
  const admin = { ...ownerOf(ADMIN_ID), member: demoMember(ADMIN_ID, now) };
  const receipt = writeFakeReceipt({
    purchaseId: "demo",
    seats: SEATS,
    paidUntil: addDays(now, DAYS_TO_RENEWAL).getTime(),
    afterwards: "renews",
  });
  await redeemReceipt({ ...backend, receiptChecker: createFakeChecker() }, admin, { receipt });
}
