import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";

import { mayChange } from "@/domain/company/permissions";
import { dayIn, startIn } from "@/domain/company/time-zone";
import { plusDays } from "@/domain/due/interval";
import { isScheduledType, latestPasses, type Pass } from "@/domain/due/schedule";
import { idField, textField } from "@/domain/fields";
import { instant } from "@/domain/instant";
import { formatCents } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { EARLIEST_SERVICE_YEAR, MAX_COST_CENTS } from "@/domain/limits";
import { photoKeyField } from "@/domain/photos/photo-keys";
import { afterKnownEvents } from "@/domain/records/ordering";
import { originalIdOf, versionsByEntry } from "@/domain/records/service-versions";
import { laterOf, reportOf } from "@/domain/tools/condition";
import { lastHandOverOf, type Tool, withCondition, withStatus } from "@/domain/tools/tool";

import {
  APPLIED,
  type Decision,
  entryBase,
  type JudgingFacts,
  type Ordered,
  recordBase,
  type RecordRules,
  refusal,
} from "./record-kind";

export const serviceTypeSchema = z.enum([
  "repair",
  "calibration",
  "inspection",
  "maintenance",
  "other",
]);
export type ServiceType = z.infer<typeof serviceTypeSchema>;

/** A repair may have fixed the tool. An inspection or calibration is passed or failed, and maintenance passed. */
const serviceOutcomeSchema = z.enum(["fixed", "passed", "failed"]);
export type ServiceOutcome = z.infer<typeof serviceOutcomeSchema>;

export const SERVICE_TYPE_LABELS: Record<ServiceType, () => string> = {
  repair: () => t("Repair"),
  calibration: () => t("Calibration"),
  inspection: () => t("Inspection"),
  maintenance: () => t("Maintenance"),
  other: () => t("Other"),
};

export function serviceTitleOf(
  { type, costCents }: Pick<CapturedService, "type" | "costCents">,
  currency: string,
): string {
  const label = SERVICE_TYPE_LABELS[type]();
  return costCents === null ? label : `${label} · ${formatCents(costCents, currency)}`;
}

/** What a correction holds about the version that its author was looking at. */
const correctedSchema = z.object({
  /** The id of the original entry, also in a correction of a correction. */
  id: idField,
  date: z.string(),
  /** When the work took effect. A correction that leaves the date alone keeps this time. */
  effectiveAt: instant,
  /** The entry's photo, if it stays. It is already uploaded, and may be another member's. */
  keptPhotoKey: z.string().nullable(),
});

const serviceEntryFields = entryBase.extend({
  kind: z.literal("service"),
  date: z.iso
    .date({ error: () => t("Pick the day of the work."), abort: true })
    .refine((day) => day >= `${EARLIEST_SERVICE_YEAR}`, {
      error: () =>
        t("Check the year. It can't be before {{year}}.", { year: String(EARLIEST_SERVICE_YEAR) }),
    }),
  type: serviceTypeSchema,
  costCents: z
    .int()
    .min(0, { error: () => t("A cost can't be negative.") })
    .max(MAX_COST_CENTS, {
      error: () => t("A cost can be at most {{limit}}.", { limit: MAX_COST_CENTS / 100 }),
    })
    .nullable(),
  text: textField,
  photoKey: photoKeyField.nullable(),
  setsInService: z.boolean(),
  outcome: serviceOutcomeSchema.nullish(),
  corrects: correctedSchema.optional(),
  /** The server's time for the version being corrected, which the correction must come after. */
  followsAt: z.number().optional(),
});

/** An outcome says what was done, so with one the text may be left blank. */
export const saysWhatWasDone = z.refine<{ text: string; outcome?: ServiceOutcome | null }>(
  ({ text, outcome }) => text !== "" || Boolean(outcome),
  { path: ["text"], error: () => t("Say what was done.") },
);

export const serviceEntrySchema = serviceEntryFields.check(saysWhatWasDone);
export type ServiceEntry = z.infer<typeof serviceEntrySchema>;

