import type { ToolCode } from "@/domain/codes";
import type { Tool } from "@/domain/tool";
import { takeInTools } from "@/stores/mirror-store";

import { type Action, useAction } from "./use-action";
import { useCall } from "./use-call";
import { useWorkspace } from "./use-workspace";

export type AttachCode = Action<[toolId: string, code: ToolCode]>;

/** An edit, so it needs signal: only the server can tell that a code is free. */
export function useAttachCode(onAttached: (tool: Tool) => void): AttachCode {
  const call = useCall();
  const { mirror } = useWorkspace();

  return useAction(async (toolId, { field, code }) => {
    const { tool } = await call("editTool", { toolId, changes: { [field]: code } });
    takeInTools(mirror, [tool]);
    onAttached(tool);
  });
}
