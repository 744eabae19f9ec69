import type { RetireReason } from "@/domain/tool";
import { takeInTools } from "@/stores/mirror-store";

import { useCall } from "./use-call";
import { useWorkspace } from "./use-workspace";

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
