import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { Backend } from "@/functions/backend";

import { renewDueSubscriptions } from "./renewals";

export function createPlanTriggers(getBackend: () => Backend): { renewals: ScheduleFunction } {
  return {
    renewals: onSchedule({ schedule: "every 60 minutes", timeoutSeconds: 540 }, () =>
      renewDueSubscriptions(getBackend()),
    ),
  };
}
