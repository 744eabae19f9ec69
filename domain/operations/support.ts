import { z } from "zod";

import { idField } from "@/domain/fields";
import { sideSchema } from "@/domain/support/support";

import { nothing, type Operations } from "./operation";

export const supportOperations = {
  markSupportRead: {
    access: "signedIn",
    input: z.object({ threadId: idField, side: sideSchema, upToMessageId: idField }),
    output: nothing,
  },
} as const satisfies Operations;
