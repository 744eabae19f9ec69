import { type Directory, holderName, toHolder } from "@/domain/holders/holder";
import { IMPORT_FIELDS, type ImportField } from "@/domain/import/columns";
import { cellsOf } from "@/domain/import/exports";
import { formatCents } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { describeHolders } from "@/domain/stock/amounts";
import type { ToolCost } from "@/domain/tools/cost";
import { brokenReportOf, isMissing } from "@/domain/tools/problems";
import { SHOWN_STATUS_LABELS } from "@/domain/tools/standing";
import { RETIRE_REASON_LABELS, STATUS_LABELS, type Tool } from "@/domain/tools/tool";

import type { CompanyNames } from "./names";

/** In words for the review, with "" where there is nothing. */
export interface CellChange {
  field: ImportField;
  before: string;
  after: string;
}

/** Several columns can fill one thing, whose change is listed once. */
const LISTED_UNDER: Partial<Record<ImportField, ImportField>> = {
  crewMember: "holder",
  project: "holder",
  yard: "holder",
  vehicle: "holder",
  extra: "description",
};

const COMPARED_FIELDS = IMPORT_FIELDS.filter((field) => !LISTED_UNDER[field]);

/** The change that a column with this meaning has a part in. */
export function changeIn(
  field: ImportField,
  changes: readonly CellChange[],
): CellChange | undefined {
  return changes.find((change) => change.field === (LISTED_UNDER[field] ?? field));
}

function holderTextOf(tool: Tool, directory: Directory): string {
  const place = tool.atId && holderName(toHolder("project", tool.atId), directory);
  return [describeHolders(tool, directory), place].filter(Boolean).join(" · ");
}

function statusTextOf(tool: Tool): string {
  if (tool.retirement) return RETIRE_REASON_LABELS[tool.retirement.reason]();
  const problems = [
    isMissing(tool) && SHOWN_STATUS_LABELS.missing(),
    tool.status === "in_service" && STATUS_LABELS.in_service(),
    brokenReportOf(tool) && SHOWN_STATUS_LABELS.broken(),
  ];
  return problems.filter(Boolean).join(" · ") || t("Nothing wrong");
}

interface CostedTool {
  tool: Tool;
  cost: ToolCost;
}

export function changesBetween(
  before: CostedTool,
  after: CostedTool,
  names: CompanyNames,
  currency: string,
): CellChange[] {
  const directory = { ...names, sameAs: new Map() };
  const textsOf = ({ tool, cost }: CostedTool): Partial<Record<ImportField, unknown>> => ({
    ...cellsOf(tool, cost, directory),
    holder: holderTextOf(tool, directory),
    status: statusTextOf(tool),
    cost: cost.costCents === null ? null : formatCents(cost.costCents, currency),
  });
  const [was, now] = [textsOf(before), textsOf(after)];
  return COMPARED_FIELDS.map((field) => ({
    field,
    before: String(was[field] ?? ""),
    after: String(now[field] ?? ""),
  })).filter((change) => change.before !== change.after);
}
