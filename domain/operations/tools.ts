import { z } from "zod";

import { scheduledTypeSchema } from "@/domain/due/schedule";
import { scheduleSchema } from "@/domain/due/schedule-form";
import { idField, textField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { MAX_RECORDS_A_CALL, MAX_TOOLS_A_CALL } from "@/domain/limits";
import { recordStateSchema, verdictSchema } from "@/domain/records/kinds/record-kind";
import { RECORD_KINDS } from "@/domain/records/records";
import { stockSchema } from "@/domain/stock/stock";
import { enteredCostSchema } from "@/domain/tools/cost";
import { newToolSchema, toolDetailsSchema } from "@/domain/tools/new-tool";
import { toolSchema } from "@/domain/tools/tool";
import { leftOutSchema, toolChangeSchema } from "@/domain/tools/tool-change";

import type { Operations } from "./operation";

const toolReply = z.object({ tool: toolSchema });
export const phoneTime = z.int().min(0).max(Date.UTC(3000, 0));

export const toolOperations = {
  addTool: {
    access: "member",
    input: z.object({ tool: newToolSchema, capturedAt: phoneTime, clockErrorMs: z.int() }),
    output: toolReply,
  },
  /** Takes only the fields that changed, so two people editing different fields both win. */
  editTool: {
    access: "member",
    input: z.object({
      toolId: idField,
      changes: toolDetailsSchema.partial(),
      /** What the editor started from. Without it, photos and stock are replaced whole. */
      seen: z
        .object({
          photoKeys: toolDetailsSchema.shape.photoKeys,
          stock: stockSchema
            .pick({ amount: true, unit: true, reorderLevel: true, comesBack: true })
            .nullable(),
        })
        .optional(),
    }),
    output: toolReply,
  },
  setToolSchedule: {
    access: "admin",
    input: scheduleSchema.extend({ toolId: idField, type: scheduledTypeSchema }),
    output: toolReply,
  },
  /** Calls with the same `batchId` share a row of the feed. `tools` are those that changed. */
  changeTools: {
    access: "admin",
    input: z.object({
      toolIds: z.array(idField).min(1).max(MAX_TOOLS_A_CALL),
      change: toolChangeSchema,
      batchId: idField.nullable().default(null),
    }),
    output: z.object({ tools: z.array(toolSchema), leftOut: z.array(leftOutSchema) }),
  },
  setToolCost: {
    access: "admin",
    input: z.object({ toolId: idField, changes: enteredCostSchema.partial() }),
    output: z.object({}),
  },
  /** The verdict on each of these records that is stored. Any that has none yet is judged now. */
  judgeRecords: {
    access: "member",
    input: z.object({
      records: z
        .array(z.object({ kind: z.enum(RECORD_KINDS), id: idField }))
        .min(1)
        .max(MAX_RECORDS_A_CALL),
    }),
    output: z.object({ verdicts: z.array(verdictSchema.extend({ id: z.string() })) }),
  },
  confirmTransfer: {
    access: "admin",
    input: z.object({ transferId: idField }),
    output: z.object({ state: recordStateSchema }),
  },
  declineTransfer: {
    access: "admin",
    input: z.object({
      transferId: idField,
      reason: textField.min(1, { error: () => t("Say why.") }),
    }),
    output: z.object({ state: recordStateSchema }),
  },
  withdrawRequest: {
    access: "member",
    input: z.object({ transferId: idField }),
    output: z.object({ state: recordStateSchema }),
  },
} as const satisfies Operations;
