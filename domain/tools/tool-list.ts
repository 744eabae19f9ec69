import { compareText } from "@/domain/records/ordering";

import type { Tool } from "./tool";

export interface ToolChange {
  before: Tool | undefined;
  after: Tool;
}

/** Enough for a time in milliseconds, and for the longest code that a row shows whole. */
const NUMBER_WIDTH = 16;

/** Text that sorts as people count: Drill 2 before Drill 10. */
export function withPaddedNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

/** Padding a name for each comparison would make a large company's start-up several times slower. */
const paddedNames = new Map<string, string>();

function paddedName(name: string): string {
  let padded = paddedNames.get(name);
  if (padded === undefined) {
    padded = withPaddedNumbers(name);
    paddedNames.set(name, padded);
  }
  return padded;
}

/** The shorter number comes first, which puts T-9 before T-10. */
function byInternalNumber(a: Tool, b: Tool): number {
  const first = a.internalNumber ?? "";
  const second = b.internalNumber ?? "";
  return first.length - second.length || compareText(first, second) || compareText(a.id, b.id);
}

function byName(a: Tool, b: Tool): number {
  return compareText(paddedName(a.nameLower), paddedName(b.nameLower)) || byInternalNumber(a, b);
}

/** The order of `byName` in fewer comparisons, since many tools share a name. */
function sortedByName(tools: Tool[]): Tool[] {
  const namesakes = new Map<string, Tool[]>();
  for (const tool of tools) {
    const name = paddedName(tool.nameLower);
    const group = namesakes.get(name);
    if (group) group.push(tool);
    else namesakes.set(name, [tool]);
  }
  const names = [...namesakes.keys()].sort();
  return names.flatMap((name) => namesakes.get(name)?.sort(byInternalNumber) ?? []);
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

function merged(sorted: readonly Tool[], unsorted: Tool[]): Tool[] {
  const added = sortedByName(unsorted);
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
