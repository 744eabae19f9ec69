import { useSaveTagging } from "@/components/tagging/use-save-tagging";
import type { ToolCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import { type Action, useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useWorkspace } from "@/hooks/use-workspace";
import { takeInTools } from "@/stores/mirror-store";

export type AttachCode = Action<[tool: Tool, code: ToolCode]>;

/** A tool's first tag is saved on the device. Any other code is an edit, which needs signal. */
export function useAttachCode(onAttached: (tool: Tool) => void): AttachCode {
  const call = useCall();
  const { mirror } = useWorkspace();
  const { saveTag } = useSaveTagging();

  return useAction(async (before, { field, code }) => {
    const toolId = before.id;
    if (field === "tagCode" && before.tagCode === null) {
      await saveTag(toolId, code);
      return onAttached({ ...before, tagCode: code });
    }
    const { tool } = await call("editTool", { toolId, changes: { [field]: code } });
    takeInTools(mirror, [tool]);
    onAttached(tool);
  });
}
