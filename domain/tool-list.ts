import { compareText } from "./ordering";
import type { Tool } from "./tool";

/** Past this many changes, sorting again is quicker than moving each tool to its place. */
const FEW = 50;

export interface ToolChange {
  before: Tool | undefined;
  after: Tool;
}

function byName(a: Tool, b: Tool): number {
  return (
    compareText(a.nameLower, b.nameLower) ||
    compareText(a.internalNumber ?? "", b.internalNumber ?? "") ||
    compareText(a.id, b.id)
  );
}

function placeOf(sorted: readonly Tool[], tool: Tool): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const other = sorted[middle];
    if (other && byName(other, tool) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A list sorted by name, with some of its tools changed or added. The rest keep their identity. */
export function withChanges(
  sorted: readonly Tool[],
  changes: readonly ToolChange[],
): readonly Tool[] {
  if (changes.length === 0) return sorted;

  if (changes.length > FEW) {
    const replaced = new Set(changes.map(({ before }) => before));
    const kept = sorted.filter((tool) => !replaced.has(tool));
    return kept.concat(changes.map(({ after }) => after)).sort(byName);
  }

  const result = sorted.slice();
  for (const { before, after } of changes) {
    if (before) result.splice(placeOf(result, before), 1);
    result.splice(placeOf(result, after), 0, after);
  }
  return result;
}
