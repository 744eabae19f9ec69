import { z } from "zod";

import { instant } from "./instant";

/** A company has one subscription at most, under this id. */
export const SUBSCRIPTION_ID = "current";

export const subscriptionSchema = z.object({
  companyId: z.string(),
  seats: z.number(),
  status: z.enum(["active", "lapsed"]),
  renewsAt: instant,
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
