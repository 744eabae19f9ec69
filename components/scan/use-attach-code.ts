import type { ToolCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import { type Action, useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useWorkspace } from "@/hooks/use-workspace";
import { takeInTools } from "@/stores/mirror-store";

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
