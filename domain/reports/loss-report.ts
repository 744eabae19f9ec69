import { clockTimeIn } from "@/domain/company/time-zone";
import { lastSeenAt } from "@/domain/counts/last-seen";
import { type Holder, holderName, whereabouts } from "@/domain/holders/holder";
import { dayOf, formatTime } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { NO_COORDINATES } from "@/domain/records/location";
import { amountsOf, balanceAt, describeHolders } from "@/domain/stock/amounts";
import { describeStock } from "@/domain/stock/stock";
import type { Sighting } from "@/domain/tools/condition";
import { type ToolCost, totalOf, wholeCostOf } from "@/domain/tools/cost";
import { SHOWN_STATUS_LABELS, worstStandingOf } from "@/domain/tools/standing";
import { isWith, RETIRE_REASON_LABELS, type Tool, toolCountText } from "@/domain/tools/tool";

import type { OfficeReport } from "./report";
import { REPORT_TITLES } from "./request";
import {
  byToolName,
  type ColumnOf,
  countFigure,
  identityColumns,
  knownTotalOf,
  moneyFigure,
  picturedToolSubject,
  type ReportFacts,
  tableOf,
} from "./table";

export interface LostTool {
  tool: Tool;
  cost: ToolCost;
  /** Where the record of its last sighting puts it. A service entry names no place. */
  seenWith: Holder | null;
  /** It is one holder's amount of a counted item. */
  isShare?: boolean;
}

function lastSightingOf(tool: Tool): Sighting | null {
  const { seen } = tool.condition;
  return seen?.at === lastSeenAt(tool) ? seen : null;
}

function positionOf(tool: Tool): string | null {
  const { lat, lng } = lastSightingOf(tool) ?? NO_COORDINATES;
  return lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function lastSeenColumns(facts: ReportFacts): ColumnOf<LostTool>[] {
  const { timeZone } = facts.company;
  function whenSeen(tool: Tool, write: (time: number) => string): string | null {
    const at = lastSeenAt(tool);
    return at === null ? null : write(clockTimeIn(timeZone, at));
  }
  return [
    { heading: t("Last seen"), format: "day", cell: ({ tool }) => whenSeen(tool, dayOf) },
    {
      heading: t("Time"),
      format: "text",
      below: "alone",
      cell: ({ tool }) => whenSeen(tool, formatTime),
    },
    {
      heading: t("Seen by"),
      format: "text",
      below: "withHeading",
      cell: ({ tool }) => {
        const seen = lastSightingOf(tool);
        return seen && holderName({ type: "member", id: seen.byMemberId }, facts);
      },
    },
    {
      heading: t("Where it was seen"),
      format: "text",
      cell: ({ seenWith }) => (seenWith?.id ? whereabouts(seenWith, facts) : null),
    },
    {
      heading: t("GPS"),
      format: "text",
      below: "withHeading",
      cell: ({ tool }) => positionOf(tool),
    },
  ];
}

/** A counted item's last sighting may have been of another holder's amount. */
function blankForShares(column: ColumnOf<LostTool>): ColumnOf<LostTool> {
  return { ...column, cell: (lost) => (lost.isShare ? null : column.cell(lost)) };
}

function lossColumns(facts: ReportFacts): ColumnOf<LostTool>[] {
  return [
    {
      heading: t("Status"),
      format: "text",
      cell: ({ tool }) =>
        tool.retirement
          ? RETIRE_REASON_LABELS[tool.retirement.reason]()
          : SHOWN_STATUS_LABELS[worstStandingOf(tool, facts)](),
    },
    {
      heading: t("Day of the loss"),
      format: "day",
      below: "alone",
      cell: ({ tool }) => tool.retirement?.loss?.day ?? null,
    },
    {
      heading: t("Case"),
      format: "text",
      below: "withHeading",
      cell: ({ tool }) => tool.retirement?.loss?.caseNumber ?? null,
    },
  ];
}

function subtitleOf(lost: readonly LostTool[]): string {
  const [caseNumber, ...others] = new Set(
    lost.map(({ tool }) => tool.retirement?.loss?.caseNumber),
  );
  return caseNumber && others.length === 0
    ? t("Case {{caseNumber}}", { caseNumber })
    : toolCountText(lost.length);
}

/** A stolen trailer's four cords are claimed, and not the forty that the company has. */
function shareAt(holder: Holder, lost: LostTool): LostTool {
  const { tool } = lost;
  if (!tool.stock || amountsOf(tool).length < 2 || !isWith(tool, holder)) return lost;
  const balance = balanceAt(tool, holder);
  const stock = { ...tool.stock, amount: balance.amount, balances: [balance] };
  const share = { ...tool, stock, holderType: holder.type, holderId: holder.id };
  return { ...lost, tool: share, isShare: true };
}

export function lossReport(
  picked: readonly LostTool[],
  facts: ReportFacts,
  pickedAt: Holder | null = null,
): OfficeReport {
  const lost = picked.map((each) => (pickedAt ? shareAt(pickedAt, each) : each));
  const { currency } = facts.company;
  const costOf = ({ tool, cost }: LostTool): number | null => wholeCostOf(tool, cost);
  const costs = lost.map(costOf);
  const total = knownTotalOf(costs);

  return {
    title: REPORT_TITLES.loss(),
    subtitle: subtitleOf(lost),
    currency,
    figures: [
      countFigure(t("Tools"), lost.length),
      moneyFigure(t("Purchase cost"), total, currency),
      countFigure(t("With no cost"), totalOf(costs).unknownCount),
    ],
    note: t("Costs are what was paid. A tool with no cost on record is not in the total."),
    hasPhotos: true,
    signers: [t("For the company")],
    ...tableOf(lost.sort(byToolName), picturedToolSubject, [
      ...identityColumns(),
      ...lossColumns(facts),
      {
        heading: t("Last holder"),
        format: "text",
        cell: ({ tool }) => describeHolders(tool, facts),
      },
      ...lastSeenColumns(facts).map(blankForShares),
      { heading: t("Purchase cost"), format: "money", cell: costOf, total },
      {
        heading: t("Amount"),
        format: "text",
        below: "alone",
        cell: ({ tool }) => tool.stock && describeStock(tool.stock),
      },
      {
        heading: t("Purchase date"),
        format: "day",
        below: "alone",
        cell: ({ cost }) => cost.purchasedOn,
      },
      { heading: t("Supplier"), format: "text", below: "alone", cell: ({ cost }) => cost.supplier },
    ]),
  };
}
