import { DEFAULT_CURRENCY } from "@/domain/company/currency";
import { type Choices, NO_CHOICES } from "@/domain/import/choices";
import type { ImportedTool } from "@/domain/import/imported-tool";
import type { RowError } from "@/domain/import/sheet";
import { startOf } from "@/domain/language/dates";
import type { Mirror } from "@/domain/mirror/mirror";
import { claimOf, codesOf, codesOnlyOn, type ToolCode } from "@/domain/tools/codes";
import { NO_COST, type ToolCost } from "@/domain/tools/cost";
import { alreadyOn, asCodeOwner } from "@/domain/tools/taken-code";
import type { Tool } from "@/domain/tools/tool";

import { applyCost, applyRow, type ImportContext, newIdentityIn } from "./apply-row";
import { type CellChange, changesBetween } from "./changes";
import { codeOwnersAmong, type Inventory, matchRows } from "./match-rows";
import { type CompanyNames, namesFor } from "./names";

export type RowMark = "new" | "changed" | "same";

export interface PlannedRow {
  tool: ImportedTool;
  mark: RowMark;
  /** The tool that the row stands for. A new row has one only if an undo removed it. */
  toolId: string | null;
  changes: CellChange[];
}

/** What importing some rows would do to a company. */
export interface ImportPlan {
  rows: PlannedRow[];
  /** Rows with a code that belongs to another tool. */
  errors: RowError[];
  /** When an import last wrote any of the tools that the rows were matched with, or 0. */
  lastImportAt: number;
}

/** `own` is the tool that the row stands for, and `owners` is by the `claimOf` of each code. */
function takenCodesOf(
  row: ImportedTool,
  own: Tool | undefined,
  owners: ReadonlyMap<string, Tool>,
): { code: ToolCode; owner: Tool }[] {
  const codes = own ? codesOnlyOn({ ...own, ...newIdentityIn(row, own) }, own) : codesOf(row);
  return codes.flatMap((code) => {
    const owner = owners.get(claimOf(code));
    return owner ? { code, owner } : [];
  });
}

export function takenCodeError(
  row: ImportedTool,
  own: Tool | undefined,
  owners: ReadonlyMap<string, Tool>,
): RowError | null {
  const [taken] = takenCodesOf(row, own, owners);
  return taken ? { row: row.row, message: alreadyOn(taken.code, asCodeOwner(taken.owner)) } : null;
}

function planUpdate(
  row: ImportedTool,
  tool: Tool,
  cost: ToolCost,
  context: ImportContext,
  currency: string,
): PlannedRow {
  const planned = { tool: row, toolId: tool.id };
  const after = { tool: applyRow(tool, row, context), cost: applyCost(cost, row) };
  if (after.tool === tool && after.cost === cost) return { ...planned, mark: "same", changes: [] };

  const changes = changesBetween({ tool, cost }, after, context.names, currency);
  return { ...planned, mark: "changed", changes };
}

/** A plan stores nothing, so it needs no real author, time or ids. */
function trialContext(
  rows: readonly ImportedTool[],
  company: CompanyNames,
  today: string,
): ImportContext {
  let idCount = 0;
  const names = namesFor(rows, company, { companyId: "", userId: "" }, () => `new/${idCount++}`);
  return { names, byMemberId: "", at: startOf(today), today };
}

function withoutTakenCodes(
  rows: readonly ImportedTool[],
  inventory: Inventory,
  context: ImportContext,
): ImportedTool[] {
  const matches = matchRows(rows, inventory, context);
  const owners = codeOwnersAmong(inventory.tools);
  return rows.map((row) => {
    const mended = { ...row };
    for (const { code } of takenCodesOf(row, matches.get(row), owners)) mended[code.field] = null;
    return mended;
  });
}

export function planImport(
  given: readonly ImportedTool[],
  inventory: Inventory & CompanyNames & Pick<Mirror, "company" | "undoneTools">,
  today: string,
  { dropsRepeatedCodes }: Pick<Choices, "dropsRepeatedCodes"> = NO_CHOICES,
): ImportPlan {
  const context = trialContext(given, inventory, today);
  const rows = dropsRepeatedCodes ? withoutTakenCodes(given, inventory, context) : given;
  const currency = inventory.company?.currency ?? DEFAULT_CURRENCY;
  const matches = matchRows(rows, inventory, context);
  const formerTools = matchRows(
    rows.filter((row) => !matches.has(row)),
    { ...inventory, tools: [...inventory.undoneTools.values()] },
    context,
  );
  const owners = codeOwnersAmong(inventory.tools);
  const lastImportAt = inventory.tools.reduce(
    (last, { importedAt = 0 }) => Math.max(last, importedAt),
    0,
  );
  const plan: ImportPlan = { rows: [], errors: [], lastImportAt };
  for (const row of rows) {
    const tool = matches.get(row);
    const error = takenCodeError(row, tool, owners);
    if (error) {
      plan.errors.push(error);
    } else if (tool) {
      plan.rows.push(
        planUpdate(row, tool, inventory.costs.get(tool.id) ?? NO_COST, context, currency),
      );
    } else {
      const toolId = formerTools.get(row)?.id ?? null;
      plan.rows.push({ tool: row, mark: "new", toolId, changes: [] });
    }
  }
  return plan;
}

export function countMarked(rows: readonly PlannedRow[], wanted: RowMark): number {
  return rows.filter(({ mark }) => mark === wanted).length;
}
