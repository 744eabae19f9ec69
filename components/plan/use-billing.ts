import { AppError, isRetryable, problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useServices } from "@/hooks/use-services";

export interface Billing {
  /** Gives the store's receipt, or null if the buyer backed out. */
  pay: (seats: number) => Promise<{ receipt: string } | null>;
  redeem: (purchase: { receipt: string }) => Promise<void>;
  restore: () => Promise<void>;
}

export function useBilling(): Billing {
  const { billing } = useServices();
  const call = useCall();

  async function pay(seats: number): Promise<{ receipt: string } | null> {
    await call("checkSeats", { seats });
    return billing
      .purchase(seats)
      .catch((error: unknown) =>
        problemOf(error).code === "cancelled" ? null : Promise.reject(error),
      );
  }

  async function redeem({ receipt }: { receipt: string }): Promise<void> {
    await call("redeemReceipt", { receipt }).catch((error: unknown) => {
      const problem = problemOf(error);
      if (!isRetryable(problem)) throw error;
      throw new AppError(
        problem.code,
        t(
          "The store has your purchase, but we couldn't confirm it. Check your signal, then tap Restore purchase. You won't pay twice.",
        ),
      );
    });
  }

  async function restore(): Promise<void> {
    const purchase = await billing.restore();
    if (!purchase)
      throw new AppError("not-found", t("This store account has no Pro subscription."));
    await redeem(purchase);
  }

  return { pay, redeem, restore };
}
