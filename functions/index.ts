import { onInit } from "firebase-functions/core";
import { defineSecret } from "firebase-functions/params";

import type { Backend } from "./backend";
import { createBackend } from "./create-backend";
import { createFunctions } from "./create-functions";
import { noStoreChecker } from "./plan/receipt-checker";
import { SECRET_NAMES } from "./settings";

const secrets = SECRET_NAMES.map((name) => defineSecret(name));

let backend: Backend;
onInit(() => {
  backend = createBackend(noStoreChecker);
});

export const { api, records, plan, support, account, reminders } = createFunctions(() => backend, {
  secrets,
});
