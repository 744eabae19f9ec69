import type { Sheet } from "@/domain/import/sheet";
import { hashOf } from "@/functions/shared/hash";

import firstReleaseFaults from "./first-release-faults.json";

/**
 * The first release hashed each fault as a sentence. Those sentences must never change, or a file
 * that it imported would look new, and its tools would go in twice.
 */
export function fileHashOf({ headings, rows }: Sheet): string {
  const hashedRows = rows.map(({ row, cells, fault }) => ({
    row,
    cells,
    fault: fault && firstReleaseFaults[fault],
  }));
  return hashOf(JSON.stringify({ headings, rows: hashedRows }));
}
