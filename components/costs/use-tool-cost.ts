import { useEffect, useState } from "react";

import type { ToolCost } from "@/domain/tools/cost";
import { useWorkspace } from "@/hooks/use-workspace";
import { watchToolCost, watchToolCosts } from "@/services/costs.service";

/** For admins. Undefined until the server has answered. */
export function useToolCost(toolId: string): ToolCost | undefined {
  const { server } = useWorkspace();
  const [heard, setHeard] = useState<{ toolId: string; cost: ToolCost }>();
  useEffect(
    () => watchToolCost(server, toolId, (cost) => setHeard({ toolId, cost })),
    [server, toolId],
  );
  return heard?.toolId === toolId ? heard.cost : undefined;
}

/** Likewise for every tool, by its id. */
export function useToolCosts(): ReadonlyMap<string, ToolCost> | undefined {
  const { server } = useWorkspace();
  const [costs, setCosts] = useState<Map<string, ToolCost>>();
  useEffect(() => watchToolCosts(server, setCosts), [server]);
  return costs;
}
