import { z } from "zod";

import { textField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { photoKeyField } from "@/domain/photos/photo-keys";
import type { ServiceEntry } from "@/domain/records/kinds/service-entry";
import { canFail, workDayField } from "@/domain/records/service-log";
import type { Tool } from "@/domain/tools/tool";

import { type DueFacts, fixedDateOf, intervalOf, lastPassedOn } from "./due";
import { dayAfter, type Interval } from "./interval";
import { scheduledTypeSchema } from "./schedule";

/** One type of service, done to many tools on one day. Each tool passes unless it is marked as failed. */
const roundSchema = z.object({
  type: scheduledTypeSchema,
  date: z.string(),
  toolIds: z.array(z.string()),
  failedIds: z.array(z.string()),
  /** By tool id. */
  comments: z.record(z.string(), textField.optional()),
  photos: z.record(z.string(), z.array(photoKeyField).max(1)),
});
export type Round = z.infer<typeof roundSchema>;

export function roundFormSchema(today: string): z.ZodType<Round, Round> {
  return roundSchema.extend({ date: workDayField(today) });
}

export function hasFailed(
  { id }: Tool,
  { type, failedIds }: Pick<Round, "type" | "failedIds">,
): boolean {
  return canFail(type) && failedIds.includes(id);
}

/** The ids follow from the form's, so saving the form again adds nothing. */
export function roundEntries(tools: readonly Tool[], round: Round, formId: string): ServiceEntry[] {
  return tools.map((tool) => ({
    kind: "service",
    id: `${formId}_${tool.id}`,
    toolId: tool.id,
    date: round.date,
    type: round.type,
    outcome: hasFailed(tool, round) ? "failed" : "passed",
    text: round.comments[tool.id] ?? "",
    photoKey: round.photos[tool.id]?.[0] ?? null,
    costCents: null,
    setsInService: false,
  }));
}

/** When these tools will next be due if they pass, if that is the same for all of them. */
export function sharedNextDue(
  tools: readonly Tool[],
  { type, date }: Pick<Round, "type" | "date">,
  categories: DueFacts["categories"],
): { day: string; interval: Interval } | null {
  const interval = tools[0] && intervalOf(tools[0], type, categories);
  if (!interval || !z.iso.date().safeParse(date).success) return null;
  const isShared = tools.every((tool) => {
    const own = intervalOf(tool, type, categories);
    const followsFromDate =
      !tool.stock && !fixedDateOf(tool, type) && (lastPassedOn(tool, type) ?? "") <= date;
    return followsFromDate && own?.count === interval.count && own.unit === interval.unit;
  });
  return isShared ? { day: dayAfter(date, interval), interval } : null;
}

export function saveRoundLabel(
  tools: readonly Tool[],
  round: Pick<Round, "type" | "failedIds">,
): string {
  const count = tools.length;
  const failed = tools.filter((tool) => hasFailed(tool, round)).length;
  if (failed > 0)
    return t("Save: {{passed}} passed, {{failed}} failed", { passed: count - failed, failed });
  return canFail(round.type)
    ? t("Save: {{count}} passed", { count, defaultValue_one: "Save: {{count}} passed" })
    : t("Save for {{count}} tools", { count, defaultValue_one: "Save for {{count}} tool" });
}
