import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { User } from "@/domain/account/user";
import { AppError } from "@/domain/app-error";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData, usersIn } from "@/functions/collections";
import { receiptOf } from "@/functions/plan/receipts";
import { putOnPro, returnToFree } from "@/functions/plan/subscriptions";
import { readCompany } from "@/functions/shared/company";
import { addressDocument, readUser } from "@/functions/sign-in/accounts";

import type { UserOrder } from "./parse-order";

/** Only an account that exists will do, so that a mistyped address grants nothing to a stranger. */
async function readUserAt(transaction: Transaction, db: Firestore, email: string): Promise<User> {
  const address = (await transaction.get(addressDocument(db, email))).data();
  if (!address) throw new AppError("not-found", `Nobody has signed in as ${email} yet.`);
  return readUser(transaction, db, address.userId);
}

function companyOf(db: Firestore, { email, companyId }: User): CompanyData {
  if (companyId === null) throw new AppError("not-found", `${email} is not in a company.`);
  return companyData(db, companyId);
}

/** The store would go on charging, whatever was changed here. */
async function requireNoStoreSubscription(
  transaction: Transaction,
  data: CompanyData,
): Promise<void> {
  if (!(await transaction.get(receiptOf(data))).exists) return;
  throw new AppError(
    "conflict",
    "This company pays through an app store, and must change its plan there.",
  );
}

async function grantPro(
  transaction: Transaction,
  data: CompanyData,
  { seats, until }: { seats: number; until: string },
  now: number,
): Promise<string> {
  const renewsAt = Date.parse(`${until}T23:59:59Z`);
  if (renewsAt <= now) throw new AppError("invalid", `${until} has already passed.`);
  const { name } = await readCompany(transaction, data);
  await requireNoStoreSubscription(transaction, data);
  await putOnPro(transaction, data, { seats, renewsAt, paidBy: null });
  return `${name} is on Pro with ${seats} ${seats === 1 ? "seat" : "seats"} until the end of ${until} (UTC).`;
}

async function revokePro(
  transaction: Transaction,
  data: CompanyData,
  now: number,
): Promise<string> {
  const { name, plan } = await readCompany(transaction, data);
  await requireNoStoreSubscription(transaction, data);
  if (plan === "pro") returnToFree(transaction, data, now);
  return `${name} is on the free plan.`;
}

/** Says what it did, or refuses by AppError and changes nothing. */
export function carryOut(
  { db, now }: Pick<Backend, "db" | "now">,
  order: UserOrder,
): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const user = await readUserAt(transaction, db, order.email);
    switch (order.name) {
      case "grant-pro":
        return grantPro(transaction, companyOf(db, user), order, now());
      case "revoke-pro":
        return revokePro(transaction, companyOf(db, user), now());
      case "grant-staff":
        transaction.update(usersIn(db).doc(user.id), { isSupportStaff: true });
        return `${user.email} is support staff.`;
      case "revoke-staff":
        transaction.update(usersIn(db).doc(user.id), { isSupportStaff: false });
        return `${user.email} is not support staff.`;
    }
  });
}
