import { timingSafeEqual } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { MAX_SIGN_IN_TRIES, SIGN_IN_CODE_LIFETIME_MS } from "@/domain/limits";
import type { ParsedInputOf } from "@/domain/operations";
import type { Handler } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";

import { findOrMakeUser } from "./accounts";
import { type IssuedCode, keyedHash, networkStateOf, signInStateOf } from "./sign-in-state";

const MAX_KNOWN_NETWORKS = 5;

const REFUSALS = {
  "wrong-code": () => t("That code is wrong. Check the latest email and try again."),
  expired: () => t("That code has expired or was already used. Ask for a new one."),
  "too-many": () =>
    t("Too many tries: a code allows {{limit}}. Ask for a new one.", { limit: MAX_SIGN_IN_TRIES }),
};

type Outcome = { accepted: IssuedCode } | { refusal: keyof typeof REFUSALS };

/** The device that used a code may send it again, because the reply may have been lost. */
function isLiveFor(device: string, code: IssuedCode, now: number): boolean {
  const isUsedByAnother = code.usedByDevice !== null && code.usedByDevice !== device;
  return !isUsedByAnother && now < code.at + SIGN_IN_CODE_LIFETIME_MS;
}

function counterFor(device: string, code: IssuedCode): keyof IssuedCode["wrongTries"] {
  return device === code.device ? "askingDevice" : "otherDevices";
}

function withWrongTry(device: string, code: IssuedCode): IssuedCode {
  const counter = counterFor(device, code);
  return { ...code, wrongTries: { ...code.wrongTries, [counter]: code.wrongTries[counter] + 1 } };
}

/** It returns a refusal, because throwing one would roll back the count of tries. */
function tryCode(backend: Backend, input: ParsedInputOf<"verifySignInCode">): Promise<Outcome> {
  const document = signInStateOf(backend.db, input.email);
  const guess = Buffer.from(keyedHash(backend, input.email, input.code));
  const device = keyedHash(backend, input.deviceKey);

  return backend.db.runTransaction<Outcome>(async (transaction) => {
    const { codes = [], knownNetworks = [] } = (await transaction.get(document)).data() ?? {};
    const live = codes.filter((code) => isLiveFor(device, code, backend.now()));
    if (live.length === 0) return { refusal: "expired" };
    const withTriesLeft = live.filter(
      (code) => code.wrongTries[counterFor(device, code)] < MAX_SIGN_IN_TRIES,
    );
    if (withTriesLeft.length === 0) return { refusal: "too-many" };

    const accepted = withTriesLeft.find(({ hash }) => timingSafeEqual(guess, Buffer.from(hash)));
    if (!accepted) {
      transaction.update(document, {
        codes: codes.map((code) =>
          withTriesLeft.includes(code) ? withWrongTry(device, code) : code,
        ),
      });
      return { refusal: "wrong-code" };
    }
    transaction.update(document, {
      codes: codes.map((code) => (code === accepted ? { ...code, usedByDevice: device } : code)),
      knownNetworks: [...new Set([accepted.network, ...knownNetworks])].slice(
        0,
        MAX_KNOWN_NETWORKS,
      ),
    });
    return { accepted };
  });
}

export const verifySignInCode: Handler<"verifySignInCode"> = async (backend, _caller, input) => {
  const outcome = await tryCode(backend, input);
  if ("refusal" in outcome) throw new AppError(outcome.refusal, REFUSALS[outcome.refusal]());

  const { id, network } = outcome.accepted;
  await networkStateOf(backend.db, network).update({ usedCodeIds: FieldValue.arrayUnion(id) });
  const userId = await findOrMakeUser(backend.db, input.email);
  return { token: await backend.auth.createCustomToken(userId) };
};
