import type { DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";

import { instant } from "@/domain/instant";
import { nextMailMorning } from "@/domain/reminders/mornings";
import type { Backend } from "@/functions/backend";
import { type CompanyData, typed } from "@/functions/collections";

const scheduleSchema = z.object({
  /** No run reads anything of the company before this. */
  nextAt: instant,
  /** The company's last day whose mails were written. */
  lastDay: z.string().optional(),
});
type MailSchedule = z.infer<typeof scheduleSchema>;

/** A company has one from when it is given a time zone. */
export function mailScheduleOf({ company }: CompanyData): DocumentReference<MailSchedule> {
  return typed(company.collection("mailSchedules"), scheduleSchema).doc(company.id);
}

export function scheduleForNextMorning(timeZone: string, now: number): MailSchedule {
  return { nextAt: nextMailMorning(timeZone, now).startsAt };
}

/** The ids of the companies whose morning has come, longest waiting first. */
export async function findCompaniesToMail({ db, now }: Backend): Promise<string[]> {
  const due = await db
    .collectionGroup("mailSchedules")
    .where("nextAt", "<=", new Date(now()))
    .get();
  return due.docs.map(({ id }) => id);
}
