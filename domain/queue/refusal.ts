import { z } from "zod";

import { type Problem, problemSchema } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { refusalMessageOf } from "@/domain/records/records";

/** Why a queue item was turned down. It is kept as codes, so that it follows a change of language. */
export const refusalSchema = problemSchema.extend({
  /** Narrows the code down: a verdict's refusal code, or a fault that this device found. */
  reason: z.string().optional(),
  /** Only from the first release, or for a refusal that this app has no words of its own for. */
  message: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const PHOTO_MISSING = { code: "bad-photo", reason: "photo-missing" } satisfies Refusal;
export const PHOTO_DAMAGED = { code: "bad-photo", reason: "photo-damaged" } satisfies Refusal;
export const RECORD_REJECTED = { code: "invalid", reason: "record-rejected" } satisfies Refusal;

/** What the queue keeps of a refused call. */
export function refusalFrom(problem: Problem): Refusal {
  const { code, toolId } = problem;
  return code === "code-taken" || code === "tool-limit" ? { code, toolId } : problem;
}

export function describeRefusal({ code, reason, message }: Refusal): string {
  switch (reason ?? code) {
    case PHOTO_MISSING.reason:
      return t("Its photo is no longer on this device. Take a new one.");
    case PHOTO_DAMAGED.reason:
      return t("Its photo is damaged or over 5 MB. Take a new one.");
    case RECORD_REJECTED.reason:
      return t("The server would not take this. Check it and try again.");
    case "code-taken":
      return message ?? t("One of its codes is already on another tool.");
    case "tool-limit":
      return t("The plan had no room for another tool.");
    case "tool-retired":
      return refusalMessageOf("tool-retired");
    default:
      return message ?? refusalMessageOf(reason);
  }
}
