import { z } from "zod";

import { MAIL_DEADLINE_MS } from "@/domain/limits";

/** Who may call: checked once, by the server, before the input is even read. */
export type Access = "anyone" | "signedIn" | "member" | "admin";

/** One thing that the app can ask of the server. Both sides are typed from this. */
export interface Operation {
  access: Access;
  input: z.ZodType;
  output: z.ZodType;
}

export type Operations = Record<string, Operation>;

export const nothing = z.object({});

/** Longer than the server waits for mail, so that a mail outage is reported as one. */
export const MAIL_CALL = { deadlineMs: MAIL_DEADLINE_MS + 15_000 };
