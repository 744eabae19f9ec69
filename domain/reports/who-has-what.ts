import { vendorReturnOf } from "@/domain/due/due";
import {
  type Holder,
  HOLDER_KINDS,
  HOLDER_RULES,
  holderName,
  isPerson,
  toHolder,
} from "@/domain/holders/holder";
import { holdingsOf } from "@/domain/holders/holdings";
import { t } from "@/domain/language/words";
import { amountAt } from "@/domain/stock/amounts";
import { describeStock } from "@/domain/stock/stock";
import { hasStanding, SHOWN_STATUS_LABELS, type Standing } from "@/domain/tools/standing";
import { holderOf, isWith, type Tool } from "@/domain/tools/tool";

import type { OfficeReport } from "./report";
import { REPORT_TITLES } from "./request";
import {
  type AboutTool,
  byToolName,
  type ColumnOf,
  compareNames,
  countFigure,
  identityColumns,
  picturedToolSubject,
  type ReportFacts,
  tableOf,
} from "./table";

/** Every person and place that has a tool, the one with the most first. */
export function holdersReport(tools: readonly Tool[], facts: ReportFacts): OfficeReport {
  const lines = HOLDER_KINDS.flatMap((type) =>
    Array.from(holdingsOf(tools, type), ([id, held]) => ({
      id,
      name: holderName({ type, id }, facts),
      kind: HOLDER_RULES[type].label(id, facts),
      count: held.length,
    })),
  ).sort((a, b) => b.count - a.count || compareNames(a.name, b.name));

  return {
    title: REPORT_TITLES.holders(),
    subtitle: t("All people and places"),
    currency: facts.company.currency,
    figures: [],
    note: t("A tool that a person has at a place is listed under both."),
    ...tableOf(lines, ({ id }) => ({ holderId: id }), [
      { heading: t("Holder"), format: "text", cell: ({ name }) => name },
      { heading: t("Kind"), format: "text", below: "alone", cell: ({ kind }) => kind },
      { heading: t("Tools"), format: "number", isCharted: true, cell: ({ count }) => count },
    ]),
  };
}

/** Nobody should sign for a tool without being told of these. */
const PROBLEMS: Standing[] = ["missing", "disputed", "in_service", "broken"];

function problemOf(tool: Tool, facts: ReportFacts): string | null {
  if (vendorReturnOf(tool)) return t("Returned to vendor");
  const standing = PROBLEMS.find((each) => hasStanding(tool, each, facts));
  return standing ? SHOWN_STATUS_LABELS[standing]() : null;
}

/** For a person, the place where they have the tool. For a place, the person who has it there. */
function otherHolderColumn(holder: Holder, facts: ReportFacts): ColumnOf<AboutTool> {
  return {
    heading: isPerson(holder) ? t("Project") : t("Holder"),
    format: "text",
    cell: ({ tool }) => {
      const other = isPerson(holder) ? toHolder("project", tool.atId) : holderOf(tool);
      return tool.atId && holderName(other, facts);
    },
  };
}

/** The sheet is handed to the crew to sign, so it has no costs. */
export function holderSheet(
  holder: Holder,
  tools: readonly Tool[],
  facts: ReportFacts,
): OfficeReport {
  const name = holderName(holder, facts);
  const lines = tools
    .filter((tool) => !tool.retirement && isWith(tool, holder))
    .map((tool) => ({ tool, problem: problemOf(tool, facts) }))
    .sort(byToolName);

  return {
    title: REPORT_TITLES.holders(),
    subtitle: name,
    currency: facts.company.currency,
    figures: [countFigure(t("Tools"), lines.length)],
    note: t("By signing, we agree that this list is right."),
    hasPhotos: true,
    signers: [isPerson(holder) ? name : t("Person in charge"), t("For the company")],
    ...tableOf(lines, picturedToolSubject, [
      ...identityColumns(),
      {
        heading: t("Amount"),
        format: "text",
        cell: ({ tool }) =>
          tool.stock ? describeStock({ amount: amountAt(tool, holder), unit: tool.stock.unit }) : 1,
      },
      otherHolderColumn(holder, facts),
      {
        heading: t("Problem"),
        format: "text",
        cell: ({ problem }) => problem,
        isWarning: ({ problem }) => problem !== null,
      },
    ]),
  };
}
