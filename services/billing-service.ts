import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";

export type BillingStatus = { isConnected: false } | { isConnected: true; pricePerSeat: string };

/** The app store's billing. Its receipts mean nothing until the server has checked them. */
export interface BillingService {
  getStatus(): Promise<BillingStatus>;
  /** Starts the subscription, or changes its seats. It rejects with "cancelled" if the buyer backs out. */
  purchase(seats: number): Promise<{ receipt: string }>;
  /** The receipt of this store account's subscription, or null if it has none. */
  restore(): Promise<{ receipt: string } | null>;
}

function refuse(): Promise<never> {
  return Promise.reject(
    new AppError("no-store", t("Pro can't be bought here. Ask support about it.")),
  );
}

export const noStoreBilling: BillingService = {
  getStatus: () => Promise.resolve({ isConnected: false }),
  purchase: refuse,
  restore: refuse,
};
