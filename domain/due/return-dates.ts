import { min } from "date-fns/min";
import { nextFriday } from "date-fns/nextFriday";
import { nextMonday } from "date-fns/nextMonday";
import { z } from "zod";

import { holderSchema } from "@/domain/holders/holder";
import { instant } from "@/domain/instant";
import { dayOf, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";

import { plusDays } from "./interval";

/** A day that someone picks. The years catch a half-typed one, such as 0027. */
export const dueDayField = z.iso
  .date({ error: () => t("Pick a day."), abort: true })
  .refine((day) => day >= "2000" && day < "2200", { error: () => t("Check the year.") });

/** Part of a tool's last hand-over, so the next hand-over replaces it and an earlier one can't. */
export const loanSchema = z.object({
  transferId: z.string(),
  /** The member who made the hand-over. */
  lentBy: z.string(),
  from: holderSchema,
  to: holderSchema,
  backBy: z.string(),
  /** When `backBy` was set, by the transfer or by the latest extension. */
  setAt: instant,
});
export type Loan = z.infer<typeof loanSchema>;

export const rentalSchema = z.object({ vendor: z.string(), returnBy: z.string() });
export type Rental = z.infer<typeof rentalSchema>;

export function upcomingDayField(today: string): typeof dueDayField {
  return dueDayField.refine((day) => day >= today, {
    error: () => t("Pick today or a later day."),
  });
}

/** Today, tomorrow, and the Friday or Monday that comes first after them. */
export function usualReturnDays(today: string): string[] {
  const tomorrow = plusDays(today, 1);
  const after = startOf(tomorrow);
  return [today, tomorrow, dayOf(min([nextFriday(after), nextMonday(after)]))];
}
