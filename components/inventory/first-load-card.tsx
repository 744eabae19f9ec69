import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { useCompanyView } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";

export function FirstLoadCard({ loadedCount }: { loadedCount: number }): ReactElement | null {
  const total = useCompanyView((view) => Math.max(view.company.activeToolCount, loadedCount));
  const isOffline = useConnection() === "offline";
  if (total === 0) return null;

  return (
    <Card padding="tight">
      <Text variant="label" tone="muted">
        <Text variant="control">
          {t("{{loadedCount}} of {{count}} tools loaded.", {
            loadedCount,
            count: total,
            defaultValue_one: "{{loadedCount}} of {{count}} tool loaded.",
          })}
        </Text>{" "}
        {isOffline
          ? t("The rest will follow with signal.")
          : t("After this they open with no signal.")}
      </Text>
      <ProgressBar value={loadedCount} max={total} label={t("Tools loaded")} />
    </Card>
  );
}
