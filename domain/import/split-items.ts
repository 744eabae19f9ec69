import type { ImportedTool } from "./imported-tool";

/**
 * An export gives a counted item a row for each of its holders, and those rows share a number. This
 * makes them one tool again, at its first row.
 */
export function joinSplitItems(
  rows: readonly ImportedTool[],
  splitNumberOf: (row: number) => string | null,
): ImportedTool[] {
  const tools = new Map<string | number, ImportedTool>();
  for (const each of rows) {
    const { row, name, stock } = each;
    const number = stock && splitNumberOf(row);
    const key = number ? `${number} ${name}` : row;
    const first = tools.get(key);
    if (first?.stock && stock) {
      const amounts = [...first.stock.amounts, ...stock.amounts];
      tools.set(key, { ...first, stock: { ...first.stock, amounts } });
    } else {
      tools.set(key, each);
    }
  }
  return [...tools.values()];
}
