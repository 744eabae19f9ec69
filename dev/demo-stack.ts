import { createBackend } from "@/functions/create-backend";
import { noStoreChecker } from "@/functions/plan/receipt-checker";

import { seedDemoCompany } from "./demo/seed";
import type { Purpose } from "./stack/ports";
import { startStack, type Stack, type StackOptions } from "./stack/stack";

/** A stack with the demo company in it. */
export async function startDemoStack(purpose: Purpose, options?: StackOptions): Promise<Stack> {
  const stack = await startStack(purpose, options);
  await seedDemoCompany(createBackend(noStoreChecker));
  return stack;
}
