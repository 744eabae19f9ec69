import type { DayRange } from "@/domain/activity/filter";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";
import { compareText } from "@/domain/records/ordering";
import { NO_COST, type ToolCost, totalOf, wholeCostOf } from "@/domain/tools/cost";
import type { Tool } from "@/domain/tools/tool";

import type { OfficeReport } from "./report";
import { describeDayRange, REPORT_TITLES, type ServiceGrouping } from "./request";
import {
  byToolName,
  type ColumnOf,
  compareNames,
  countFigure,
  groupedBy,
  knownTotalOf,
  moneyFigure,
  type ReportFacts,
  type ReportTable,
  tableOf,
  toolColumns,
  toolSubject,
} from "./table";
import { costOfWork, datedWithin, type WorkDone } from "./work-done";

export interface ServiceHistory {
  work: readonly WorkDone[];
  /** At least the tools that the work was done on. */
  tools: readonly Tool[];
  costs: ReadonlyMap<string, ToolCost>;
}

interface Serviced {
  tool: Tool;
  purchaseCents: number | null;
  work: readonly WorkDone[];
}

type WithWork = Pick<Serviced, "work">;

function dearestFirst(a: WithWork, b: WithWork): number {
  return (costOfWork(b.work) ?? 0) - (costOfWork(a.work) ?? 0);
}

function workOn(serviced: readonly Serviced[]): WorkDone[] {
  return serviced.flatMap(({ work }) => work);
}

function workColumns(all: readonly Serviced[]): ColumnOf<WithWork>[] {
  const allWork = workOn(all);
  return [
    {
      heading: t("Service cost"),
      format: "money",
      isCharted: true,
      cell: ({ work }) => costOfWork(work),
      total: costOfWork(allWork),
    },
    {
      heading: t("Entries"),
      format: "number",
      cell: ({ work }) => work.length,
      total: allWork.length,
    },
  ];
}

function purchaseColumns(all: readonly Serviced[]): ColumnOf<{ serviced: readonly Serviced[] }>[] {
  const cost = (some: readonly Serviced[]): number | null =>
    knownTotalOf(some.map(({ purchaseCents }) => purchaseCents));
  const unknown = (some: readonly Serviced[]): number =>
    some.filter(({ purchaseCents }) => purchaseCents === null).length;
  return [
    {
      heading: t("Purchase cost"),
      format: "money",
      cell: ({ serviced }) => cost(serviced),
      total: cost(all),
    },
    {
      heading: t("With no cost"),
      format: "number",
      below: "withHeading",
      // For one tool, the empty cost says it all.
      cell: ({ serviced }) => (serviced.length > 1 ? unknown(serviced) : null),
      total: unknown(all),
    },
  ];
}

function tableByTool(all: readonly Serviced[]): ReportTable {
  const lines = all
    .map((one) => ({ ...one, serviced: [one] }))
    .sort((a, b) => dearestFirst(a, b) || byToolName(a, b));
  return tableOf(lines, toolSubject, [
    ...toolColumns(),
    ...workColumns(all),
    ...purchaseColumns(all),
  ]);
}

function tableByCategory(all: readonly Serviced[], facts: ReportFacts): ReportTable {
  const categoryOf = ({ tool }: Serviced): string =>
    facts.categories.get(survivingId(tool.categoryId ?? "", facts))?.name ?? t("No category");
  const lines = [...groupedBy(all, categoryOf)]
    .map(([name, serviced]) => ({ name, serviced, work: workOn(serviced) }))
    .sort((a, b) => dearestFirst(a, b) || compareNames(a.name, b.name));
  return tableOf(lines, () => ({}), [
    { heading: t("Category"), format: "text", cell: ({ name }) => name },
    ...workColumns(all),
    ...purchaseColumns(all),
  ]);
}

function tableByMonth(all: readonly Serviced[]): ReportTable {
  const toolMonths = all.flatMap((one) =>
    [...groupedBy(one.work, ({ date }) => date.slice(0, 7))].map(([month, work]) => ({
      ...one,
      month,
      work,
    })),
  );
  const lines = [...groupedBy(toolMonths, ({ month }) => month)]
    .map(([month, serviced]) => ({ month, serviced, work: workOn(serviced) }))
    .sort((a, b) => compareText(a.month, b.month));
  return tableOf(lines, () => ({}), [
    { heading: t("Month"), format: "month", cell: ({ month }) => month },
    ...workColumns(all),
    ...purchaseColumns(all),
  ]);
}

const TABLES = { tool: tableByTool, category: tableByCategory, month: tableByMonth };

export function serviceCostsReport(
  history: ServiceHistory,
  { days, by }: { days: DayRange; by: ServiceGrouping },
  facts: ReportFacts,
): OfficeReport {
  const { currency } = facts.company;
  const workByTool = groupedBy(datedWithin(history.work, days), ({ toolId }) => toolId);
  const serviced = history.tools.flatMap((tool) => {
    const work = workByTool.get(tool.id);
    const purchaseCents = wholeCostOf(tool, history.costs.get(tool.id) ?? NO_COST);
    return work ? { tool, work, purchaseCents } : [];
  });
  const costs = workOn(serviced).map(({ costCents }) => costCents);

  return {
    title: REPORT_TITLES.service(),
    subtitle: describeDayRange(days),
    currency,
    figures: [
      moneyFigure(t("Service cost"), knownTotalOf(costs), currency),
      countFigure(t("Tools serviced"), serviced.length),
      countFigure(t("Entries with no cost"), totalOf(costs).unknownCount),
    ],
    note: t(
      "Each entry counts on the day of the work, as last corrected. Purchase costs are those of the tools that were serviced.",
    ),
    ...TABLES[by](serviced, facts),
  };
}
