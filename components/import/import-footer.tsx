import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";

import type { Import } from "./use-import";

interface ImportFooterProps extends Import {
  isRepeat: boolean;
}

export function ImportFooter({
  preview,
  run,
  toolsLeft,
  start,
  isRepeat,
}: ImportFooterProps): ReactElement {
  const total = preview.tools.length;
  const done = total - toolsLeft;
  const progress = t("{{done}} of {{count}} tools imported", {
    done,
    count: total,
    defaultValue_one: "{{done}} of {{count}} tool imported",
  });
  const firstLabel = isRepeat
    ? t("Import {{count}} tools again", {
        count: total,
        defaultValue_one: "Import {{count}} tool again",
      })
    : t("Import {{count}} tools", { count: total, defaultValue_one: "Import {{count}} tool" });

  return (
    <>
      {(run || start.isRunning) && (
        <>
          <Text variant="label" tone="muted">
            {progress}
          </Text>
          <ProgressBar value={done} max={total} label={progress} />
        </>
      )}
      <InlineError message={start.problem?.message} />
      <Button
        label={run ? t("Finish the import") : firstLabel}
        disabled={total === 0}
        loading={start.isRunning}
        onPress={() => void start.run()}
      />
    </>
  );
}
