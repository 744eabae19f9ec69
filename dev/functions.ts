import { onInit } from "firebase-functions/core";

import type { Backend } from "@/functions/backend";
import { createBackend } from "@/functions/create-backend";
import { createFunctions } from "@/functions/create-functions";

import { createFakeChecker } from "./billing/fake-checker";

let backend: Backend;
onInit(() => {
  backend = createBackend(createFakeChecker());
});

export const { api, records, plan, support, account } = createFunctions(() => backend);
