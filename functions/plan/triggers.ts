import type { Backend } from "@/functions/backend";

export function createPlanTriggers(_getBackend: () => Backend): Record<string, unknown> {
  return {};
}
