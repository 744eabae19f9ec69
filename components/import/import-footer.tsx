import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { countMarked } from "@/domain/import/merge/plan";
import { t } from "@/domain/language/words";

import type { Import } from "./use-import";

function labelFor(added: number, changed: number): string {
  if (added > 0 && changed > 0)
    return t("Add {{added}} and update {{changed}}", { added, changed });
  if (added > 0)
    return t("Import {{count}} tools", { count: added, defaultValue_one: "Import {{count}} tool" });
  if (changed > 0)
    return t("Update {{count}} tools", {
      count: changed,
      defaultValue_one: "Update {{count}} tool",
    });
  return t("Nothing to import");
}

export function ImportFooter({ plan, sentCount, start }: Import): ReactElement {
  const added = countMarked(plan?.rows ?? [], "new");
  const changed = countMarked(plan?.rows ?? [], "changed");
  const total = added + changed;
  const progress = t("{{done}} of {{count}} tools imported", {
    done: sentCount,
    count: total,
    defaultValue_one: "{{done}} of {{count}} tool imported",
  });
  const isAllIn = total === 0 && Boolean(plan?.rows.length);
  const note = isAllIn
    ? t("The inventory already has everything in this file.")
    : t("Blank cells erase nothing. You can undo this import.");

  return (
    <>
      <Text variant="label" tone="muted">
        {start.isRunning ? progress : note}
      </Text>
      {start.isRunning && <ProgressBar value={sentCount} max={total} label={progress} />}
      <InlineError message={isAllIn ? null : start.problem?.message} />
      <Button
        label={plan ? labelFor(added, changed) : t("Waiting for the inventory")}
        disabled={total === 0}
        loading={start.isRunning}
        onPress={() => void start.run()}
      />
    </>
  );
}
