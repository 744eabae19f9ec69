import { type HttpsFunction, onRequest } from "firebase-functions/https";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { stopLinkSchema } from "@/domain/operations/reminders";
import type { Backend } from "@/functions/backend";

import { isGenuine, stopPageUrl, switchMailOff } from "./mail-switch";
import { RUN_TIMEOUT_SECONDS, sendMorningMail } from "./morning-run";

/** Every time zone's hours begin on a quarter of an hour. */
const EVERY_QUARTER_HOUR = "*/15 * * * *";

export function createReminderTriggers(getBackend: () => Backend): {
  mornings: ScheduleFunction;
  unsubscribe: HttpsFunction;
} {
  return {
    mornings: onSchedule(
      { schedule: EVERY_QUARTER_HOUR, timeoutSeconds: RUN_TIMEOUT_SECONDS, memory: "1GiB" },
      () => sendMorningMail(getBackend()),
    ),

    /** One-click unsubscribing, as in RFC 8058. Only a POST acts, because mail scanners send GETs. */
    unsubscribe: onRequest(async (request, response) => {
      const backend = getBackend();
      const link = stopLinkSchema.safeParse(request.query).data;
      if (!link || !isGenuine(backend, link)) {
        response.sendStatus(403);
      } else if (request.method === "POST") {
        await switchMailOff(backend, link.userId);
        response.sendStatus(200);
      } else {
        response.redirect(stopPageUrl(backend, link));
      }
    }),
  };
}
