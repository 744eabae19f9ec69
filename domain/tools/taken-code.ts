import { CODE_LABELS, type ToolCode } from "./codes";
import type { Tool } from "./tool";

const LONGEST_QUOTED_CODE = 60;

/** A retired tool keeps its codes, and is not in the grid, so the user must be told where to look. */
export function nameAsOwner({ name, status }: Tool): string {
  return status === "retired" ? `${name} (retired)` : name;
}

export function alreadyOn({ field, code }: ToolCode, owner: string | undefined): string {
  const quoted =
    code.length > LONGEST_QUOTED_CODE ? `${code.slice(0, LONGEST_QUOTED_CODE)}…` : code;
  return `${CODE_LABELS[field]()} ${quoted} is already on ${owner}.`;
}
