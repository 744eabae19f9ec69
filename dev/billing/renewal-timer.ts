import type { Backend } from "@/functions/backend";
import { renewDueSubscriptions } from "@/functions/plan/renewals";

const EVERY_MS = 30_000;

/** The emulator never fires a schedule, so this does the scheduler's job. It returns its stop. */
export function startRenewalTimer(backend: Backend): () => void {
  const timer = setInterval(() => renewDueSubscriptions(backend).catch(console.warn), EVERY_MS);
  return () => clearInterval(timer);
}
