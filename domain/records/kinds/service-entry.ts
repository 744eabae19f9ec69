import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";

import { dayOf, startOf } from "@/domain/dates";
import { textField } from "@/domain/fields";
import { instant } from "@/domain/instant";
import { MAX_COST_CENTS } from "@/domain/limits";
import { photoKeyField } from "@/domain/photos/photo-keys";
import { afterKnownEvents } from "@/domain/records/ordering";
import { type Tool, withStatus } from "@/domain/tools/tool";
import { formatNumber } from "@/domain/wording";

import {
  APPLIED,
  entryBase,
  type Ordered,
  recordBase,
  type RecordRules,
  refusal,
} from "./record-kind";

export const serviceTypeSchema = z.enum(["repair", "calibration", "inspection", "other"]);
export type ServiceType = z.infer<typeof serviceTypeSchema>;

export const SERVICE_TYPE_LABELS: Record<ServiceType, string> = {
  repair: "Repair",
  calibration: "Calibration",
  inspection: "Inspection",
  other: "Other",
};

export const serviceEntrySchema = entryBase.extend({
  kind: z.literal("service"),
  date: z.iso.date("Pick the day of the work."),
  type: serviceTypeSchema,
  costCents: z
    .int()
    .min(0, "A cost can't be negative.")
    .max(MAX_COST_CENTS, `A cost can be at most ${formatNumber(MAX_COST_CENTS / 100)}.`)
    .nullable(),
  text: textField.min(1, "Say what was done."),
  photoKey: photoKeyField.nullable(),
  setsInService: z.boolean(),
});

export const capturedServiceSchema = recordBase.extend({
  kind: z.literal("service"),
  /** A calendar day, as 2027-01-31, so that it is the same day in every time zone. */
  date: z.string(),
  /** For a back-dated entry: when `date` ended, in its author's time zone. */
  dayEndedAt: instant.nullable().default(null),
  type: serviceTypeSchema,
  costCents: z.number().nullable(),
  text: z.string(),
  photoKey: z.string().nullable(),
  setsInService: z.boolean(),
});
type CapturedService = z.infer<typeof capturedServiceSchema>;

export const serviceActivitySchema = z.object({
  kind: z.literal("service"),
  type: serviceTypeSchema,
  costCents: z.number().nullable(),
  date: z.string().nullable().default(null),
});

/** When the day ended, or null if it had not ended by then. */
export function endOfPastDay(day: string, now: number): number | null {
  return day < dayOf(now) ? addDays(startOf(day), 1).getTime() : null;
}

/** A back-dated entry takes effect on its own day, after that day's events that its author knew of. */
function effectiveTimeOf({ dayEndedAt, followsAt, orderedAt }: Ordered<CapturedService>): number {
  if (dayEndedAt === null) return orderedAt;
  const afterKnown = afterKnownEvents(dayEndedAt - millisecondsInDay, followsAt);
  return Math.min(afterKnown, dayEndedAt - 1, orderedAt);
}

/** A repair puts a tool in service, unless the tool has been handed on since. */
export function applyServiceEntry(tool: Tool, entry: Ordered<CapturedService>): Tool {
  if (entry.type !== "repair" || !entry.setsInService) return tool;
  const effectiveAt = effectiveTimeOf(entry);
  if (tool.lastTransfer && tool.lastTransfer.orderedAt > effectiveAt) return tool;

  const inServiceSince = Math.max(effectiveAt, tool.inServiceSince ?? effectiveAt);
  return withStatus({ ...tool, inServiceSince });
}

export const serviceRules: RecordRules<
  z.infer<typeof serviceEntrySchema>,
  CapturedService,
  z.infer<typeof serviceActivitySchema>
> = {
  collection: "serviceEntries",
  label: "Service entry",
  capture: (entry, stamp) => ({
    ...entry,
    ...stamp,
    dayEndedAt: endOfPastDay(entry.date, stamp.capturedAt),
  }),
  photoKeysOf: ({ photoKey }) => (photoKey ? [photoKey] : []),
  textOf: (entry) => entry.text,
  destinationOf: () => null,
  withHolders: (entry) => entry,
  judge: (_entry, { tool }) => (tool.status === "retired" ? refusal("tool-retired") : APPLIED),
  needsLaterRecords: () => false,
  apply: applyServiceEntry,
  activityOf(entry) {
    if (entry.state !== "applied") return null;
    const { kind, type, costCents, date } = entry;
    return { kind, type, costCents, date, happenedAt: effectiveTimeOf(entry) };
  },
};
