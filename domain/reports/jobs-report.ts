import type { DayRange } from "@/domain/activity/filter";
import { holderName, isGone, toHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";

import type { JobUse } from "./job-use";
import type { OfficeReport } from "./report";
import { describeDayRange, REPORT_TITLES } from "./request";
import {
  byToolName,
  type ColumnOf,
  compareNames,
  groupedBy,
  type ReportFacts,
  type ReportTable,
  tableOf,
  toolColumns,
  toolSubject,
} from "./table";
import { costOfWork } from "./work-done";

type Usage = Pick<JobUse, "dayCount" | "repairs">;

interface JobLine extends Usage {
  jobId: string | null;
  name: string;
  toolCount: number;
}

function addedUp(all: readonly Usage[]): Usage {
  return {
    dayCount: all.reduce((sum, { dayCount }) => sum + dayCount, 0),
    repairs: all.flatMap(({ repairs }) => repairs),
  };
}

function countToolsUsed(uses: readonly JobUse[]): number {
  return new Set(uses.filter(({ dayCount }) => dayCount > 0).map(({ tool }) => tool.id)).size;
}

function dayColumn(total: Usage): ColumnOf<Usage> {
  return {
    heading: t("Tool-days"),
    format: "number",
    isCharted: true,
    cell: ({ dayCount }) => dayCount || null,
    total: total.dayCount,
  };
}

function repairColumns(total: Usage): ColumnOf<Usage>[] {
  const cost = ({ repairs }: Usage): number | null => costOfWork(repairs);
  const unknown = ({ repairs }: Usage): number =>
    repairs.filter(({ costCents }) => costCents === null).length;
  return [
    { heading: t("Repairs"), format: "money", cell: cost, total: cost(total) },
    {
      heading: t("With no cost"),
      format: "number",
      below: "withHeading",
      cell: unknown,
      total: unknown(total),
    },
  ];
}

function jobName(jobId: string | null, facts: ReportFacts): string {
  if (jobId === null) return t("Not on a job");
  const job = toHolder("project", jobId);
  const name = holderName(job, facts);
  return isGone(job, facts) ? t("{{name}} (archived)", { name }) : name;
}

function headOf(subtitle: string, { company }: ReportFacts): Omit<OfficeReport, keyof ReportTable> {
  return {
    title: REPORT_TITLES.jobs(),
    subtitle,
    currency: company.currency,
    figures: [],
    note: t(
      "A tool-day is one tool on a job for any part of a day, also when a person has it there. A repair goes to the job where the tool was when it was done. Counted items are in many places at once, so no job has their days or repairs.",
    ),
  };
}

export function jobsReport(
  uses: readonly JobUse[],
  days: DayRange,
  facts: ReportFacts,
): OfficeReport {
  const total = addedUp(uses);
  const lineOf = (jobId: string | null, name: string, own: readonly JobUse[]): JobLine => ({
    jobId,
    name,
    toolCount: countToolsUsed(own),
    ...addedUp(own),
  });
  const ofSingleTools = uses.filter(({ tool }) => !tool.stock);
  const ofCountedItems = uses.filter(({ tool }) => tool.stock);
  const lines = [...groupedBy(ofSingleTools, ({ jobId }) => jobId)]
    .map(([jobId, own]) => lineOf(jobId, jobName(jobId, facts), own))
    .sort((a, b) => b.dayCount - a.dayCount || compareNames(a.name, b.name));
  if (ofCountedItems.length > 0) lines.push(lineOf(null, t("Counted items"), ofCountedItems));

  return {
    ...headOf(describeDayRange(days), facts),
    ...tableOf(lines, ({ jobId }) => (jobId ? { holderId: jobId } : {}), [
      { heading: t("Job"), format: "text", cell: ({ name }) => name },
      dayColumn(total),
      {
        heading: t("Tools"),
        format: "number",
        cell: ({ toolCount }) => toolCount || null,
        total: countToolsUsed(uses),
      },
      ...repairColumns(total),
    ]),
  };
}

export function jobToolsReport(
  jobId: string,
  uses: readonly JobUse[],
  days: DayRange,
  facts: ReportFacts,
): OfficeReport {
  const lines = uses
    .filter((use) => use.jobId === jobId)
    .sort((a, b) => b.dayCount - a.dayCount || byToolName(a, b));
  const total = addedUp(lines);

  return {
    ...headOf(`${jobName(jobId, facts)} · ${describeDayRange(days)}`, facts),
    ...tableOf(lines, toolSubject, [...toolColumns(), dayColumn(total), ...repairColumns(total)]),
  };
}
