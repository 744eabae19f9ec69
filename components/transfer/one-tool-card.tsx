import type { ReactElement } from "react";

import { ToolRow } from "@/components/tool/tool-row";
import { Card } from "@/components/ui/card";
import { formatSince } from "@/domain/dates";
import { holderOf, type Tool } from "@/domain/tool";
import { useHolderName, useMe } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

export function OneToolCard({ tool }: { tool: Tool }): ReactElement {
  const nameOf = useHolderName();
  const me = useMe();
  const now = useNow();

  function whereItIs(): string {
    const holder = holderOf(tool);
    if (holder.type === "none") return nameOf(holder);
    if (holder.type === "project") return `At ${nameOf(holder)}`;
    return holder.id === me.id ? "With you" : `With ${nameOf(holder)}`;
  }

  const since = tool.lastTransfer ? ` since ${formatSince(tool.lastTransfer.orderedAt, now)}` : "";
  return (
    <Card padding="none">
      <ToolRow tool={tool} subtitle={whereItIs() + since} />
    </Card>
  );
}
