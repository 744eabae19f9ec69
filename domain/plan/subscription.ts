import { z } from "zod";

import { instant } from "@/domain/instant";
import { t } from "@/domain/language/words";
import { MAX_SEATS } from "@/domain/limits";

/** A company has one subscription at most, under this id. */
export const SUBSCRIPTION_ID = "current";

export const subscriptionSchema = z.object({
  companyId: z.string(),
  seats: z.number(),
  status: z.enum(["active", "lapsed"]),
  renewsAt: instant,
  /** The member whose store account is charged. Null when the operator granted Pro. */
  paidBy: z.string().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** On Pro, seats are never fewer than active members. */
export function seatsCover(seats: number, activeMembers: number): boolean {
  return seats >= activeMembers;
}

/** The free plan, which a lapse returns to, has room for any number of crew. */
export function hasFreeSeat(subscription: Subscription | null, activeMembers: number): boolean {
  return subscription?.status !== "active" || seatsCover(subscription.seats, activeMembers + 1);
}

/** How many seats must be added before all of these people fit. */
export function seatsMissingFor(people: number, subscription: Subscription | null): number {
  return subscription?.status === "active" ? Math.max(0, people - subscription.seats) : 0;
}

export const seatsField = z
  .int({ error: () => t("Enter the seats as a whole number.") })
  .min(1, { error: () => t("Pro needs at least 1 seat.") })
  .max(MAX_SEATS, {
    error: () =>
      t("Pro goes up to {{count}} seats.", {
        count: MAX_SEATS,
        defaultValue_one: "Pro goes up to {{count}} seat.",
      }),
  });

/** The seats that a company with this many active members may have. */
export function seatsFieldFor(activeMembers: number): z.ZodType<number, number> {
  return seatsField.refine((seats) => seatsCover(seats, activeMembers), {
    error: () =>
      t("Everyone on the crew needs a seat, so Pro needs at least {{count}} seats.", {
        count: activeMembers,
        defaultValue_one:
          "Everyone on the crew needs a seat, so Pro needs at least {{count}} seat.",
      }),
  });
}

export const typedSeats = z
  .string()
  .trim()
  .regex(/^\d+$/, { error: () => t("Enter the seats as a whole number.") })
  .transform(Number);
