import { createBackend } from "@/functions/create-backend";

import { createFakeChecker } from "./billing/fake-checker";
import { startRenewalTimer } from "./billing/renewal-timer";
import { seedDemoCompany } from "./demo/seed";
import type { Purpose } from "./stack/ports";
import { startStack, type Stack, type StackOptions } from "./stack/stack";

/** A stack with the demo company in it. */
export async function startDemoStack(purpose: Purpose, options?: StackOptions): Promise<Stack> {
  const stack = await startStack(purpose, options);
  const backend = createBackend(createFakeChecker());
  await seedDemoCompany(backend);
  const stopRenewals = startRenewalTimer(backend);
  return {
    ...stack,
    stop() {
      stopRenewals();
      return stack.stop();
    },
  };
}
