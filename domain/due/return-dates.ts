import { z } from "zod";

import { holderSchema } from "@/domain/holders/holder";
import { instant } from "@/domain/instant";
import { t } from "@/domain/language/words";

/** A day that someone picks. The years catch a half-typed one, such as 0027. */
export const dueDayField = z.iso
  .date({ error: () => t("Pick a day."), abort: true })
  .refine((day) => day >= "2000" && day < "2200", { error: () => t("Check the year.") });

/** Part of a tool's last transfer, so the next transfer replaces it and an earlier one can't. */
export const loanSchema = z.object({
  backBy: z.string(),
  /** Where the tool came from. */
  from: holderSchema,
  /** When `backBy` was set, by the transfer or by the latest extension. */
  setAt: instant,
});
export type Loan = z.infer<typeof loanSchema>;

export const rentalSchema = z.object({ vendor: z.string(), returnBy: z.string() });
export type Rental = z.infer<typeof rentalSchema>;
