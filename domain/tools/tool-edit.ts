import { type FieldChange, VALUE_FIELDS, type ValueChange } from "@/domain/activity/field-change";
import type { Stock, StockDetails } from "@/domain/stock/stock";

import type { ToolFacts } from "./new-tool";
import type { Tool } from "./tool";

/** A field that is left out stays as it is. */
export type ToolEdit = Partial<ToolFacts & Pick<Tool, "categoryId" | "photoKeys">>;

/** Once counting has begun, only stock changes move the amount, so an edit can't undo one. */
function editStock(stock: Stock | null, details: StockDetails | null): Stock | null {
  if (details === null) return null;
  if (stock === null) return { ...details, recentChangeIds: [] };
  return { ...stock, ...details, amount: stock.amount };
}

export function applyEdit(tool: Tool, { stock, ...fields }: ToolEdit): Tool {
  const edited = { ...tool, ...fields };
  return {
    ...edited,
    nameLower: edited.name.toLowerCase(),
    // A counted item has no "at" place.
    atId: stock ? null : tool.atId,
    stock: stock === undefined ? tool.stock : editStock(tool.stock, stock),
  };
}

type FieldValues = Record<ValueChange["field"], ValueChange["after"]>;

function valuesOf(tool: Tool, categoryName: string | null): FieldValues {
  return {
    ...tool,
    category: categoryName,
    description: tool.description || null,
    amount: tool.stock && tool.stock.amount,
    unit: tool.stock && tool.stock.unit,
    reorderLevel: tool.stock && tool.stock.reorderLevel,
    comesBack: tool.stock?.comesBack ? "yes" : null,
  };
}

function photoChangesOf(before: string[], after: string[]): FieldChange[] {
  if (before.join() === after.join()) return [];

  const added = after.filter((key) => !before.includes(key)).length;
  return [{ field: "photos", before: before.length, after: after.length, added }];
}

/** What an edit changed. It is empty when the edit changed nothing. */
export function describeEdit(
  before: Tool,
  after: Tool,
  categoryName: { before: string | null; after: string | null },
): FieldChange[] {
  const was = valuesOf(before, categoryName.before);
  const now = valuesOf(after, categoryName.after);
  const valueChanges = VALUE_FIELDS.filter((field) => was[field] !== now[field]).map((field) => ({
    field,
    before: was[field],
    after: now[field],
  }));
  return [...valueChanges, ...photoChangesOf(before.photoKeys, after.photoKeys)];
}
