import { guessColumns } from "./guess-columns";
import { sheetOf } from "./list-rows";
import type { Table } from "./sheet";

function likenessToAToolList({ rows, excess }: Table): number {
  if (excess) return -1;
  const fields = guessColumns(sheetOf(rows)).filter(Boolean);
  return fields.includes("name") ? fields.length * Math.log(rows.length) : 0;
}

/** The position of the sheet to show first. A workbook often starts with a cover or instructions. */
export function guessTable(tables: readonly Table[]): number {
  if (tables.length === 1) return 0;
  const scores = tables.map(likenessToAToolList);
  return scores.indexOf(Math.max(...scores));
}
