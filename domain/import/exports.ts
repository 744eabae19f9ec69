import { type CsvCell, toCsv } from "@/domain/csv";
import { intervalOf, lastPassedOn, serviceDueOf } from "@/domain/due/due";
import { describeInterval } from "@/domain/due/interval";
import { SCHEDULED_TYPES } from "@/domain/due/schedule";
import { type Directory, holderName, isPerson } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { CompanyView } from "@/domain/mirror/company-view";
import { compareText } from "@/domain/records/ordering";
import { amountsOf } from "@/domain/stock/amounts";
import { NO_COST, type ToolCost } from "@/domain/tools/cost";
import { brokenReportOf, disputeOf, missingReportOf } from "@/domain/tools/problems";
import { SHOWN_STATUS_LABELS } from "@/domain/tools/standing";
import { holderOf, loanOf, type Tool, withStatus } from "@/domain/tools/tool";

import { EXPORT_FIELDS, type ExportField, exportHeadingOf, SERVICE_FIELDS } from "./columns";
import type { RowError, Sheet } from "./sheet";
import { statusCellOf } from "./status-cell";

type Names = Directory & Pick<CompanyView, "categories">;
/** A loan is part of a hand-over, so its `backBy` is there to be read, and no import takes it. */
type Cells = Partial<Record<ExportField | "backBy", CsvCell>>;

/** Any other column is left out when no tool has anything for it. */
const ALWAYS_EXPORTED: readonly (keyof Cells)[] = [
  "name",
  "category",
  "description",
  "brand",
  "model",
  "serialNumber",
  "internalNumber",
  "tagCode",
  "crewMember",
  "project",
  "stockAmount",
  "stockUnit",
  "reorderLevel",
  "status",
];

const PLACE_FIELDS = { job: "project", yard: "yard", vehicle: "vehicle" } as const;

function holderCellsOf(tool: Tool, names: Names): Cells {
  const holder = holderOf(tool);
  const place = names.projects.get(tool.atId ?? holder.id ?? "");
  return {
    crewMember: isPerson(holder) ? holderName(holder, names) : null,
    ...(place && { [PLACE_FIELDS[place.kind]]: place.name }),
  };
}

/** A category's interval is written on each of its tools, so that the file stands alone. */
function serviceCellsOf(tool: Tool, { categories }: Names): Cells {
  const cells: Cells = {};
  if (tool.stock) return cells;
  for (const type of SCHEDULED_TYPES) {
    const fields = SERVICE_FIELDS[type];
    const interval = intervalOf(tool, type, categories);
    cells[fields.interval] = interval && describeInterval(interval);
    cells[fields.last] = lastPassedOn(tool, type);
    cells[fields.next] = serviceDueOf(tool, type, categories)?.day;
  }
  return cells;
}

/** The status says "Broken", and the problem "The handle is cracked". */
function statusCellsOf(tool: Tool, splitNumber: number | null): Cells {
  const problems = [
    { label: SHOWN_STATUS_LABELS.missing, report: missingReportOf(tool) },
    { label: SHOWN_STATUS_LABELS.disputed, report: disputeOf(tool) },
    { label: SHOWN_STATUS_LABELS.broken, report: brokenReportOf(tool) },
  ].filter(({ report }) => report && tool.status !== "retired");
  const comments = new Set(problems.flatMap(({ report }) => report?.text ?? []));
  return {
    status: [statusCellOf(tool, splitNumber), ...problems.map(({ label }) => label())].join("; "),
    problem: [...comments].join("; "),
    lostOn: tool.retirement?.loss?.day,
    caseNumber: tool.retirement?.loss?.caseNumber,
  };
}

export function cellsOf(
  tool: Tool,
  cost: ToolCost,
  names: Names,
  splitNumber: number | null = null,
): Cells {
  return {
    ...tool,
    category: names.categories.get(tool.categoryId ?? "")?.name,
    ...holderCellsOf(tool, names),
    stockAmount: tool.stock?.amount,
    stockUnit: tool.stock?.unit,
    reorderLevel: tool.stock?.reorderLevel,
    ...statusCellsOf(tool, splitNumber),
    cost: cost.costCents === null ? null : cost.costCents / 100,
    purchasedOn: cost.purchasedOn,
    supplier: cost.supplier,
    rentedFrom: tool.rental?.vendor,
    returnBy: tool.rental?.returnBy,
    ...serviceCellsOf(tool, names),
    backBy: loanOf(tool)?.backBy,
  };
}

/** A counted item that is in several places as one tool for each, with that holder's amount. */
function partsOf(tool: Tool, names: Names): Tool[] {
  const { stock } = tool;
  const amounts = amountsOf(tool).sort(
    (a, b) =>
      b.amount - a.amount || compareText(holderName(a.holder, names), holderName(b.holder, names)),
  );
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

/** Has the columns that import reads, so an export can be imported as it is. `costs` is by tool id. */
export function inventoryCsv(
  tools: readonly Tool[],
  names: Names,
  costs: ReadonlyMap<string, ToolCost> = new Map(),
): string {
  const rows = tools.flatMap((tool, index) => {
    const parts = partsOf(tool, names);
    const splitNumber = parts.length > 1 ? index + 1 : null;
    return parts.map((part) => cellsOf(part, costs.get(part.id) ?? NO_COST, names, splitNumber));
  });
  const fields = [...EXPORT_FIELDS, "backBy" as const].filter(
    (field) => ALWAYS_EXPORTED.includes(field) || rows.some((cells) => (cells[field] ?? "") !== ""),
  );
  return toCsv([
    fields.map((field) => (field === "backBy" ? t("Back by") : exportHeadingOf(field))),
    ...rows.map((cells) => fields.map((field) => cells[field] ?? null)),
  ]);
}

/** The skipped rows under their own headings, ready to be mended and imported. */
export function skippedRowsCsv(sheet: Sheet, errors: readonly RowError[]): string {
  const cellsByRow = new Map(sheet.rows.map(({ row, cells }) => [row, cells]));
  return toCsv([
    [t("Row"), t("Reason"), ...sheet.headings],
    ...errors.map(({ row, message }) => [row, message, ...(cellsByRow.get(row) ?? [])]),
  ]);
}
