import { inEveryLanguage } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { fold } from "@/domain/tool-search";
import { SHOWN_STATUS_LABELS } from "@/domain/tools/standing";
import {
  RETIRE_REASON_LABELS,
  retireReasonSchema,
  STATUS_LABELS,
  type Tool,
} from "@/domain/tools/tool";

import type { ImportedStatus } from "./imported-tool";

const comesBackLabel = (): string => t("Comes back");

/**
 * "Available", "In repair", "Retired: Sold", "Assigned; Comes back; Split item #3". The rows of a
 * counted item that is in several places share a `splitNumber`.
 */
export function statusCellOf(
  { status, retirement, stock }: Tool,
  splitNumber: number | null,
): string {
  const label = STATUS_LABELS[status]();
  return [
    retirement ? `${label}: ${RETIRE_REASON_LABELS[retirement.reason]()}` : label,
    stock?.comesBack && comesBackLabel(),
    splitNumber && t("Split item #{{number}}", { number: String(splitNumber) }),
  ]
    .filter(Boolean)
    .join("; ");
}

export function splitNumberIn(cell: string): string | null {
  return /#(\d+)/.exec(cell)?.[1] ?? null;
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

export function saysComesBack(cell: string): boolean {
  return translationsOf(comesBackLabel).some((words) => fold(cell).includes(words));
}

/** Reads the cell whatever language it was exported in. */
export function readStatusCell(cell: string): ImportedStatus {
  const text = fold(cell);
  const says = (label: () => string): boolean =>
    translationsOf(label).some((words) => text.includes(words));
  const reason = retireReasonSchema.options.find((each) => says(RETIRE_REASON_LABELS[each]));
  return {
    isInService: says(STATUS_LABELS.in_service) || FIRST_RELEASE_IN_REPAIR.test(cell),
    isBroken: says(SHOWN_STATUS_LABELS.broken),
    isMissing: says(SHOWN_STATUS_LABELS.missing),
    retiredAs: reason ?? (says(STATUS_LABELS.retired) ? "worn_out" : null),
  };
}
