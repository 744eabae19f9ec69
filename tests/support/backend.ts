import { randomUUID } from "node:crypto";

import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { retryingClosedTransactions } from "@/dev/emulator-transactions";
import { PROJECT_ID } from "@/dev/stack/addresses";
import { AppError } from "@/domain/app-error";
import { APP_VERSION } from "@/domain/operations/app-version";
import { dispatch } from "@/functions/api/dispatch";
import { noStoreChecker } from "@/functions/plan/receipt-checker";

/** No function listens here, so a test runs each trigger's handler itself, when it chooses. */
export const QUIET_PROJECT = "demo-toolhand-handlers";

/** Suites share the emulators and never clear them, so every id is new. */
export const uniqueId = (prefix = "id") => `${prefix}-${randomUUID().slice(-12)}`;

function recordingMailer() {
  const mailer = {
    sent: [],
    /** What becomes of the next mails. One that is "unconfirmed" does arrive. */
    outcome: "sent",
    async send(mail) {
      if (["sent", "unconfirmed"].includes(mailer.outcome)) mailer.sent.push(mail);
      return mailer.outcome;
    },
  };
  return mailer;
}

function recordingBucket() {
  const deletedPrefixes = [];
  const storedKeys = new Set<string>();
  return {
    deletedPrefixes,
    storedKeys,
    has: async (key: string) => storedKeys.has(key),
    read: async () => null,
    signUpload: async (key, bytes) => `https://bucket.test/${key}?upload=${bytes}`,
    signDownload: async (key) => `https://bucket.test/${key}?download`,
    deleteAllUnder: async (prefix) => void deletedPrefixes.push(prefix),
  };
}

/** A Backend on the emulators. Its clock is the real one until a test sets it. */
export function testBackend({ projectId = PROJECT_ID, ...parts } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error("These tests need the emulators. Run them through `npm test`.");
  }
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  const ownNetwork = uniqueId("network");
  let fixedTime = null;

  const backend = {
    db: retryingClosedTransactions(getFirestore(app)),
    auth: getAuth(app),
    mailer: recordingMailer(),
    bucket: recordingBucket(),
    receiptChecker: noStoreChecker,
    settings: {
      signInSecret: "a secret for tests",
      webUrl: "https://toolhand.test",
      supportEmail: "support@toolhand.test",
    },
    now: () => fixedTime ?? Date.now(),
    setTime: (time) => void (fixedTime = time),
    advanceTime: (ms) => backend.setTime(backend.now() + ms),
    /** `as` is a member or a user, or null when signed out. The call names `as.companyId`. */
    call: (as, operation, input = {}, app = { appVersion: APP_VERSION }) =>
      dispatch(
        backend,
        { userId: as?.id ?? null, network: as?.network ?? ownNetwork },
        {
          ...app,
          operation,
          companyId: as?.companyId ?? null,
          input,
        },
      ),
    ...parts,
  };
  return backend;
}

/** The problem that a call was refused with, or null if it succeeded. */
export async function refusalOf(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (error instanceof AppError) return error.problem;
    throw error;
  }
}

/** "ok", or the code that a call was refused with. */
export const outcomeOf = async (call) => (await refusalOf(call))?.code ?? "ok";

/** How calls made at once ended, such as `{ ok: 1, "tool-limit": 19 }`. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
