import { z } from "zod";

import { instant } from "@/domain/instant";
import { compareText } from "@/domain/records/ordering";

/*
 * What is known of a tool beside its holder. Each field is the latest event of its kind, so the order
 * in which events arrive plays no part. Whether the tool is broken or missing is worked out from them.
 */

/** Every phone keeps every tool, so a tool holds only the start of a comment. History has it whole. */
const QUOTED_LENGTH = 200;

const reportSchema = z.object({
  recordId: z.string(),
  at: instant,
  byMemberId: z.string(),
  text: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;

const sightingSchema = z.object({
  at: instant,
  byMemberId: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Sighting = z.infer<typeof sightingSchema>;

export const conditionSchema = z.object({
  /** A check that found it, a service entry, or a transfer that is not a correction. */
  seen: sightingSchema.nullable().default(null),
  reportedBroken: reportSchema.nullable().default(null),
  /** An inspection or calibration that it failed. */
  failed: reportSchema.nullable().default(null),
  /** A repair marked Fixed. */
  fixedAt: instant.nullable().default(null),
  /** A search that did not find it, by the `holderKey` of what was searched. */
  notFound: z.record(z.string(), reportSchema).optional(),
  /** By member id: that they had it, or with `deniedTransferId` that they never got it. */
  answers: z
    .record(z.string(), reportSchema.extend({ deniedTransferId: z.string().nullable() }))
    .optional(),
});
export type Condition = z.infer<typeof conditionSchema>;

export const NOTHING_KNOWN: Condition = conditionSchema.parse({});

export function reportOf(
  record: { id: string; byMemberId: string },
  at: number,
  text: string | null,
): Report {
  const quoted = [...(text ?? "")].slice(0, QUOTED_LENGTH).join("");
  return { recordId: record.id, at, byMemberId: record.byMemberId, text: quoted || null };
}

/** Of two events at the same moment, the same one wins whichever arrives first. */
export function laterOf<Event extends { at: number }>(
  known: Event | null | undefined,
  event: Event,
): Event {
  if (!known) return event;
  const isLater =
    (event.at - known.at || compareText(JSON.stringify(event), JSON.stringify(known))) > 0;
  return isLater ? event : known;
}

function after<Event extends { at: number }>(
  time: number,
  events: Record<string, Event> = {},
): Record<string, Event> | null {
  const later = Object.entries(events).filter(([, { at }]) => at > time);
  return later.length > 0 ? Object.fromEntries(later) : null;
}

/**
 * Drops the searches and answers that a later sighting or transfer has ended for good. Most tools have
 * none, and then leave the field out, because every phone holds every tool in memory.
 */
export function withoutEnded(condition: Condition, lastTransferAt: number): Condition {
  const { notFound: allSearches, answers: allAnswers, ...rest } = condition;
  const notFound = after(condition.seen?.at ?? 0, allSearches);
  const answers = after(lastTransferAt, allAnswers);
  return { ...rest, ...(notFound && { notFound }), ...(answers && { answers }) };
}

export function lastConditionEventAt({
  seen,
  notFound = {},
  reportedBroken,
  failed,
  fixedAt,
  answers = {},
}: Condition): number {
  const events = [
    seen,
    reportedBroken,
    failed,
    ...Object.values(notFound),
    ...Object.values(answers),
  ];
  return Math.max(fixedAt ?? 0, ...events.map((event) => event?.at ?? 0));
}
