import pLimit, { type LimitFunction } from "p-limit";

import type { Company } from "@/domain/company/company";
import { dayIn } from "@/domain/company/time-zone";
import { currentMailMorning } from "@/domain/reminders/mornings";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData } from "@/functions/collections";

import { findCompaniesToMail, mailScheduleOf, scheduleForNextMorning } from "./mail-schedule";
import {
  findWaitingReaders,
  type Reader,
  sendWaitingMail,
  type WaitingMail,
  waitingMailOf,
} from "./waiting-mails";
import { writeMorningMails } from "./write-mails";

export const RUN_TIMEOUT_SECONDS = 540;

/** A run starts nothing in its last minute, so that its time-out cuts off no mail. */
const START_WITHIN_MS = (RUN_TIMEOUT_SECONDS - 60) * 1000;

/** By then the run that claimed a company has ended, and another may try. */
const CLAIM_MS = (RUN_TIMEOUT_SECONDS + 60) * 1000;

const COMPANIES_AT_ONCE = 5;
const MAILS_AT_ONCE = 10;

interface Claim {
  company: Company;
  day: string;
  /** The end of the morning. */
  expiresAt: number;
}

/** Of several runs at once, only one gets the company. A morning that is over, or was mailed, is skipped. */
function claimCompany(backend: Backend, data: CompanyData): Promise<Claim | null> {
  const document = mailScheduleOf(data);
  return backend.db.runTransaction(async (transaction) => {
    const now = backend.now();
    const schedule = (await transaction.get(document)).data();
    if (!schedule || schedule.nextAt > now) return null;
    const company = (await transaction.get(data.company)).data();
    if (!company?.timeZone) return null;

    const day = dayIn(company.timeZone, now);
    const morning = currentMailMorning(company.timeZone, now);
    // After a change of time zone, the same day's morning can come twice.
    if (!morning || day === schedule.lastDay) {
      transaction.set(document, { ...schedule, ...scheduleForNextMorning(company.timeZone, now) });
      return null;
    }
    transaction.set(document, { ...schedule, nextAt: now + CLAIM_MS });
    return { company, day, expiresAt: morning.endsAt };
  });
}

/** Stores a day's mails and moves the schedule on, both or neither. */
function storeMails(
  { db, now }: Backend,
  data: CompanyData,
  day: string,
  mails: readonly WaitingMail[],
): Promise<void> {
  const document = mailScheduleOf(data);
  return db.runTransaction(async (transaction) => {
    const lastDay = (await transaction.get(document)).data()?.lastDay;
    // Since it was claimed, the company may have been deleted or given another time zone.
    const timeZone = (await transaction.get(data.company)).data()?.timeZone;
    if (!timeZone || lastDay === day) return;

    transaction.set(document, { ...scheduleForNextMorning(timeZone, now()), lastDay: day });
    for (const mail of mails) transaction.set(waitingMailOf(db, mail), mail);
  });
}

/** Gives those who now have a mail waiting. */
async function prepareCompany(backend: Backend, companyId: string): Promise<Reader[]> {
  const data = companyData(backend.db, companyId);
  const claim = await claimCompany(backend, data);
  if (!claim) return [];

  const written = await writeMorningMails(backend, claim.company);
  const mails = written.map((mail) => ({ ...mail, expiresAt: claim.expiresAt }));
  await storeMails(backend, data, claim.day, mails);
  return mails;
}

/**
 * Mails each company whose morning has come, and sends what earlier runs left waiting. Whatever
 * fails is left for the next run, and its fault is thrown once all the rest has been done.
 */
export async function sendMorningMail(backend: Backend): Promise<void> {
  const startBy = backend.now() + START_WITHIN_MS;
  const companyTurns = pLimit(COMPANIES_AT_ONCE);
  const mailTurns = pLimit(MAILS_AT_ONCE);
  const faults: Error[] = [];

  async function attempt<Result>(
    inTurn: LimitFunction,
    companyId: string,
    work: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await inTurn(() => (backend.now() < startBy ? work() : null));
    } catch (cause) {
      faults.push(new Error(`Company ${companyId} could not be mailed.`, { cause }));
      return null;
    }
  }

  async function send(reader: Reader): Promise<void> {
    await attempt(mailTurns, reader.companyId, () => sendWaitingMail(backend, reader));
  }

  async function mailCompany(id: string): Promise<void> {
    const readers = await attempt(companyTurns, id, () => prepareCompany(backend, id));
    await Promise.all((readers ?? []).map(send));
  }

  const leftWaiting = await findWaitingReaders(backend);
  const companyIds = await findCompaniesToMail(backend);
  await Promise.all([...leftWaiting.map(send), ...companyIds.map(mailCompany)]);
  if (faults.length > 0) throw new AggregateError(faults, "Some morning mail could not be sent.");
}
