import { inEveryLanguage } from "@/domain/language/locale";
import { fold } from "@/domain/tool-search";
import {
  RETIRE_REASON_LABELS,
  retireReasonSchema,
  STATUS_LABELS,
  type Tool,
} from "@/domain/tools/tool";

import type { ImportedTool } from "./imported-tool";

/** "Available", "In repair", "Retired: Sold". */
export function statusCellOf({ status, retirement }: Tool): string {
  const label = STATUS_LABELS[status]();
  return retirement ? `${label}: ${RETIRE_REASON_LABELS[retirement.reason]()}` : label;
}

/** What the first release's exports call a tool that is in repair. */
const FIRST_RELEASE_IN_REPAIR = /in service/i;

// Every row is compared with every label, so each label is translated once.
const translations = new Map<() => string, string[]>();

function translationsOf(label: () => string): string[] {
  const folded = translations.get(label) ?? inEveryLanguage(label).map(fold);
  translations.set(label, folded);
  return folded;
}

/** Reads the cell whatever language it was exported in. */
export function readStatusCell(cell: string): Pick<ImportedTool, "isInService" | "retiredAs"> {
  const text = fold(cell);
  const says = (label: () => string): boolean =>
    translationsOf(label).some((words) => text.includes(words));
  const reason = retireReasonSchema.options.find((each) => says(RETIRE_REASON_LABELS[each]));
  return {
    isInService: says(STATUS_LABELS.in_service) || FIRST_RELEASE_IN_REPAIR.test(cell),
    retiredAs: reason ?? (says(STATUS_LABELS.retired) ? "worn_out" : null),
  };
}
