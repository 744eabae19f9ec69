import { sumOf } from "@/domain/stock/stock";
import { fold } from "@/domain/tool-search";
import { claimOf, codesOf } from "@/domain/tools/codes";

import { countsPieces, type ImportedStock, type ImportedTool } from "./imported-tool";

/** Lists give a quantity of 1 to every ordinary tool. */
function isCounted({ stock, serialNumber }: ImportedTool): boolean {
  if (!stock) return false;
  if (stock.comesBack !== null) return true;
  const amount = stock.amounts[0]?.amount ?? 0;
  if (serialNumber && amount <= 1) return false;
  return amount !== 1 || Boolean(stock.reorderLevel) || !countsPieces(stock.unit);
}

/** Rows that differ in any of this are different items. Two lost cords don't join those in use. */
function likenessOf(tool: ImportedTool): string {
  const { name, brand, model, stock, status } = tool;
  const unit = stock && !countsPieces(stock.unit) ? stock.unit : null;
  const troubles = Object.entries(status ?? {}).filter(([, value]) => value);
  return JSON.stringify([[name, brand, model, unit].map((text) => fold(text ?? "")), codesOf(tool).map(claimOf), troubles]);
}

function amountsByHolder(rows: readonly ImportedTool[]): ImportedStock["amounts"] {
  const amounts = new Map<string, ImportedStock["amounts"][number]>();
  for (const { holder, amount } of rows.flatMap(({ stock }) => stock?.amounts ?? [])) {
    const key = JSON.stringify(holder);
    amounts.set(key, { holder, amount: sumOf([amounts.get(key)?.amount ?? 0, amount]) });
  }
  return [...amounts.values()];
}

interface JoinedRows {
  tools: ImportedTool[];
  /** For each later row of a counted item, the item's first row. */
  firstRows: Map<number, number>;
}

/**
 * Makes one item of the rows that count the same thing, and single tools of the rest. Our own export
 * says which rows belong together, by a mark that they share.
 */
export function joinCountedItems(rows: readonly ImportedTool[], markOf: (row: number) => string | null): JoinedRows {
  const firstDescriptions = new Map<string, string>();
  function keyOf(tool: ImportedTool): string | number {
    if (!tool.stock) return tool.row;
    if (tool.stock.comesBack !== null) return markOf(tool.row) ? `${markOf(tool.row)} ${tool.name}` : tool.row;
    // Cords described as "50 ft" and as "100 ft" are two items, but a blank description differs from none.
    const likeness = likenessOf(tool);
    if (!firstDescriptions.get(likeness)) firstDescriptions.set(likeness, tool.description);
    return tool.description === firstDescriptions.get(likeness) ? likeness : likeness + tool.description;
  }

  const groups = new Map<string | number, ImportedTool[]>();
  for (const tool of rows) {
    const key = keyOf(tool);
    groups.set(key, [...(groups.get(key) ?? []), tool]);
  }

  const firstRows = new Map<number, number>();
  const tools = [...groups.values()].flatMap((group): ImportedTool[] => {
    const [first, ...later] = group;
    if (!first?.stock || !group.some(isCounted)) return group.map((tool) => ({ ...tool, stock: null }));
    for (const { row } of later) firstRows.set(row, first.row);
    const description = group.find((tool) => tool.description)?.description ?? "";
    const cost = group.find((tool) => tool.cost.costCents !== null)?.cost ?? first.cost;
    return [{ ...first, description, cost, at: null, stock: { ...first.stock, amounts: amountsByHolder(group) } }];
  });
  return { tools: tools.sort((a, b) => a.row - b.row), firstRows };
}
