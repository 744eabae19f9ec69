import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { formatCount, formatNumber } from "@/domain/language/numbers";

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
  const progress = `${formatNumber(done)} of ${formatCount(total, "tool")} imported`;
  const firstLabel = `Import ${formatCount(total, "tool")}${isRepeat ? " again" : ""}`;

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
        label={run ? "Finish the import" : firstLabel}
        disabled={total === 0}
        loading={start.isRunning}
        onPress={() => void start.run()}
      />
    </>
  );
}
