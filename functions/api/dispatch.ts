import type { z } from "zod";

import { parseInput } from "@/domain/app-error";
import { DEFAULT_LOCALE, type Locale } from "@/domain/language/locale";
import {
  type AccessOf,
  callSchema,
  type OperationName,
  operations,
  type OutputOf,
  type ParsedInputOf,
} from "@/domain/operations";
import { requireServedApp } from "@/domain/operations/app-version";
import { setLocale } from "@/functions/account/set-locale";
import type { Backend } from "@/functions/backend";
import { companyHandlers } from "@/functions/company/handlers";
import { countHandlers } from "@/functions/counts/handlers";
import { importHandlers } from "@/functions/import/handlers";
import { labelHandlers } from "@/functions/labels/handlers";
import { findStoredPhotos } from "@/functions/photos/find-stored-photos";
import { signDownloads, signUploads } from "@/functions/photos/sign-urls";
import { planHandlers } from "@/functions/plan/handlers";
import { confirmTransfer, declineTransfer, withdrawRequest } from "@/functions/records/approvals";
import { judgeRecords } from "@/functions/records/judge-records";
import { setMorningMail, stopMorningMail } from "@/functions/reminders/mail-switch";
import { reportHandlers } from "@/functions/reports/handlers";
import { forReader } from "@/functions/shared/reader-locale";
import { createCompany } from "@/functions/sign-in/create-company";
import { requestSignInCode } from "@/functions/sign-in/request-code";
import { verifySignInCode } from "@/functions/sign-in/verify-code";
import { markSupportRead } from "@/functions/support/mark-read";
import { addTool } from "@/functions/tools/add-tool";
import { changeTools } from "@/functions/tools/change-tools";
import { setToolCost } from "@/functions/tools/costs";
import { editTool } from "@/functions/tools/edit-tool";
import { setToolSchedule } from "@/functions/tools/schedules";

import { admit, type Identity, type Sender } from "./access";
import type { HandlersFor } from "./handler";

const handlers: HandlersFor<OperationName> = {
  readClock: async ({ now }) => ({ serverTime: now() }),
  requestSignInCode,
  verifySignInCode,
  setLocale,
  setMorningMail,
  stopMorningMail,
  createCompany,
  addTool,
  editTool,
  changeTools,
  setToolCost,
  setToolSchedule,
  judgeRecords,
  confirmTransfer,
  declineTransfer,
  withdrawRequest,
  signUploads,
  signDownloads,
  findStoredPhotos,
  markSupportRead,
  ...companyHandlers,
  ...countHandlers,
  ...importHandlers,
  ...labelHandlers,
  ...planHandlers,
  ...reportHandlers,
};

/** Typed by name, so that the compiler can pair each operation with its own handler. */
const contracts: {
  [Name in OperationName]: { access: AccessOf<Name>; input: z.ZodType<ParsedInputOf<Name>> };
} = operations;

async function run<Name extends OperationName>(
  backend: Backend,
  identity: Identity,
  name: Name,
  input: unknown,
): Promise<OutputOf<Name>> {
  const contract = contracts[name];
  const caller = await admit<AccessOf<Name>>(backend, identity, contract.access);
  return handlers[name](backend, caller, parseInput(contract.input, input));
}

/** Even a call that is otherwise unreadable is answered in its own language. */
export function callerLocale(call: unknown): Locale {
  return callSchema.pick({ locale: true }).catch({ locale: DEFAULT_LOCALE }).parse(call).locale;
}

/** Serves one call from the app. It refuses by AppError. */
export async function dispatch(backend: Backend, sender: Sender, call: unknown): Promise<unknown> {
  return forReader(callerLocale(call), () => {
    requireServedApp(call);
    const { operation, companyId, input } = parseInput(callSchema, call);
    return run(backend, { ...sender, companyId }, operation, input);
  });
}
