import { dueOn, lastPassedOn } from "@/domain/due/due";
import { describeTimeLeft } from "@/domain/due/due-words";
import { SCHEDULED_TYPES, type ScheduledType } from "@/domain/due/schedule";
import { holderName } from "@/domain/holders/holder";
import { formatDate, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { SERVICE_TYPE_LABELS } from "@/domain/records/kinds/service-entry";
import { compareText } from "@/domain/records/ordering";
import { canFail } from "@/domain/records/service-log";
import type { Tool } from "@/domain/tools/tool";

import type { OfficeReport } from "./report";
import { REPORT_TITLES } from "./request";
import {
  byToolName,
  countFigure,
  groupedBy,
  type ReportFacts,
  tableOf,
  toolColumns,
  toolSubject,
} from "./table";
import type { WorkDone } from "./work-done";

/** The types of service that a tool passes or fails. */
export const INSPECTED_TYPES = SCHEDULED_TYPES.filter(canFail);

interface Result extends Pick<WorkDone, "date" | "outcome"> {
  /** Null for a date that came from an imported list. */
  byMemberId: string | null;
}

interface Line {
  tool: Tool;
  type: ScheduledType;
  last: Result | undefined;
  nextDay: string | null;
}

/** An import gives a tool its last date, and makes no service entry. */
function lastResultOf(tool: Tool, type: ScheduledType, logged?: WorkDone): Result | undefined {
  const date = lastPassedOn(tool, type);
  return date && date > (logged?.date ?? "") ? { date, outcome: null, byMemberId: null } : logged;
}

function linesOf(tool: Tool, work: readonly WorkDone[], { categories }: ReportFacts): Line[] {
  const latestFirst = [...work].sort(
    (a, b) => compareText(b.date, a.date) || b.effectiveAt - a.effectiveAt,
  );
  const allDue = dueOn(tool, categories);
  return INSPECTED_TYPES.flatMap((type) => {
    const logged = latestFirst.find((each) => each.type === type);
    const last = lastResultOf(tool, type, logged);
    const due = allDue.find(({ kind }) => kind === type);
    return last || due ? { tool, type, last, nextDay: due?.day ?? null } : [];
  });
}

function hasFailed({ last }: Line): boolean {
  return last?.outcome === "failed";
}

function resultOf({ last }: Line): string {
  if (!last) return t("None on record");
  // An import and the first release store no result.
  if (last.outcome === null) return t("No result noted");
  return last.outcome === "failed" ? t("Failed", { context: "inspection" }) : t("Passed");
}

function inspectorOf({ last }: Line, facts: ReportFacts): string | null {
  if (!last) return null;
  const { byMemberId: id } = last;
  return id ? holderName({ type: "member", id }, facts) : t("From an imported list");
}

/** Every tool in use that has had an inspection or calibration, or is meant to. */
export function inspectionRegister(
  tools: readonly Tool[],
  work: readonly WorkDone[],
  facts: ReportFacts,
): OfficeReport {
  const { company, today } = facts;
  const workByTool = groupedBy(work, ({ toolId }) => toolId);
  const lines = tools
    .filter(({ retirement }) => !retirement)
    .flatMap((tool) => linesOf(tool, workByTool.get(tool.id) ?? [], facts))
    .sort(byToolName);
  const isLate = ({ nextDay }: Line): boolean => nextDay !== null && nextDay < today;

  return {
    title: REPORT_TITLES.inspections(),
    subtitle: formatDate(startOf(today)),
    currency: company.currency,
    figures: [
      countFigure(t("Tools"), new Set(lines.map(({ tool }) => tool.id)).size),
      countFigure(t("Failed", { context: "several" }), lines.filter(hasFailed).length),
      countFigure(t("Overdue", { context: "several" }), lines.filter(isLate).length),
    ],
    note: t("The next date follows from the last pass, or from the tool's certificate."),
    ...tableOf(lines, toolSubject, [
      ...toolColumns(),
      { heading: t("Type"), format: "text", cell: ({ type }) => SERVICE_TYPE_LABELS[type]() },
      { heading: t("Last result"), format: "text", cell: resultOf, isWarning: hasFailed },
      { heading: t("Date"), format: "day", below: "alone", cell: ({ last }) => last?.date ?? null },
      {
        heading: t("Done by"),
        format: "text",
        cell: (line) => inspectorOf(line, facts),
      },
      { heading: t("Next date"), format: "day", cell: ({ nextDay }) => nextDay, isWarning: isLate },
      {
        heading: t("Time left"),
        format: "text",
        below: "alone",
        cell: ({ nextDay }) => nextDay && describeTimeLeft(nextDay, today),
      },
    ]),
  };
}
