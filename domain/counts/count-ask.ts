import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { z } from "zod";

import { dayIn, startIn } from "@/domain/company/time-zone";
import { instant } from "@/domain/instant";
import { dayOf, startOf } from "@/domain/language/dates";

const lastCountSchema = z.object({ id: z.string(), at: instant, byMemberId: z.string() });
export type LastCount = z.infer<typeof lastCountSchema>;

export const repeatSchema = z.enum(["once", "weekly", "monthly"]);
export type Repeat = z.infer<typeof repeatSchema>;

/** An admin has asked this member to count a holder's tools. */
const countAskSchema = z.object({
  memberId: z.string(),
  repeat: repeatSchema,
  askedBy: z.string(),
  askedAt: instant,
});
export type CountAsk = z.infer<typeof countAskSchema>;

/** Every kind of holder has these, so every phone's mirror does. Each is absent until first set. */
export const countingSchema = z.object({
  lastCount: lastCountSchema.optional(),
  countAsk: countAskSchema.nullish(),
});
export type Counting = z.infer<typeof countingSchema>;

/** A repeating ask comes round at the start of the weekday, or day of the month, on which it was made. */
export function lastAskedAt(
  { askedAt, repeat }: CountAsk,
  now: number,
  timeZone: string | null,
): number {
  if (repeat === "once") return askedAt;
  const add = repeat === "weekly" ? addWeeks : addMonths;
  const firstDay = startOf(dayIn(timeZone, askedAt));
  const startOfRound = (round: number): number => startIn(timeZone, dayOf(add(firstDay, round)));

  let round = 0;
  while (startOfRound(round + 1) <= now) round++;
  return round === 0 ? askedAt : startOfRound(round);
}

/** Since when a count has been owed, or null if none is. A count by anyone answers the ask. */
export function countOwedSince(
  { countAsk, lastCount }: Counting,
  now: number,
  timeZone: string | null,
): number | null {
  if (!countAsk) return null;
  const askedAt = lastAskedAt(countAsk, now, timeZone);
  return lastCount && lastCount.at >= askedAt ? null : askedAt;
}
