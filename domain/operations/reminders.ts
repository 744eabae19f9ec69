import { z } from "zod";

import { nothing, type Operations } from "./operation";

/** What the link at the foot of a morning mail carries. */
export const stopLinkSchema = z.object({ userId: z.string(), signature: z.string() });
export type StopLink = z.infer<typeof stopLinkSchema>;

export const reminderOperations = {
  setMorningMail: {
    access: "signedIn",
    input: z.object({ enabled: z.boolean() }),
    output: nothing,
  },
  stopMorningMail: { access: "anyone", input: stopLinkSchema, output: nothing },
} as const satisfies Operations;
