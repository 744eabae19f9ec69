import { t } from "@/domain/language/words";
import type { ReactElement } from "react";

import { ToolRow } from "@/components/tool/tool-row";
import { Card } from "@/components/ui/card";
import { formatSince } from "@/domain/language/dates";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { useWhereabouts } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

export function OneToolCard({ tool }: { tool: Tool }): ReactElement {
  const whereaboutsOf = useWhereabouts();
  const now = useNow();

  const whereabouts = whereaboutsOf(holderOf(tool));
  const subtitle = tool.lastTransfer
    ? t("{{whereabouts}} since {{when}}", {
        whereabouts,
        when: formatSince(tool.lastTransfer.orderedAt, now),
      })
    : whereabouts;
  return (
    <Card padding="none">
      <ToolRow tool={tool} subtitle={subtitle} />
    </Card>
  );
}
