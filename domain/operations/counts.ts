import { z } from "zod";

import { repeatSchema } from "@/domain/counts/count-ask";
import { countedHolderSchema, savedCountSchema } from "@/domain/counts/saved-count";
import { idField } from "@/domain/fields";

import { nothing, type Operations } from "./operation";
import { phoneTime } from "./tools";

export const countOperations = {
  /** Notes that a holder was counted. Sending the same count again changes nothing. */
  saveCount: {
    access: "member",
    input: z.object({ count: savedCountSchema, capturedAt: phoneTime, clockErrorMs: z.int() }),
    output: z.object({ countedAt: z.number() }),
  },
  /** A holder has one ask at a time, so this replaces any other. Null ends it. */
  askForCount: {
    access: "admin",
    input: z.object({
      holder: countedHolderSchema,
      ask: z.object({ memberId: idField, repeat: repeatSchema }).nullable(),
    }),
    output: nothing,
  },
} as const satisfies Operations;
