import { createBackend } from "@/functions/create-backend";

import { createFakeChecker } from "./billing/fake-checker";
import { startRenewalTimer } from "./billing/renewal-timer";
import { seedDemoCompany } from "./demo/seed";
import { sendDemoMorningMail, startMorningTimer } from "./morning-mail";
import type { Purpose } from "./stack/ports";
import { startStack, type Stack, type StackOptions } from "./stack/stack";

export interface DemoStack extends Stack {
  sendMorningMailNow(): Promise<void>;
}

/** A stack with the demo company in it. */
export async function startDemoStack(purpose: Purpose, options?: StackOptions): Promise<DemoStack> {
  const stack = await startStack(purpose, options);
  const backend = createBackend(createFakeChecker());
  await seedDemoCompany(backend);
  const stopRenewals = startRenewalTimer(backend);
  const stopMornings = startMorningTimer(backend);
  return {
    ...stack,
    sendMorningMailNow: () => sendDemoMorningMail(backend),
    stop() {
      stopRenewals();
      stopMornings();
      return stack.stop();
    },
  };
}
