import {
  RETIRE_REASON_LABELS,
  retireReasonSchema,
  STATUS_LABELS,
  type Tool,
} from "@/domain/tools/tool";

import type { ImportedTool } from "./imported-tool";

/** "Available", "In service", "Retired: Sold". */
export function statusCellOf({ status, retirement }: Tool): string {
  const label = STATUS_LABELS[status]();
  return retirement ? `${label}: ${RETIRE_REASON_LABELS[retirement.reason]()}` : label;
}

export function readStatusCell(cell: string): Pick<ImportedTool, "isInService" | "retiredAs"> {
  const says = (label: string): boolean => cell.toLowerCase().includes(label.toLowerCase());
  const reason = retireReasonSchema.options.find((each) => says(RETIRE_REASON_LABELS[each]()));
  return {
    isInService: says(STATUS_LABELS.in_service()) || says("In service"),
    retiredAs: reason ?? (says(STATUS_LABELS.retired()) ? "worn_out" : null),
  };
}
