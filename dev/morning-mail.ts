import type { Backend } from "@/functions/backend";
import { companyData } from "@/functions/collections";
import { sendMorningMail } from "@/functions/reminders/morning-run";
import { sendWaitingMail, waitingMailOf } from "@/functions/reminders/waiting-mails";
import { writeMorningMails } from "@/functions/reminders/write-mails";

import { DEMO_COMPANY_ID } from "./demo/company";

const EVERY_MS = 60_000;

/** The emulator never fires a schedule, so this does the scheduler's job. It returns its stop. */
export function startMorningTimer(backend: Backend): () => void {
  const timer = setInterval(() => sendMorningMail(backend).catch(console.warn), EVERY_MS);
  return () => clearInterval(timer);
}

/** Sends the demo company its morning mail now, whatever the day and the hour. */
export async function sendDemoMorningMail(backend: Backend): Promise<void> {
  const company = (await companyData(backend.db, DEMO_COMPANY_ID).company.get()).data();
  if (!company) throw new Error("The demo company has not been added.");

  for (const mail of await writeMorningMails(backend, company)) {
    await waitingMailOf(backend.db, mail).set({ ...mail, expiresAt: backend.now() + EVERY_MS });
    await sendWaitingMail(backend, mail);
  }
}