export const capturedServiceSchema = recordBase.extend({
  kind: z.literal("service"),
  /** A calendar day, as 2027-01-31, so that it is the same day in every time zone. */
  date: z.string(),
  /** For a back-dated entry: when `date` ended, in the company's time zone. */
  dayEndedAt: instant.nullable().default(null),
  type: serviceTypeSchema,
  costCents: z.number().nullable(),
  text: z.string(),
  photoKey: z.string().nullable(),
  setsInService: z.boolean(),
  outcome: serviceOutcomeSchema.nullable().default(null),
  corrects: correctedSchema.nullable().default(null),
});
export type CapturedService = z.infer<typeof capturedServiceSchema>;
type OrderedService = Ordered<CapturedService>;
type ServiceLog = readonly OrderedService[];

export const serviceActivitySchema = z.object({
  kind: z.literal("service"),
  type: serviceTypeSchema,
  costCents: z.number().nullable(),
  date: z.string().nullable().default(null),
  outcome: serviceOutcomeSchema.nullable().default(null),
  /** Set once the row shows a correction: the id of the original entry. */
  correctedId: z.string().nullable().default(null),
  /** The tools of a Save that had several. The row's own `toolId` is then null. */
  load: z
    .array(
      z.object({
        toolId: z.string(),
        outcome: serviceOutcomeSchema.nullable(),
        photoKeys: z.array(z.string()),
        text: z.string().nullable(),
      }),
    )
    .default([]),
});

/** When the day ended in the company's time zone, or null if it had not ended by then. */
export function endOfPastDay(day: string, now: number, timeZone: string | null): number | null {
  return day < dayIn(timeZone, now) ? startIn(timeZone, plusDays(day, 1)) : null;
}

/** The photo that a version shows, whether it is its own or was kept from an earlier one. */
export function shownPhotosOf({ photoKey, corrects }: CapturedService): string[] {
  const key = photoKey ?? corrects?.keptPhotoKey;
  return key ? [key] : [];
}

/** Versions with the same date share the time of the first, so mending a cost moves nothing. */
function firstWithSameDate(entry: OrderedService, versions: ServiceLog): OrderedService {
  return versions.find((version) => version.date === entry.date) ?? entry;
}

/** A back-dated entry takes effect on its own day, after that day's events that its author knew of. */
export function effectiveTimeOf(entry: OrderedService, versions: ServiceLog = []): number {
  const { corrects, date, dayEndedAt, followsAt, orderedAt } = firstWithSameDate(entry, versions);
  if (corrects?.date === date) return Math.min(corrects.effectiveAt, orderedAt);
  if (dayEndedAt === null) return orderedAt;
  const afterKnown = afterKnownEvents(dayEndedAt - millisecondsInDay, followsAt);
  return Math.min(afterKnown, dayEndedAt - 1, orderedAt);
}

/** The feed lists a back-dated entry at noon, which is the same day in its reader's time zone too. */
function listedTimeOf(entry: OrderedService, versions: ServiceLog): number {
  const { dayEndedAt, orderedAt } = firstWithSameDate(entry, versions);
  if (dayEndedAt === null) return effectiveTimeOf(entry, versions);
  return Math.min(dayEndedAt - millisecondsInDay / 2, orderedAt);
}

/** An entry with no outcome counts as passed, because the first release stored none. */
function passOf(entry: OrderedService): Pass | null {
  const { type, outcome, date: day } = entry;
  if (!isScheduledType(type) || outcome === "failed") return null;
  return { type, entryId: originalIdOf(entry), day };
}

/** The passes that a tool with this service log keeps. */
export function passesIn(log: ServiceLog): Pass[] {
  const counting = [...versionsByEntry(log).values()].flatMap((versions) => versions.slice(-1));
  return latestPasses(counting.flatMap((entry) => passOf(entry) ?? []));
}

function withPass(tool: Tool, entry: OrderedService): Tool {
  const pass = passOf(entry);
  return pass ? { ...tool, passes: latestPasses([...(tool.passes ?? []), pass]) } : tool;
}

