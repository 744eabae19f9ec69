import { randomInt, randomUUID } from "node:crypto";

import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";

import type { MailOutcome } from "@/domain/account/mail-outcome";
import { requireCodeAllowed } from "@/domain/account/sign-in-limits";
import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from "@/domain/limits";
import type { Handler } from "@/functions/api/handler";
import type { Backend, Mail } from "@/functions/backend";

import { type IssuedCode, keyedHash, networkStateOf, signInStateOf } from "./sign-in-state";

const KNOWN_NETWORKS_KEPT_MS = 90 * millisecondsInDay;

const MAIL_PROBLEMS: Record<Exclude<MailOutcome, "sent">, () => AppError> = {
  refused: () =>
    new AppError(
      "invalid",
      t("Email to this address was refused. Check its spelling, or use another."),
    ),
  failed: () =>
    new AppError(
      "mail-failed",
      t("Our mail server couldn't send your code. Try again in a few minutes."),
    ),
  unconfirmed: () =>
    new AppError(
      "mail-failed",
      t("Our mail server is slow, and your code may still arrive. If it doesn't, try again."),
    ),
};

function randomCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

function codeMail(to: string, code: string): Mail {
  const minutes = SIGN_IN_CODE_LIFETIME_MS / millisecondsInMinute;
  return {
    to,
    subject: t("{{code}} is your Toolhand sign-in code", { code }),
    text: [
      t("Your Toolhand sign-in code is {{code}}.", { code }),
      t("It works once, for the next {{minutes}} minutes.", { minutes }),
      t("If you didn't ask for it, you can ignore this email."),
    ].join("\n\n"),
  };
}

/** Comes before the mail, so that parallel requests can't pass the limits and a late mail is good. */
function storeCode({ db }: Backend, email: string, issued: IssuedCode): Promise<void> {
  const { id, at, network } = issued;
  const isRecent = (code: { at: number }): boolean => at - code.at < millisecondsInDay;

  return db.runTransaction(async (transaction) => {
    const networkState = (await transaction.get(networkStateOf(db, network))).data();
    const mailboxState = (await transaction.get(signInStateOf(db, email))).data();
    const forMailbox = mailboxState?.codes.filter(isRecent) ?? [];
    const knownNetworks = mailboxState?.knownNetworks ?? [];
    const fromNetwork = networkState?.codes.filter(isRecent) ?? [];
    const usedIds = new Set(networkState?.usedCodeIds);

    const earlier = {
      forMailbox,
      forMailboxFromNetwork: forMailbox.filter((code) => code.network === network),
      fromNetwork,
      unusedFromNetwork: fromNetwork.filter((code) => !usedIds.has(code.id)),
      isKnownNetwork: knownNetworks.includes(network),
    };
    requireCodeAllowed(earlier, at);

    transaction.set(signInStateOf(db, email), {
      codes: [...forMailbox, issued],
      knownNetworks,
      forgetAt: at + KNOWN_NETWORKS_KEPT_MS,
    });
    transaction.set(networkStateOf(db, network), {
      codes: [...fromNetwork, { id, at }],
      usedCodeIds: fromNetwork.map((code) => code.id).filter((codeId) => usedIds.has(codeId)),
      forgetAt: at + millisecondsInDay,
    });
  });
}

/**
 * Keeps a mail outage from using up anyone's codes. A code that has been guessed at no longer
 * equals `issued`, so it stays counted, and an outage gives no extra guesses.
 */
async function withdrawCode({ db }: Backend, email: string, issued: IssuedCode): Promise<void> {
  const { id, at, network } = issued;
  await signInStateOf(db, email).update({ codes: FieldValue.arrayRemove(issued) });
  await networkStateOf(db, network).update({ codes: FieldValue.arrayRemove({ id, at }) });
}

/** It never looks for an account, so neither its reply nor its speed tells whether there is one. */
export const requestSignInCode: Handler<"requestSignInCode"> = async (backend, caller, input) => {
  const { email, deviceKey } = input;
  const code = randomCode();
  const issued: IssuedCode = {
    id: randomUUID(),
    at: backend.now(),
    hash: keyedHash(backend, email, code),
    network: keyedHash(backend, caller.network),
    device: keyedHash(backend, deviceKey),
    wrongTries: { askingDevice: 0, otherDevices: 0 },
    usedByDevice: null,
  };
  await storeCode(backend, email, issued);

  const outcome = await backend.mailer.send(codeMail(email, code));
  if (outcome === "sent") return {};
  if (outcome === "failed") await withdrawCode(backend, email, issued);
  throw MAIL_PROBLEMS[outcome]();
};
