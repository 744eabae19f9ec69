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
    const { row, name, memberId, project, stock } = each;
    const number = stock && splitNumberOf(row);
    const key = number ? `${number} ${name}` : row;
    const first = tools.get(key);
    if (first && stock) {
      const otherAmounts = [...first.otherAmounts, { memberId, project, amount: stock.amount }];
      tools.set(key, { ...first, otherAmounts });
    } else {
      tools.set(key, each);
    }
  }
  return [...tools.values()];
}
