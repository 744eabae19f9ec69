import { randomInt, randomUUID } from "node:crypto";

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import {
  MAX_SIGN_IN_CODES_A_DAY,
  MAX_SIGN_IN_CODES_AN_HOUR,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from "@/domain/limits";
import type { Handler } from "@/functions/api/handler";
import type { Backend, Mail } from "@/functions/backend";

import { hashCode, type SignInState, signInStateOf } from "./sign-in-state";

type CodeRequest = SignInState["requests"][number];

function randomCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

function codeMail(to: string, code: string): Mail {
  const minutes = SIGN_IN_CODE_LIFETIME_MS / millisecondsInMinute;
  return {
    to,
    subject: `${code} is your Toolhand sign-in code`,
    text: [
      `Your Toolhand sign-in code is ${code}.`,
      `It works once, for the next ${minutes} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join("\n\n"),
  };
}

/** Counted before the mail goes, so that requests in parallel cannot pass the limits. */
function countRequest({ db }: Backend, email: string, request: CodeRequest): Promise<void> {
  const document = signInStateOf(db, email);
  return db.runTransaction(async (transaction) => {
    const state = (await transaction.get(document)).data();
    const lastDay = state?.requests.filter(({ at }) => request.at - at < millisecondsInDay) ?? [];
    const lastHour = lastDay.filter(({ at }) => request.at - at < millisecondsInHour);

    if (lastDay.length >= MAX_SIGN_IN_CODES_A_DAY) {
      const limit = `An address gets ${MAX_SIGN_IN_CODES_A_DAY} codes a day.`;
      throw new AppError("too-many", `${limit} Use the last one, or try again tomorrow.`);
    }
    if (lastHour.length >= MAX_SIGN_IN_CODES_AN_HOUR) {
      const limit = `An address gets ${MAX_SIGN_IN_CODES_AN_HOUR} codes an hour.`;
      throw new AppError("too-many", `${limit} Use the last one, or try again later.`);
    }
    transaction.set(document, {
      liveCode: state?.liveCode ?? null,
      requests: [...lastDay, request],
      forgetAt: request.at + millisecondsInDay,
    });
  });
}

/** It never looks for an account, so neither its reply nor its speed tells whether there is one. */
export const requestSignInCode: Handler<"requestSignInCode"> = async (backend, _caller, input) => {
  const { email } = input;
  const document = signInStateOf(backend.db, email);
  const request = { id: randomUUID(), at: backend.now() };
  await countRequest(backend, email, request);

  const code = randomCode();
  try {
    await backend.mailer.send(codeMail(email, code));
  } catch (error) {
    // A mail outage must not use up the address's codes for the hour.
    await document.update({ requests: FieldValue.arrayRemove(request) });
    throw error;
  }

  // Only a code that was sent replaces the one that the user may be holding.
  await document.update({
    liveCode: {
      hash: hashCode(backend.settings.signInSecret, email, code),
      expiresAt: new Date(backend.now() + SIGN_IN_CODE_LIFETIME_MS),
      tries: 0,
    },
  });
  return {};
};
