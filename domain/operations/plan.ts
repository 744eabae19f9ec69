import { z } from "zod";

import { t } from "@/domain/language/words";
import { MAX_RECEIPT_LENGTH } from "@/domain/limits";
import { seatsField } from "@/domain/plan/subscription";

import { nothing, type Operations } from "./operation";

export const planOperations = {
  /** Asked before the store charges anyone, so that nobody pays for seats that would be refused. */
  checkSeats: { access: "admin", input: z.object({ seats: seatsField }), output: nothing },
  /** Seats and dates come from the store's word on the receipt, so the caller sends neither. */
  redeemReceipt: {
    access: "admin",
    input: z.object({
      receipt: z.string().max(MAX_RECEIPT_LENGTH, { error: () => t("That receipt is too long.") }),
    }),
    output: nothing,
  },
} as const satisfies Operations;
