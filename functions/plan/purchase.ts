import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";

import { receiptOf, servesAnotherCompany } from "./receipts";
import { putOnPro, requireEnoughSeats } from "./subscriptions";

export const checkSeats: Handler<"checkSeats"> = async ({ db }, { companyId }, { seats }) => {
  const data = companyData(db, companyId);
  await db.runTransaction((transaction) => requireEnoughSeats(transaction, data, seats));
  return {};
};

export const redeemReceipt: Handler<"redeemReceipt"> = async (backend, caller, { receipt }) => {
  const check = await backend.receiptChecker.check(receipt);
  if (check.status === "invalid") {
    throw new AppError("invalid", t("The store doesn't know this purchase. Ask support for help."));
  }
  if (check.status === "ended") {
    throw new AppError(
      "expired",
      t("That subscription has ended. Subscribe again to get Pro back."),
    );
  }

  const { purchaseId, seats, renewsAt } = check;
  const paidBy = caller.userId;
  const data = companyData(backend.db, caller.companyId);
  await backend.db.runTransaction(async (transaction) => {
    if (await servesAnotherCompany(transaction, data, purchaseId)) {
      throw new AppError(
        "conflict",
        t("This subscription already pays for another company. Ask support for help."),
      );
    }
    await putOnPro(transaction, data, { seats, renewsAt, paidBy });
    transaction.set(receiptOf(data), { receipt, purchaseId, paidBy });
  });
  return {};
};
