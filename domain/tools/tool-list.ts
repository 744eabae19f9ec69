import { compareText } from "@/domain/records/ordering";

import type { Tool } from "./tool";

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

function merged(sorted: readonly Tool[], added: Tool[]): Tool[] {
  added.sort(byName);
  if (sorted.length === 0) return added;

  const result: Tool[] = [];
  let taken = 0;
  for (const tool of added) {
    const place = placeOf(sorted, tool);
    for (const earlier of sorted.slice(taken, place)) result.push(earlier);
    result.push(tool);
    taken = place;
  }
  return result.concat(sorted.slice(taken));
}

/** A list sorted by name, with some of its tools changed or added. The rest keep their identity. */
export function withChanges(
  sorted: readonly Tool[],
  changes: readonly ToolChange[],
): readonly Tool[] {
  if (changes.length === 0) return sorted;

  const result = sorted.slice();
  const renamed = new Set<Tool>();
  const unplaced: Tool[] = [];
  for (const { before, after } of changes) {
    if (before && byName(before, after) === 0) {
      result[placeOf(sorted, before)] = after;
      continue;
    }
    if (before) renamed.add(before);
    unplaced.push(after);
  }
  if (unplaced.length === 0) return result;

  const staying = result.filter((tool) => !renamed.has(tool));
  return merged(staying, unplaced);
}
