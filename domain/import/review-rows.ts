import type { CellWarning } from "./cells/row-cells";
import type { ImportPlan, PlannedRow } from "./merge/plan";
import type { ImportPreview } from "./preview";
import type { RowError, Sheet, SheetRow } from "./sheet";

/** A row of the sheet, with what an import would do with it. */
export interface ReviewRow extends Omit<SheetRow, "fault"> {
  /** Null if it is skipped. The rows of one counted item share it. */
  planned: PlannedRow | null;
  skip: { kind: "error" | "unticked"; message: string } | null;
  warnings: CellWarning[];
}

export function reviewRowsOf(
  sheet: Sheet,
  preview: ImportPreview,
  plan: ImportPlan | null,
): ReviewRow[] {
  const planned = new Map(plan?.rows.map((each) => [each.tool.row, each]));
  const rows = new Map<number, ReviewRow>(
    sheet.rows.map(({ row, cells }) => [
      row,
      {
        row,
        cells,
        planned: planned.get(preview.firstRows.get(row) ?? row) ?? null,
        skip: null,
        warnings: [],
      },
    ]),
  );
  function skip(kind: "error" | "unticked", skipped: readonly RowError[]): void {
    for (const { row, message } of skipped) {
      const found = rows.get(row);
      if (found) found.skip = { kind, message };
    }
  }
  skip("unticked", preview.unticked);
  skip("error", [...preview.errors, ...(plan?.errors ?? [])]);
  for (const [row, first] of preview.firstRows) {
    const message = rows.get(first)?.skip?.message;
    if (message) skip("error", [{ row, message }]);
  }
  for (const warning of preview.warnings) rows.get(warning.row)?.warnings.push(warning);
  return [...rows.values()];
}

/** The new tools that take a place under the plan's limit, in the sheet's order. */
export function toolsNeedingPlaces(rows: readonly ReviewRow[]): PlannedRow[] {
  const planned = new Set(rows.flatMap((row) => row.planned ?? []));
  return [...planned].filter(({ mark, tool }) => mark === "new" && !tool.status?.retiredAs);
}

/** The rows to untick so that the rest fit in this many places. */
export function rowsPastLimit(rows: readonly ReviewRow[], places: number): number[] {
  const surplus = new Set(toolsNeedingPlaces(rows).slice(places));
  return rows.filter(({ planned }) => planned && surplus.has(planned)).map(({ row }) => row);
}
