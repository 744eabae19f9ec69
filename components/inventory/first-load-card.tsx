import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { useConnection } from "@/hooks/use-connection";
import { useToolTotal } from "@/hooks/use-tool-total";

export function FirstLoadCard({ loadedCount }: { loadedCount: number }): ReactElement | null {
  const counted = useToolTotal();
  const total = Math.max(counted ?? 0, loadedCount);
  const isOffline = useConnection() === "offline";
  if (total === 0) return null;

  return (
    <Card padding="tight">
      <Text variant="label" tone="muted">
        <Text variant="control">
          {counted === null
            ? t("{{count}} tools loaded so far.", {
                count: loadedCount,
                defaultValue_one: "{{count}} tool loaded so far.",
              })
            : t("{{loadedCount}} of {{count}} tools loaded.", {
                loadedCount,
                count: total,
                defaultValue_one: "{{loadedCount}} of {{count}} tool loaded.",
              })}
        </Text>{" "}
        {isOffline
          ? t("The rest will follow with signal.")
          : t("After this they open with no signal.")}
      </Text>
      <ProgressBar
        value={counted === null ? 0 : loadedCount}
        max={total}
        label={t("Tools loaded")}
      />
    </Card>
  );
}
