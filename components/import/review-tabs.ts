import type { RowMark } from "@/domain/import/merge/plan";
import type { ReviewRow } from "@/domain/import/review-rows";
import { t } from "@/domain/language/words";

export type ReviewTab = "toImport" | RowMark | "warned" | "skipped" | "choices";

interface Tab {
  value: ReviewTab;
  label: string;
  rows: ReviewRow[];
}

const LABELS: Record<ReviewTab, (total: number) => string> = {
  toImport: (total) => t("To import ({{total}})", { total }),
  new: (total) => t("New ({{total}})", { total }),
  changed: (total) => t("Changed ({{total}})", { total }),
  same: (total) => t("Same ({{total}})", { total }),
  warned: (total) => t("Warnings ({{total}})", { total }),
  skipped: (total) => t("Skipped ({{total}})", { total }),
  choices: () => t("Choices"),
};

/** The rows of one counted item count as one. */
function tabOf(value: ReviewTab, rows: ReviewRow[]): Tab {
  const total = new Set(rows.map(({ row, planned }) => planned ?? row)).size;
  return { value, label: LABELS[value](total), rows };
}

/** A phone has room for few tabs, and needs one for the choices that a wide screen shows around its table. */
export function tabsOf(rows: readonly ReviewRow[], isWide: boolean): [Tab, ...Tab[]] {
  const marked = (mark: RowMark): Tab =>
    tabOf(
      mark,
      rows.filter(({ planned }) => planned?.mark === mark),
    );
  const ifAny = (tab: Tab): Tab[] => (tab.rows.length > 0 ? [tab] : []);
  const toImport = tabOf(
    "toImport",
    rows.filter(({ planned, skip }) => !skip && planned?.mark !== "same"),
  );
  const skipped = tabOf(
    "skipped",
    rows.filter(({ skip }) => skip),
  );
  const warned = tabOf(
    "warned",
    rows.filter(({ skip, warnings }) => !skip && warnings.length > 0),
  );

  // An unticked row stays where it was, so that it can be ticked again.
  toImport.rows = rows.filter(
    ({ planned, skip }) => skip?.kind !== "error" && planned?.mark !== "same",
  );
  return isWide
    ? [toImport, marked("new"), marked("changed"), marked("same"), skipped, ...ifAny(warned)]
    : [toImport, ...ifAny(marked("same")), skipped, tabOf("choices", [])];
}
