import { z } from "zod";

import { idField, optionalNameField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { serviceEntrySchema } from "@/domain/records/kinds/service-entry";

import { type RetireReason, retireReasonSchema, type Tool, withStatus } from "./tool";

export const lossFieldsSchema = z.object({
  day: serviceEntrySchema.shape.date,
  caseNumber: optionalNameField,
});

export function isLoss(reason: RetireReason | null): boolean {
  return reason === "lost" || reason === "stolen";
}

/** What an admin can do to one tool or to many at once. */
export const toolChangeSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("category"), categoryId: idField.nullable() }),
  z.object({ type: z.enum(["brand", "model"]), value: optionalNameField }),
  z.object({
    type: z.literal("retire"),
    reason: retireReasonSchema,
    loss: lossFieldsSchema.optional(),
  }),
  z.object({ type: z.literal("restore") }),
]);
export type ToolChange = z.infer<typeof toolChangeSchema>;

export const leftOutSchema = z.object({
  toolId: z.string(),
  reason: z.enum(["not_on_server", "already_retired"]),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

export const LEFT_OUT_REASONS: Record<LeftOut["reason"], () => string> = {
  not_on_server: () => t("It hasn't synced yet."),
  already_retired: () => t("It was already retired."),
};

type Retiring = Extract<ToolChange, { type: "retire" }>;

function isRetiredJustSo({ retirement }: Tool, { reason, loss }: Retiring): boolean {
  return (
    retirement?.reason === reason &&
    retirement.loss?.day === loss?.day &&
    retirement.loss?.caseNumber === loss?.caseNumber
  );
}

/** An earlier retirement stands. One just like this is taken for a repeat, whose reply was lost. */
export function isAlreadyRetired(tool: Tool, change: ToolChange): boolean {
  return change.type === "retire" && tool.retirement !== null && !isRetiredJustSo(tool, change);
}

/** The changed tool, or the same object if it is already as asked. */
export function applyChange(tool: Tool, change: ToolChange, at: number): Tool {
  switch (change.type) {
    case "category": {
      const { categoryId } = change;
      return tool.categoryId === categoryId ? tool : { ...tool, categoryId };
    }
    case "brand":
    case "model":
      return tool[change.type] === change.value ? tool : { ...tool, [change.type]: change.value };
    case "retire": {
      const { reason, loss } = change;
      if (tool.retirement) return tool;
      return withStatus({ ...tool, retirement: { reason, at, ...(loss && { loss }) } });
    }
    case "restore":
      return tool.retirement ? withStatus({ ...tool, retirement: null, vendorReturn: null }) : tool;
  }
}
