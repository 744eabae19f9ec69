import { z } from "zod";

import { dayIn } from "@/domain/company/time-zone";
import { idField, optionalNameField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { serviceEntrySchema } from "@/domain/records/kinds/service-entry";
import { amountsOf } from "@/domain/stock/amounts";

import { missingReportOf } from "./problems";
import { type RetireReason, retireReasonSchema, type Tool, withStatus } from "./tool";

export const lossFieldsSchema = z.object({
  day: serviceEntrySchema.shape.date,
  caseNumber: optionalNameField,
});

export function isLoss(reason: RetireReason | null): boolean {
  return reason === "lost" || reason === "stolen";
}

/** The day on which all of the tools were reported missing, if they share one. */
export function dayReportedMissing(tools: readonly Tool[], timeZone: string | null): string | null {
  const times = tools.map((tool) => missingReportOf(tool)?.at ?? null);
  const [day, ...others] = new Set(times.map((at) => (at === null ? null : dayIn(timeZone, at))));
  return day && others.length === 0 ? day : null;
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
  reason: z.enum(["not_on_server", "already_retired", "in_several_places"]),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

export const LEFT_OUT_REASONS: Record<LeftOut["reason"], () => string> = {
  not_on_server: () => t("It hasn't synced yet, or was removed."),
  already_retired: () => t("It was already retired."),
  in_several_places: () => t("It is in several places. Use Recount for the one that lost it."),
};

type Retiring = Extract<ToolChange, { type: "retire" }>;

function isRetiredJustSo({ retirement }: Tool, { reason, loss }: Retiring): boolean {
  return (
    retirement?.reason === reason &&
    retirement.loss?.day === loss?.day &&
    retirement.loss?.caseNumber === loss?.caseNumber
  );
}

/** Why the change can't be made to this tool, or null if it can. */
export function leftOutReasonOf(tool: Tool, change: ToolChange): LeftOut["reason"] | null {
  if (change.type !== "retire") return null;
  // An earlier retirement stands. One just like this is taken for a repeat, whose reply was lost.
  if (tool.retirement) return isRetiredJustSo(tool, change) ? null : "already_retired";
  // Retiring a counted item takes it from every holder, and a loss report would claim all of it.
  const places = amountsOf(tool).filter(({ amount }) => amount > 0);
  return isLoss(change.reason) && places.length > 1 ? "in_several_places" : null;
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
