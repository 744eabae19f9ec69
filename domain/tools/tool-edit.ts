import type { FieldChange } from "@/domain/activity/activity";
import { formatCount, formatNumber } from "@/domain/language/numbers";
import type { Stock, StockDetails } from "@/domain/stock/stock";

import { CODE_LABELS } from "./codes";
import type { ToolFacts } from "./new-tool";
import type { Tool } from "./tool";

/** A field that is left out stays as it is. */
export type ToolEdit = Partial<ToolFacts & Pick<Tool, "categoryId" | "photoKeys">>;

/** Once counting has begun, only stock changes move the amount, so an edit can't undo one. */
function editStock(stock: Stock | null, details: StockDetails | null): Stock | null {
  if (details === null) return null;
  if (stock === null) return { ...details, recentChangeIds: [] };
  return { ...stock, unit: details.unit, reorderLevel: details.reorderLevel };
}

export function applyEdit(tool: Tool, { stock, ...fields }: ToolEdit): Tool {
  const edited = { ...tool, ...fields };
  return {
    ...edited,
    nameLower: edited.name.toLowerCase(),
    stock: stock === undefined ? tool.stock : editStock(tool.stock, stock),
  };
}

function describeFields(tool: Tool, categoryName: string | null): Record<string, string | null> {
  return {
    Name: tool.name,
    Category: categoryName,
    Description: tool.description || null,
    Brand: tool.brand,
    Model: tool.model,
    [CODE_LABELS.serialNumber()]: tool.serialNumber,
    [CODE_LABELS.internalNumber()]: tool.internalNumber,
    [CODE_LABELS.tagCode()]: tool.tagCode,
    Amount: tool.stock && formatNumber(tool.stock.amount),
    Unit: tool.stock && tool.stock.unit,
    "Reorder level": tool.stock && formatNumber(tool.stock.reorderLevel),
  };
}

function describePhotoChange(before: string[], after: string[]): FieldChange[] {
  if (before.join() === after.join()) return [];

  const added = after.filter((key) => !before.includes(key)).length;
  const parts = [formatCount(after.length, "photo")];
  if (added > 0) parts.push(`${added} new`);
  else if (after.length === before.length) parts.push("in a new order");
  return [
    { label: "Photos", before: formatCount(before.length, "photo"), after: parts.join(", ") },
  ];
}

/** What an edit changed, in users' words. It is empty when the edit changed nothing. */
export function describeEdit(
  before: Tool,
  after: Tool,
  categoryName: Pick<FieldChange, "before" | "after">,
): FieldChange[] {
  const was = describeFields(before, categoryName.before);
  const fieldChanges = Object.entries(describeFields(after, categoryName.after))
    .map(([label, value]) => ({ label, before: was[label] ?? null, after: value }))
    .filter((change) => change.before !== change.after);
  return [...fieldChanges, ...describePhotoChange(before.photoKeys, after.photoKeys)];
}
