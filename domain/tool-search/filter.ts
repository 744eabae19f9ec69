import type { Directory, Holder } from "@/domain/holders/holder";
import { isLowStock } from "@/domain/stock/stock";
import { isWith, needsHolder, type Tool, type ToolStatus } from "@/domain/tools/tool";

/** Each part that is set narrows the list, except `showRetired`, which widens it. */
export interface ToolFilter {
  text: string;
  categoryId: string | null;
  /** A tool has one holder, so the crew chip, the project chip and "With me" share this. */
  holder: Holder | null;
  status: ToolStatus | null;
  showRetired: boolean;
  lowStock: boolean;
  needsHolder: boolean;
}

export const NO_FILTER: ToolFilter = {
  text: "",
  categoryId: null,
  holder: null,
  status: null,
  showRetired: false,
  lowStock: false,
  needsHolder: false,
};

export function isNarrowed(filter: ToolFilter): boolean {
  return (
    filter.text.trim() !== "" ||
    filter.categoryId !== null ||
    filter.holder !== null ||
    filter.status !== null ||
    filter.lowStock ||
    filter.needsHolder
  );
}

/** Applies the chips. The text is the job of `createToolSearch`. */
export function filterTools(
  tools: readonly Tool[],
  filter: Omit<ToolFilter, "text">,
  directory: Directory,
): readonly Tool[] {
  const { categoryId, holder, status } = filter;
  let kept = tools;
  if (holder) {
    kept = kept.filter((tool) => isWith(tool, holder));
  }
  if (categoryId) kept = kept.filter((tool) => tool.categoryId === categoryId);
  if (filter.lowStock) kept = kept.filter((tool) => isLowStock(tool.stock));
  if (filter.needsHolder) kept = kept.filter((tool) => needsHolder(tool, directory));
  if (status) return kept.filter((tool) => tool.status === status);
  return filter.showRetired ? kept : kept.filter((tool) => tool.status !== "retired");
}
