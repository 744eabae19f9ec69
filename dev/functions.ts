import { onInit } from "firebase-functions/core";

import type { Backend } from "@/functions/backend";
import { createBackend } from "@/functions/create-backend";
import { createFunctions } from "@/functions/create-functions";
import { noStoreChecker } from "@/functions/plan/receipt-checker";

let backend: Backend;
onInit(() => {
  backend = createBackend(noStoreChecker);
});

export const { api, records, plan } = createFunctions(() => backend);
