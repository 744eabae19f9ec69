import { z } from "zod";

import { type DayRange, dayRangeSchema } from "@/domain/activity/filter";
import { plusDays } from "@/domain/due/interval";
import { idField, optionalNameField } from "@/domain/fields";
import { formatDate, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { MAX_REPORT_PDF_PHOTOS } from "@/domain/limits";
import { serviceEntrySchema } from "@/domain/records/kinds/service-entry";

export const reportKindSchema = z.enum(["holders", "jobs", "service", "inspections", "loss"]);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const REPORT_TITLES: Record<ReportKind, () => string> = {
  holders: () => t("Who has what"),
  jobs: () => t("Use by job"),
  service: () => t("Service costs"),
  inspections: () => t("Inspection register"),
  loss: () => t("Loss report"),
};

export const serviceGroupingSchema = z.enum(["tool", "category", "month"]);
export type ServiceGrouping = z.infer<typeof serviceGroupingSchema>;

const reportDayField = serviceEntrySchema.shape.date;
const daysField = z.object({ from: reportDayField, to: reportDayField }).pipe(dayRangeSchema);

export const reportRequestSchema = z.discriminatedUnion("kind", [
  /** With a holder, it is that holder's sheet. */
  z.object({ kind: z.literal("holders"), holderId: idField.nullable() }),
  /** With a job, it lists that job's tools. */
  z.object({ kind: z.literal("jobs"), days: daysField, jobId: idField.nullable() }),
  z.object({ kind: z.literal("service"), days: daysField, by: serviceGroupingSchema }),
  z.object({ kind: z.literal("inspections") }),
  /** With neither tools nor a case, it has every tool that was retired as lost or stolen. */
  z.object({
    kind: z.literal("loss"),
    toolIds: z.array(idField).max(MAX_REPORT_PDF_PHOTOS).nullable(),
    caseNumber: optionalNameField,
    /** The holder from whose list the tools were picked. Of a counted item, only its amount was lost. */
    holderId: idField.nullable().default(null),
  }),
]);
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const periodSchema = z.enum(["this-month", "last-month", "this-year"]);
export type Period = z.infer<typeof periodSchema>;

/** It lives in the page's address, so a part that makes no sense is dropped. */
export const reportAddressSchema = z.object({
  report: reportKindSchema.optional().catch(undefined),
  holder: idField.optional().catch(undefined),
  period: periodSchema.optional().catch(undefined),
  from: z.iso.date().optional().catch(undefined),
  to: z.iso.date().optional().catch(undefined),
  by: serviceGroupingSchema.optional().catch(undefined),
  case: z.string().optional().catch(undefined),
  toolIds: z.array(idField).optional().catch(undefined),
});
export type ReportAddress = z.infer<typeof reportAddressSchema>;

/** Null when the address names its own days. */
export function periodAt({ report, period, from, to }: ReportAddress): Period | null {
  if (from && to) return null;
  return period ?? (report === "service" ? "this-year" : "this-month");
}

export function daysAt(address: ReportAddress, today: string): DayRange {
  const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`;
  switch (periodAt(address)) {
    case "this-month":
      return { from: firstOfMonth(today), to: today };
    case "last-month": {
      const to = plusDays(firstOfMonth(today), -1);
      return { from: firstOfMonth(to), to };
    }
    case "this-year":
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
    case null:
      return { from: address.from ?? today, to: address.to ?? today };
  }
}

export function requestAt(kind: ReportKind, address: ReportAddress, today: string): ReportRequest {
  switch (kind) {
    case "holders":
      return { kind, holderId: address.holder ?? null };
    case "jobs":
      return { kind, days: daysAt(address, today), jobId: address.holder ?? null };
    case "service":
      return { kind, days: daysAt(address, today), by: address.by ?? "tool" };
    case "inspections":
      return { kind };
    case "loss":
      return {
        kind,
        toolIds: address.toolIds ?? null,
        caseNumber: address.case ?? null,
        holderId: address.holder ?? null,
      };
  }
}

/** "Jan 1, 2027 – Jan 31, 2027". */
export function describeDayRange({ from, to }: DayRange): string {
  return [...new Set([from, to])].map((day) => formatDate(startOf(day))).join(" – ");
}
