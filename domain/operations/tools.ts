import { z } from "zod";

import { idField, textField } from "@/domain/fields";
import { MAX_RECORDS_A_CALL } from "@/domain/limits";
import { RECORD_KINDS, recordStateSchema } from "@/domain/records/records";
import { newToolSchema, toolDetailsSchema } from "@/domain/tools/new-tool";
import { retireReasonSchema, toolSchema } from "@/domain/tools/tool";

import type { Operations } from "./operation";

const toolReply = z.object({ tool: toolSchema });
const phoneTime = z.int().min(0).max(Date.UTC(3000, 0));

export const toolOperations = {
  addTool: {
    access: "member",
    input: z.object({ tool: newToolSchema, capturedAt: phoneTime, sentAt: phoneTime }),
    output: toolReply,
  },
  /** Takes only the fields that changed, so two people editing different fields both win. */
  editTool: {
    access: "member",
    input: z.object({ toolId: idField, changes: toolDetailsSchema.partial() }),
    output: toolReply,
  },
  retireTool: {
    access: "admin",
    input: z.object({ toolId: idField, reason: retireReasonSchema }),
    output: toolReply,
  },
  restoreTool: {
    access: "admin",
    input: z.object({ toolId: idField }),
    output: toolReply,
  },
  /** For a phone whose stored records have waited too long for their trigger. */
  judgeRecords: {
    access: "member",
    input: z.object({
      records: z
        .array(z.object({ kind: z.enum(RECORD_KINDS), id: idField }))
        .max(MAX_RECORDS_A_CALL),
    }),
    output: z.object({}),
  },
  confirmTransfer: {
    access: "admin",
    input: z.object({ transferId: idField }),
    output: z.object({ state: recordStateSchema }),
  },
  declineTransfer: {
    access: "admin",
    input: z.object({ transferId: idField, reason: textField.min(1, "Say why.") }),
    output: z.object({ state: recordStateSchema }),
  },
} as const satisfies Operations;