/** A tool is in repair from the latest entry that sent it out, until it is handed on or fixed. */
export function applyServiceEntry(
  before: Tool,
  entry: OrderedService,
  versions: ServiceLog = [],
): Tool {
  const { type, outcome, setsInService, byMemberId, text } = entry;
  const at = effectiveTimeOf(entry, versions);
  const { seen, failed, fixedAt } = before.condition;
  const tool = withCondition(withPass(before, entry), {
    seen: laterOf(seen, { at, byMemberId, lat: null, lng: null }),
    failed: outcome === "failed" ? laterOf(failed, reportOf(entry, at, text)) : failed,
    fixedAt: outcome === "fixed" ? Math.max(at, fixedAt ?? 0) : fixedAt,
  });

  const sentOutAt = Math.max(tool.inServiceSince ?? 0, type === "repair" && setsInService ? at : 0);
  const isOut =
    sentOutAt > (tool.condition.fixedAt ?? 0) && sentOutAt >= (lastHandOverOf(tool)?.at ?? 0);
  const inServiceSince = isOut ? sentOutAt : null;
  return inServiceSince === tool.inServiceSince ? tool : withStatus({ ...tool, inServiceSince });
}

function versionsOf(entry: OrderedService, log: ServiceLog): OrderedService[] {
  return versionsByEntry([...log, entry]).get(originalIdOf(entry)) ?? [];
}

/**
 * Undoes what the entry did to the tool, then applies the latest version of every entry. The result
 * is always a new object: writing the tool is what makes two simultaneous corrections take turns.
 */
function applyCorrection(tool: Tool, correction: OrderedService, log: ServiceLog): Tool {
  const own = versionsOf(correction, log);
  const startTimes = own.flatMap((version) => [
    effectiveTimeOf(version),
    version.corrects?.effectiveAt,
  ]);
  const unlessOwn = (time: number | null): number | null =>
    startTimes.some((start) => start === time) ? null : time;
  const { failed, fixedAt } = tool.condition;
  const passes = (tool.passes ?? []).filter(({ entryId }) => entryId !== originalIdOf(correction));

  let after = withCondition(
    withStatus({ ...tool, passes, inServiceSince: unlessOwn(tool.inServiceSince) }),
    {
      failed: failed && unlessOwn(failed.at) ? failed : null,
      fixedAt: unlessOwn(fixedAt),
    },
  );
  for (const versions of versionsByEntry([...log, correction]).values()) {
    const latest = versions.at(-1);
    if (latest) after = applyServiceEntry(after, latest, versions);
  }
  return after;
}

function judgeServiceEntry(
  { corrects }: CapturedService,
  { tool, author }: JudgingFacts,
  log: ServiceLog | null,
): Decision {
  if (tool.status === "retired") return refusal("tool-retired");
  if (!corrects || !log) return APPLIED;

  const original = log.find((entry) => entry.id === corrects.id && !entry.corrects);
  if (!original) return refusal("unknown-entry");
  return mayChange(author, { createdBy: original.byMemberId }) ? APPLIED : refusal("not-own-entry");
}

export const serviceRules: RecordRules<
  ServiceEntry,
  CapturedService,
  z.infer<typeof serviceActivitySchema>
> = {
  collection: "serviceEntries",
  label: () => t("Service entry"),
  capture: ({ corrects = null, outcome = null, followsAt, ...entry }, stamp, _tool, timeZone) => ({
    ...entry,
    ...stamp,
    corrects,
    outcome,
    followsAt: followsAt ? Math.max(followsAt, stamp.followsAt ?? 0) : stamp.followsAt,
    dayEndedAt: endOfPastDay(entry.date, stamp.capturedAt, timeZone),
  }),
  photoKeysOf: ({ photoKey }) => (photoKey ? [photoKey] : []),
  textOf: (entry) => entry.text,
  destinationOf: () => null,
  holdersNamedBy: () => [],
  withHolders: (entry) => entry,
  needsLogSince: ({ corrects }) => (corrects ? 0 : null),
  judge: judgeServiceEntry,
  apply: (tool, entry, log) =>
    entry.corrects ? applyCorrection(tool, entry, log) : applyServiceEntry(tool, entry),
  activityOf(entry, _tool, log) {
    const versions = versionsOf(entry, log);
    if (entry.state !== "applied" || versions.at(-1) !== entry) return null;
    const { kind, type, costCents, date, outcome } = entry;
    return {
      kind,
      type,
      costCents,
      date,
      outcome,
      correctedId: entry.corrects?.id ?? null,
      happenedAt: listedTimeOf(entry, versions),
      photoKeys: shownPhotosOf(entry),
      load: [],
    };
  },
};
