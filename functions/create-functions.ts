import { type CallableFunction, onCall } from "firebase-functions/https";
import { type GlobalOptions, setGlobalOptions } from "firebase-functions/options";

import { FUNCTIONS_REGION } from "@/domain/operations/region";

import { createAccountTriggers } from "./account/erasure";
import { callerLocale, dispatch } from "./api/dispatch";
import { toHttpsError } from "./api/https-error";
import { networkOf } from "./api/network";
import type { Backend } from "./backend";
import { createPlanTriggers } from "./plan/triggers";
import { createRecordTriggers } from "./records/triggers";
import { createReminderTriggers } from "./reminders/triggers";
import { forReader } from "./shared/reader-locale";
import { createSupportTriggers } from "./support/triggers";

/** Deleting a company needs the time. The largest PDF takes half the memory, beside other calls. */
const API_OPTIONS = { timeoutSeconds: 300, memory: "1GiB" } as const;

/** An entry exports all of these. Firebase names a group's members `records-transfer` and so on. */
export interface Functions {
  api: CallableFunction<unknown, Promise<unknown>>;
  records: Record<string, unknown>;
  plan: Record<string, unknown>;
  support: Record<string, unknown>;
  account: Record<string, unknown>;
  reminders: Record<string, unknown>;
}

/** The backend is asked for only when a function runs, because a deploy loads this with no settings. */
export function createFunctions(getBackend: () => Backend, options: GlobalOptions = {}): Functions {
  setGlobalOptions({ ...options, region: FUNCTIONS_REGION });

  const api = onCall<unknown>(API_OPTIONS, async (request) => {
    try {
      const sender = { userId: request.auth?.uid ?? null, network: networkOf(request.rawRequest) };
      return await dispatch(getBackend(), sender, request.data);
    } catch (error) {
      throw forReader(callerLocale(request.data), () => toHttpsError(error));
    }
  });
  return {
    api,
    records: createRecordTriggers(getBackend),
    plan: createPlanTriggers(getBackend),
    support: createSupportTriggers(getBackend),
    account: createAccountTriggers(getBackend),
    reminders: createReminderTriggers(getBackend),
  };
}
