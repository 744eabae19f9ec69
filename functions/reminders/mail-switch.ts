import { timingSafeEqual } from "node:crypto";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { StopLink } from "@/domain/operations/reminders";
import type { Handler } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { usersIn } from "@/functions/collections";
import { readUser } from "@/functions/sign-in/accounts";
import { keyedHash } from "@/functions/sign-in/sign-in-state";

/** 128 bits, in hex. */
const SIGNATURE_LENGTH = 32;

export function stopLinkFor(backend: Backend, userId: string): StopLink {
  const signature = keyedHash(backend, "stop-morning-mail", userId).slice(0, SIGNATURE_LENGTH);
  return { userId, signature };
}

/** A page of the web admin. Mail scanners open links, so it does nothing until its button is pressed. */
export function stopPageUrl({ settings }: Backend, link: StopLink): string {
  return `${settings.webUrl}/stop-mail?${new URLSearchParams(link)}`;
}

/** For a mail program's own Unsubscribe button. firebase.json passes it on to a function. */
export function oneClickUrl({ settings }: Backend, link: StopLink): string {
  return `${settings.webUrl}/unsubscribe?${new URLSearchParams(link)}`;
}

export function isGenuine(backend: Backend, { userId, signature }: StopLink): boolean {
  const given = Buffer.from(signature);
  const expected = Buffer.from(stopLinkFor(backend, userId).signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

/** A deleted account gets no mail anyway, so that is no error. */
export function switchMailOff({ db }: Backend, userId: string): Promise<void> {
  const user = usersIn(db).doc(userId);
  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(user)).exists) transaction.update(user, { isMorningMailOff: true });
  });
}

export const stopMorningMail: Handler<"stopMorningMail"> = async (backend, _caller, link) => {
  if (!isGenuine(backend, link)) {
    throw new AppError(
      "not-allowed",
      t("This link doesn't work. Sign in and switch the morning email off in Settings."),
    );
  }
  await switchMailOff(backend, link.userId);
  return {};
};

export const setMorningMail: Handler<"setMorningMail"> = ({ db }, { userId }, { enabled }) =>
  db.runTransaction(async (transaction) => {
    const user = await readUser(transaction, db, userId);
    transaction.update(usersIn(db).doc(user.id), { isMorningMailOff: !enabled });
    return {};
  });
