import type { planOperations } from "@/domain/operations/plan";
import type { HandlersFor } from "@/functions/api/handler";

import { checkSeats, redeemReceipt } from "./purchase";

export const planHandlers: HandlersFor<keyof typeof planOperations> = {
  checkSeats,
  redeemReceipt,
};
