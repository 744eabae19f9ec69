import type { ImportRun, UndoTally } from "@/domain/import/import-run";
import { t } from "@/domain/language/words";

export function describeRun({ toolCount, changedCount }: ImportRun): string {
  if (changedCount === 0) {
    return t("{{count}} tools imported", {
      count: toolCount,
      defaultValue_one: "{{count}} tool imported",
    });
  }
  if (toolCount === 0) {
    return t("{{count}} tools updated", {
      count: changedCount,
      defaultValue_one: "{{count}} tool updated",
    });
  }
  return t("{{count}} tools added and {{changed}} updated", {
    count: toolCount,
    changed: changedCount,
    defaultValue_one: "{{count}} tool added and {{changed}} updated",
  });
}

/** A sentence for each thing that the undo did. */
export function describeUndo({ removedCount, revertedCount, sparedCount }: UndoTally): string {
  return [
    removedCount > 0 &&
      t("{{count}} tools were removed.", {
        count: removedCount,
        defaultValue_one: "{{count}} tool was removed.",
      }),
    revertedCount > 0 &&
      t("{{count}} tools are as they were before.", {
        count: revertedCount,
        defaultValue_one: "{{count}} tool is as it was before.",
      }),
    sparedCount > 0 &&
      t("{{count}} tools were left alone, because of work done since.", {
        count: sparedCount,
        defaultValue_one: "{{count}} tool was left alone, because of work done since.",
      }),
  ]
    .filter(Boolean)
    .join(" ");
}
