import { z } from "zod";

import { type Directory, holderName } from "@/domain/holders/holder";
import type { CompanyView } from "@/domain/mirror/company-view";
import { compareText } from "@/domain/records/ordering";
import { fold } from "@/domain/tool-search";

import { SHOWN_STATUS_LABELS, shownStatusOf } from "./standing";
import { holderOf, type Tool } from "./tool";
import { withPaddedNumbers } from "./tool-list";
import { SHORT_LABELS, shortenCode, shownCodeOf } from "./tool-number";

type Names = Directory &
  Pick<CompanyView, "me" | "company" | "categories" | "syncStates" | "today">;

const sortColumnSchema = z.enum(["name", "number", "category", "holder", "status", "moved"]);
export type SortColumn = z.infer<typeof sortColumnSchema>;

function translated(labels: Record<string, () => string>): Map<string, string> {
  return new Map(Object.entries(labels).map(([key, label]) => [key, label()]));
}

/** Each column sorts by what its cells show. Labels are translated once, not once a tool. */
function sortValuesOf(names: Names): Record<SortColumn, (tool: Tool) => string | null> {
  const codeLabels = translated(SHORT_LABELS);
  const statusLabels = translated(SHOWN_STATUS_LABELS);
  return {
    name: (tool) => tool.name,
    number(tool) {
      const shown = shownCodeOf(tool);
      return shown && `${codeLabels.get(shown.field)} ${shortenCode(shown.code)}`;
    },
    category: (tool) => names.categories.get(tool.categoryId ?? "")?.name ?? null,
    holder: (tool) => (tool.holderId ? holderName(holderOf(tool), names, names.me.id) : null),
    status: (tool) => statusLabels.get(shownStatusOf(tool, names)) ?? null,
    moved: (tool) => tool.lastTransfer && tool.lastTransfer.orderedAt.toFixed(0),
  };
}

export interface ToolSort {
  column: SortColumn;
  direction: "ascending" | "descending";
}

/** A sort as it stands in a page's address. */
export interface SortAddress {
  sort?: SortColumn;
  order?: "descending";
}

/** Anyone can type an address, so an unknown column gives no sort. */
export function sortAt({ sort, order }: SortAddress): ToolSort | null {
  const column = sortColumnSchema.safeParse(sort).data;
  return column ? { column, direction: order === "descending" ? order : "ascending" } : null;
}

export function sortAddressOf({ column, direction }: ToolSort): SortAddress {
  return { sort: column, order: direction === "descending" ? direction : undefined };
}

/** Pressing the sorted column turns it round. Dates start with the newest. */
export function nextSort(sort: ToolSort | null, column: SortColumn): ToolSort {
  const startsDescending = column === "moved";
  const isDescending = sort?.column === column ? sort.direction === "ascending" : startsDescending;
  return { column, direction: isDescending ? "descending" : "ascending" };
}

/** Tools with nothing in the column come last either way. Equal ones keep their order. */
export function sortTools(tools: readonly Tool[], sort: ToolSort, names: Names): Tool[] {
  const sign = sort.direction === "ascending" ? 1 : -1;
  const valueOf = sortValuesOf(names)[sort.column];
  const filled: { tool: Tool; key: string }[] = [];
  const blank: Tool[] = [];
  for (const tool of tools) {
    const value = valueOf(tool);
    if (value === null) blank.push(tool);
    else filled.push({ tool, key: withPaddedNumbers(fold(value)) });
  }
  filled.sort((a, b) => sign * compareText(a.key, b.key));
  return filled.map(({ tool }) => tool).concat(blank);
}
