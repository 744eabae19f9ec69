import { holderName } from "@/domain/holders/holder";
import type { Mirror } from "@/domain/mirror/mirror";
import { compareText } from "@/domain/records/ordering";
import { fold } from "@/domain/tool-search";

import { holderOf, STATUS_LABELS, type Tool } from "./tool";
import { toolNumberOf } from "./tool-number";

type Names = Pick<Mirror, "members" | "projects" | "categories">;

/** Enough for a time in milliseconds, and for the longest code that a row shows whole. */
const NUMBER_WIDTH = 16;

const SORT_VALUES = {
  name: (tool) => tool.name,
  number: (tool) => toolNumberOf(tool),
  category: (tool, { categories }) => categories.get(tool.categoryId ?? "")?.name ?? null,
  holder: (tool, names) => (tool.holderId ? holderName(holderOf(tool), names) : null),
  status: (tool) => STATUS_LABELS[tool.status],
  moved: (tool) => tool.lastTransfer && tool.lastTransfer.orderedAt.toFixed(0),
} satisfies Record<string, (tool: Tool, names: Names) => string | null>;

export type SortColumn = keyof typeof SORT_VALUES;

export interface ToolSort {
  column: SortColumn;
  direction: "ascending" | "descending";
}

/** Pressing the sorted column turns it round. Dates start with the newest. */
export function nextSort(sort: ToolSort | null, column: SortColumn): ToolSort {
  const startsDescending = column === "moved";
  const isDescending = sort?.column === column ? sort.direction === "ascending" : startsDescending;
  return { column, direction: isDescending ? "descending" : "ascending" };
}

/** Pads numbers, so that "No. 9" comes before "No. 10". */
function sortKeyOf(value: string): string {
  return fold(value).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

/** Tools with nothing in the column come last either way. Equal ones keep their order. */
export function sortTools(tools: readonly Tool[], sort: ToolSort, names: Names): Tool[] {
  const sign = sort.direction === "ascending" ? 1 : -1;
  const filled: { tool: Tool; key: string }[] = [];
  const blank: Tool[] = [];
  for (const tool of tools) {
    const value = SORT_VALUES[sort.column](tool, names);
    if (value === null) blank.push(tool);
    else filled.push({ tool, key: sortKeyOf(value) });
  }
  filled.sort((a, b) => sign * compareText(a.key, b.key));
  return filled.map(({ tool }) => tool).concat(blank);
}
