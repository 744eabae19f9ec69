import { z } from "zod";

import { photoKeyField } from "@/domain/photos/photo-keys";
import type { QueueItem } from "@/domain/queue/queue-item";
import { typedAmountField } from "@/domain/typed-amount";

import type { EntryOf } from "./history";
import { serviceEntrySchema, type ServiceType } from "./kinds/service-entry";
import { compareText } from "./ordering";

export interface ServiceFormValues {
  date: string;
  type: ServiceType;
  cost: string;
  text: string;
  photoKeys: string[];
  setsInService: boolean;
}

export type ServiceWork = Omit<z.infer<typeof serviceEntrySchema>, "id" | "toolId" | "kind">;

export function serviceFormSchema(today: string): z.ZodType<ServiceWork, ServiceFormValues> {
  const { date, type, costCents, text, setsInService } = serviceEntrySchema.shape;
  return z
    .object({
      date: date.refine((day) => day <= today, "Pick today or an earlier day."),
      type,
      cost: typedAmountField.transform(toCents).pipe(costCents),
      text,
      photoKeys: z.array(photoKeyField).max(1),
      setsInService,
    })
    .transform(({ cost, photoKeys, ...work }) => ({
      ...work,
      costCents: cost,
      photoKey: photoKeys[0] ?? null,
      setsInService: work.type === "repair" && work.setsInService,
    }));
}

function toCents(amount: number | null): number | null {
  return amount === null ? null : Math.round(amount * 100);
}

export function blankServiceForm(today: string): ServiceFormValues {
  return { date: today, type: "repair", cost: "", text: "", photoKeys: [], setsInService: false };
}

export interface RefusedService {
  itemId: string;
  reason: string;
  values: ServiceFormValues;
}

/** A queued service entry that the server turned down, as its form would show it. */
export function refusedServiceOf(item: QueueItem | undefined): RefusedService | null {
  if (item?.type !== "record" || item.record.kind !== "service") return null;
  if (item.progress.stage !== "refused") return null;

  const { date, type, costCents, text, photoKey, setsInService } = item.record;
  const cost = costCents === null ? "" : (costCents / 100).toFixed(2);
  return {
    itemId: item.id,
    reason: item.progress.problem.message,
    values: { date, type, cost, text, photoKeys: photoKey ? [photoKey] : [], setsInService },
  };
}

/** Work is often logged days after it was done, so the log goes by the day of the work. */
export function latestWorkFirst(entries: readonly EntryOf<"service">[]): EntryOf<"service">[] {
  return [...entries].sort((a, b) => compareText(b.date, a.date) || b.orderedAt - a.orderedAt);
}

export function totalCostOf(entries: readonly EntryOf<"service">[]): number {
  return entries.reduce((total, { costCents }) => total + (costCents ?? 0), 0);
}
