import { instant } from "@/domain/instant";
import type { Handler } from "@/functions/api/handler";
import { companyData, updateMirrored } from "@/functions/collections";
import { mailScheduleOf, scheduleForNextMorning } from "@/functions/reminders/mail-schedule";

export const renameSelf: Handler<"renameSelf"> = async ({ db }, caller, { name }) => {
  const batch = db.batch();
  updateMirrored(batch, companyData(db, caller.companyId).members.doc(caller.userId), { name });
  await batch.commit();
  return {};
};

export const renameCompany: Handler<"renameCompany"> = async ({ db }, caller, { name }) => {
  await companyData(db, caller.companyId).company.update({ name });
  return {};
};

export const setCurrency: Handler<"setCurrency"> = async ({ db }, caller, { currency }) => {
  await companyData(db, caller.companyId).company.update({ currency });
  return {};
};

export const setTimeZone: Handler<"setTimeZone"> = ({ db, now }, caller, input) => {
  const { timeZone, onlyIfUnset } = input;
  const data = companyData(db, caller.companyId);
  return db.runTransaction(async (transaction) => {
    const hasOne = Boolean((await transaction.get(data.company)).data()?.timeZone);
    if (hasOne && onlyIfUnset) return {};
    transaction.update(data.company, { timeZone });
    transaction.set(mailScheduleOf(data), scheduleForNextMorning(timeZone, now()), { merge: true });
    return {};
  });
};

export const setFieldTransfers: Handler<"setFieldTransfers"> = async ({ db }, caller, input) => {
  await companyData(db, caller.companyId).company.update({ fieldTransfersEnabled: input.enabled });
  return {};
};

/** Switching receipts on notes the time, so that nobody is asked about earlier hand-overs. */
export const setReceipts: Handler<"setReceipts"> = async (backend, caller, { enabled }) => {
  const { company } = companyData(backend.db, caller.companyId);
  await backend.db.runTransaction(async (transaction) => {
    const wasEnabled = (await transaction.get(company)).data()?.receiptsEnabled;
    if (enabled === wasEnabled) return;
    const since = enabled ? { receiptsSince: instant.encode(backend.now()) } : {};
    transaction.update(company, { receiptsEnabled: enabled, ...since });
  });
  return {};
};
