import type { RetireReason } from "@/domain/tools/tool";
import { useCall } from "@/hooks/use-call";
import { useWorkspace } from "@/hooks/use-workspace";
import { takeInTools } from "@/stores/mirror-store";

interface Retirement {
  retire: (reason: RetireReason) => Promise<void>;
  restore: () => Promise<void>;
}

export function useRetirement(toolId: string): Retirement {
  const call = useCall();
  const { mirror } = useWorkspace();
  return {
    retire: async (reason) => {
      const { tool } = await call("retireTool", { toolId, reason });
      takeInTools(mirror, [tool]);
    },
    restore: async () => {
      const { tool } = await call("restoreTool", { toolId });
      takeInTools(mirror, [tool]);
    },
  };
}
