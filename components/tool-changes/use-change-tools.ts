import { useRef, useState } from "react";

import { MAX_TOOLS_A_CALL } from "@/domain/limits";
import type { Tool } from "@/domain/tools/tool";
import type { LeftOut, ToolChange } from "@/domain/tools/tool-change";
import { useCall } from "@/hooks/use-call";
import { useWorkspace } from "@/hooks/use-workspace";
import { takeInTools } from "@/stores/mirror-store";

interface ToolChanger {
  /** Needs signal. If it fails part-way, running it again finishes the job, in the same row of the feed. */
  changeTools: (tools: readonly Tool[], change: ToolChange) => Promise<LeftOut[]>;
  /** How many tools the server has answered for, in the latest run. */
  answeredCount: number;
}

export function useChangeTools(): ToolChanger {
  const call = useCall();
  const { mirror, services } = useWorkspace();
  const unfinishedBatchId = useRef<string | null>(null);
  const [answeredCount, setAnsweredCount] = useState(0);

  async function changeTools(tools: readonly Tool[], change: ToolChange): Promise<LeftOut[]> {
    const batchId = tools.length > 1 ? (unfinishedBatchId.current ?? services.newId()) : null;
    unfinishedBatchId.current = batchId;
    setAnsweredCount(0);

    const leftOut: LeftOut[] = [];
    for (let start = 0; start < tools.length; start += MAX_TOOLS_A_CALL) {
      const toolIds = tools.slice(start, start + MAX_TOOLS_A_CALL).map(({ id }) => id);
      const reply = await call("changeTools", { toolIds, change, batchId });
      takeInTools(mirror, reply.tools);
      leftOut.push(...reply.leftOut);
      setAnsweredCount(start + toolIds.length);
    }
    unfinishedBatchId.current = null;
    return leftOut;
  }

  return { changeTools, answeredCount };
}
