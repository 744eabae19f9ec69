import type { Company } from "@/domain/company/company";
import type { Directory } from "@/domain/holders/holder";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import type { Category } from "@/domain/tools/category";
import { totalOf } from "@/domain/tools/cost";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { wholeNumberOf } from "@/domain/tools/tool-number";

import {
  type Cell,
  formatCell,
  type OfficeReport,
  type ReportColumn,
  type ReportFigure,
  type ReportRow,
} from "./report";

// The parts that every report is built from.

export interface ReportFacts extends Directory {
  company: Company;
  categories: ReadonlyMap<string, Category>;
  now: number;
  /** In the company's time zone. */
  today: string;
}

export interface ColumnOf<Line> extends ReportColumn {
  cell: (line: Line) => Cell;
  isWarning?: (line: Line) => boolean;
  total?: Cell;
}

type Subject = Pick<ReportRow, "toolId" | "holderId" | "photoKey">;

export type ReportTable = Pick<OfficeReport, "columns" | "rows" | "total">;

export function tableOf<Line>(
  lines: readonly Line[],
  subjectOf: (line: NoInfer<Line>) => Subject,
  columns: readonly ColumnOf<NoInfer<Line>>[],
): ReportTable {
  const hasTotal = lines.length > 0 && columns.some(({ total }) => total !== undefined);
  const totals = columns.slice(1).map(({ total = "" }) => total);
  return {
    columns: columns.map(({ cell, isWarning, total, ...column }) => column),
    rows: lines.map((line) => ({
      ...subjectOf(line),
      cells: columns.map(({ cell }) => cell(line)),
      warnings: columns.flatMap(({ isWarning }, position) => (isWarning?.(line) ? position : [])),
    })),
    total: hasTotal ? { cells: [t("Total"), ...totals], warnings: [] } : null,
  };
}

export interface AboutTool {
  tool: Tool;
}

export function toolSubject({ tool }: AboutTool): Subject {
  return { toolId: tool.id };
}

export function picturedToolSubject({ tool }: AboutTool): Subject {
  return { toolId: tool.id, photoKey: coverKeyOf(tool) };
}

/** The name, and whichever code tells the tool from others of that name. */
export function toolColumns(): ColumnOf<AboutTool>[] {
  return [
    { heading: t("Tool"), format: "text", cell: ({ tool }) => tool.name },
    { heading: t("Code"), format: "text", below: "alone", cell: ({ tool }) => wholeNumberOf(tool) },
  ];
}

/** All that a stranger needs to recognise the tool. */
export function identityColumns(): ColumnOf<AboutTool>[] {
  return [
    { heading: t("Tool"), format: "text", cell: ({ tool }) => tool.name },
    {
      heading: t("Brand and model"),
      format: "text",
      below: "alone",
      cell: ({ tool }) => [tool.brand, tool.model].filter(Boolean).join(" ") || null,
    },
    { heading: t("Serial"), format: "text", cell: ({ tool }) => tool.serialNumber },
    {
      heading: t("Number"),
      format: "text",
      below: "withHeading",
      cell: ({ tool }) => tool.internalNumber,
    },
    { heading: t("Tag"), format: "text", below: "withHeading", cell: ({ tool }) => tool.tagCode },
  ];
}

export const compareNames = new Intl.Collator("en", { numeric: true }).compare;

export function byToolName(a: AboutTool, b: AboutTool): number {
  return (
    compareNames(a.tool.name, b.tool.name) ||
    compareNames(a.tool.internalNumber ?? "", b.tool.internalNumber ?? "")
  );
}

export function groupedBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Null if none of the costs is known, because that is not a cost of zero. */
export function knownTotalOf(costs: readonly (number | null)[]): number | null {
  const { cents, unknownCount } = totalOf(costs);
  return unknownCount === costs.length ? null : cents;
}

export function countFigure(label: string, count: number): ReportFigure {
  return { label, value: formatNumber(count) };
}

export function moneyFigure(label: string, cents: number | null, currency: string): ReportFigure {
  return { label, value: formatCell(cents, "money", currency) };
}
