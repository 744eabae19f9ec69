import { timingSafeEqual } from "node:crypto";

import { AppError } from "@/domain/app-error";
import { MAX_SIGN_IN_TRIES } from "@/domain/limits";
import type { Handler } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";

import { findOrMakeUser } from "./accounts";
import { hashCode, signInStateOf } from "./sign-in-state";

const REFUSALS = {
  "wrong-code": "That code is wrong. Check the latest email and try again.",
  expired: "That code has expired or was already used. Ask for a new one.",
  "too-many": `Too many tries: a code allows ${MAX_SIGN_IN_TRIES}. Ask for a new one.`,
};

type Outcome = "accepted" | keyof typeof REFUSALS;

/** It returns a refusal, because throwing one would roll back the count of tries. */
function tryCode(backend: Backend, email: string, code: string): Promise<Outcome> {
  const document = signInStateOf(backend.db, email);
  const guess = hashCode(backend.settings.signInSecret, email, code);

  return backend.db.runTransaction(async (transaction) => {
    const liveCode = (await transaction.get(document)).data()?.liveCode;
    if (!liveCode || backend.now() >= liveCode.expiresAt) return "expired";
    if (liveCode.tries >= MAX_SIGN_IN_TRIES) return "too-many";

    if (!timingSafeEqual(Buffer.from(guess), Buffer.from(liveCode.hash))) {
      transaction.update(document, { "liveCode.tries": liveCode.tries + 1 });
      return "wrong-code";
    }
    transaction.update(document, { liveCode: null });
    return "accepted";
  });
}

export const verifySignInCode: Handler<"verifySignInCode"> = async (backend, _caller, input) => {
  const outcome = await tryCode(backend, input.email, input.code);
  if (outcome !== "accepted") throw new AppError(outcome, REFUSALS[outcome]);

  const userId = await findOrMakeUser(backend.db, input.email);
  return { token: await backend.auth.createCustomToken(userId) };
};
