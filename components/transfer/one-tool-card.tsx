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

  const since = tool.lastTransfer ? ` since ${formatSince(tool.lastTransfer.orderedAt, now)}` : "";
  return (
    <Card padding="none">
      <ToolRow tool={tool} subtitle={whereaboutsOf(holderOf(tool)) + since} />
    </Card>
  );
}
