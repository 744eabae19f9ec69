import { addDays } from "date-fns/addDays";
import { z } from "zod";

import { idField } from "@/domain/fields";
import { dayOf, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";

import type { ActivityKind } from "./activity";

export const kindGroupSchema = z.enum([
  "transfers",
  "checks",
  "added",
  "service",
  "notes",
  "stock",
  "edits",
  "retired",
]);
export type KindGroup = z.infer<typeof kindGroupSchema>;

export const KIND_GROUPS: Record<KindGroup, { label: () => string; kinds: ActivityKind[] }> = {
  transfers: {
    label: () => t("Transfers"),
    kinds: ["transfer", "correction", "request", "declined", "withdrawn", "refused"],
  },
  checks: { label: () => t("Problems and checks"), kinds: ["check", "count"] },
  added: { label: () => t("Added tools"), kinds: ["tool_added", "import"] },
  service: { label: () => t("Service"), kinds: ["service"] },
  notes: { label: () => t("Notes"), kinds: ["note"] },
  stock: { label: () => t("Stock"), kinds: ["stock"] },
  edits: { label: () => t("Edits"), kinds: ["edited", "field_set", "returnUpdate", "tagging"] },
  retired: { label: () => t("Retired and restored"), kinds: ["retired", "restored"] },
};

const dayField = z.iso
  .date({ error: () => t("Pick a day.") })
  .refine((day) => day >= "2000", { error: () => t("Pick a later day.") });

export const dayRangeSchema = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: () => t("This is before the first day."),
  });
export type DayRange = z.infer<typeof dayRangeSchema>;

/** It lives in the page's address, so a part that makes no sense is dropped. */
export const feedFilterSchema = z.object({
  recent: z.enum(["today", "week"]).optional().catch(undefined),
  from: dayField.optional().catch(undefined),
  to: dayField.optional().catch(undefined),
  kind: kindGroupSchema.optional().catch(undefined),
  /** The id of a person or a place. */
  holder: idField.optional().catch(undefined),
});
export type FeedFilter = z.infer<typeof feedFilterSchema>;

export interface FeedQuery {
  /** The time that rows are picked, ordered and grouped by. */
  clock: "at" | "happenedAt";
  since: number | null;
  before: number | null;
  kind: KindGroup | null;
}

function daysAfter(day: string, days: number): number {
  return addDays(startOf(day), days).getTime();
}

/**
 * With no dates the feed goes by arrival, so work that synced late shows at the top. Any dates go
 * by when things happened, so each row belongs to one day. Days are the viewer's own.
 */
export function feedQueryOf({ recent, from, to, kind }: FeedFilter, now: number): FeedQuery {
  const byDay = { clock: "happenedAt", before: null, kind: kind ?? null } as const;
  if (recent) return { ...byDay, since: daysAfter(dayOf(now), recent === "today" ? 0 : -6) };
  if (!from && !to) return { ...byDay, clock: "at", since: null };
  return { ...byDay, since: from ? startOf(from) : null, before: to ? daysAfter(to, 1) : null };
}
