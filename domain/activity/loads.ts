import type { Activity } from "./activity";

/** A row about a hand-over: one that was made, asked for, turned down or called off. */
export type HandOverRow = Extract<Activity, { decidedBy: unknown }>;

/** Whether the row opens to a list of tools. A whole count does, however few it has. */
export function isLoad(row: Activity): boolean {
  if (row.kind === "count") return row.toolId === null;
  return "load" in row && row.load.length > 1;
}

/** A load as one row for each of its tools. Any other row comes back alone. */
export function splitByTool(row: Activity): Activity[] {
  if (!("load" in row) || row.load.length === 0) return [row];
  return row.load.map((part) => ({ ...row, ...part, id: `${row.id}/${part.toolId}`, load: [] }));
}
