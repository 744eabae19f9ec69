import { onInit } from "firebase-functions/core";

import type { Backend } from "@/functions/backend";
import { createBackend } from "@/functions/create-backend";
import { createFunctions } from "@/functions/create-functions";

import { createFakeChecker } from "./billing/fake-checker";
import { retryingClosedTransactions } from "./emulator-transactions";

let backend: Backend;
onInit(() => {
  backend = createBackend(createFakeChecker());
  backend.db = retryingClosedTransactions(backend.db);
});

export const { api, records, plan, support, account, reminders } = createFunctions(() => backend);
