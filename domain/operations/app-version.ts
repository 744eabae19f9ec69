import { z } from "zod";

import { AppError, parseInput } from "@/domain/app-error";
import { t } from "@/domain/language/words";

/** Every call carries it. Raise it with each release of the app. */
export const APP_VERSION = 2;

/** Raise it when the server stops working with older apps. They then say "Update Toolhand". */
export const OLDEST_SERVED_VERSION = 2;

/** The first release sent no version. */
export const versionedCallSchema = z.object({ appVersion: z.int().default(1) });

/**
 * Comes before any other check of a call. An old app takes most refusals as final and gives up on
 * the work, but keeps its queue on this one.
 */
export function requireServedApp(call: unknown): void {
  const { appVersion } = parseInput(versionedCallSchema, call);
  if (appVersion >= OLDEST_SERVED_VERSION) return;
  throw new AppError(
    "update-app",
    t("This version of Toolhand is too old. Update it to carry on."),
  );
}
