import { type CsvCell, toCsv } from "@/domain/csv";
import { type Directory, holderName, isPerson } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { CompanyView } from "@/domain/mirror/company-view";
import { amountsOf } from "@/domain/stock/amounts";
import { brokenReportOf, disputeOf, missingReportOf } from "@/domain/tools/problems";
import { SHOWN_STATUS_LABELS } from "@/domain/tools/standing";
import { holderOf, type Tool, withStatus } from "@/domain/tools/tool";

import { EXPORT_FIELDS, type ExportField, exportHeadingOf } from "./columns";
import type { RowError, Sheet } from "./sheet";
import { statusCellOf } from "./status-cell";

type Names = Directory & Pick<CompanyView, "categories">;

function cellsOf(
  tool: Tool,
  names: Names,
  splitNumber: number | null,
): Partial<Record<ExportField, CsvCell>> {
  const holder = holderName(holderOf(tool), names);
  return {
    ...tool,
    category: names.categories.get(tool.categoryId ?? "")?.name ?? null,
    crewMember: isPerson(holderOf(tool)) ? holder : null,
    project:
      tool.holderType === "project" ? holder : (names.projects.get(tool.atId ?? "")?.name ?? null),
    stockAmount: tool.stock?.amount ?? null,
    stockUnit: tool.stock?.unit ?? null,
    reorderLevel: tool.stock?.reorderLevel ?? null,
    status: statusCellOf(tool, splitNumber),
  };
}

/** A counted item that is in several places as one tool for each, with that holder's amount. */
function partsOf(tool: Tool): Tool[] {
  const { stock } = tool;
  const amounts = amountsOf(tool);
  if (!stock || amounts.length < 2) return [tool];
  return amounts.map(({ holder, amount }) =>
    withStatus({
      ...tool,
      holderType: holder.type,
      holderId: holder.id,
      stock: { ...stock, amount },
    }),
  );
}

/** "Broken: The handle is cracked". */
function problemCellOf(tool: Tool): string {
  if (tool.status === "retired") return "";
  const reports = [
    { label: SHOWN_STATUS_LABELS.missing, report: missingReportOf(tool) },
    { label: SHOWN_STATUS_LABELS.disputed, report: disputeOf(tool) },
    { label: SHOWN_STATUS_LABELS.broken, report: brokenReportOf(tool) },
  ];
  return reports
    .flatMap(({ label, report }) =>
      report ? [label(), report.text].filter(Boolean).join(": ") : [],
    )
    .join("; ");
}

/** Has the columns that import reads, so an export can be imported as it is. Problems get one more. */
export function inventoryCsv(tools: readonly Tool[], names: Names): string {
  const headings = EXPORT_FIELDS.map(exportHeadingOf);
  const hasProblems = tools.some(problemCellOf);
  const lines = tools
    .map(partsOf)
    .flatMap((parts, index) =>
      parts.map((tool) => ({ tool, splitNumber: parts.length > 1 ? index + 1 : null })),
    );
  const rows = lines.map(({ tool, splitNumber }) => {
    const cells = cellsOf(tool, names, splitNumber);
    const row = EXPORT_FIELDS.map((field) => cells[field] ?? null);
    return hasProblems ? [...row, problemCellOf(tool)] : row;
  });
  return toCsv([hasProblems ? [...headings, t("Problem")] : headings, ...rows]);
}

/** The skipped rows under their own headings, ready to be mended and imported. */
export function skippedRowsCsv(sheet: Sheet, errors: readonly RowError[]): string {
  const cellsByRow = new Map(sheet.rows.map(({ row, cells }) => [row, cells]));
  return toCsv([
    [t("Row"), t("Problem"), ...sheet.headings],
    ...errors.map(({ row, message }) => [row, message, ...(cellsByRow.get(row) ?? [])]),
  ]);
}
