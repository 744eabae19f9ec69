import type { ToolCode } from "@/domain/codes";
import type { Tool } from "@/domain/tool";
import { takeInTools } from "@/stores/mirror-store";

import { type Action, useAction } from "./use-action";
import { useCall } from "./use-call";
import { useWorkspace } from "./use-workspace";

/** An edit, so it needs signal: only the server can tell that a code is free. */
export function useAttachCode(
  toolId: string,
  onAttached: (tool: Tool) => void,
): Action<[ToolCode]> {
  const call = useCall();
  const { mirror } = useWorkspace();

  return useAction(async ({ field, code }) => {
    const { tool } = await call("editTool", { toolId, changes: { [field]: code } });
    takeInTools(mirror, [tool]);
    onAttached(tool);
  });
}
