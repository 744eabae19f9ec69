import type { ReactElement } from "react";

import { CodeReadout } from "@/components/scan/code-readout";
import { ToolPicker } from "@/components/search/tool-picker";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import { tidyCode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import { canTakeFirstPhoto, canTakeFirstTag } from "@/domain/scanning/tagging-step";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";

import { useSaveTagging } from "./use-save-tagging";

interface PickToolSheetProps {
  visible: boolean;
  /** It is saved as the picked tool's tag. Without one, the pick is only for a photo. */
  sticker: ScannedCode | null;
  onPicked: (tool: Tool) => void;
  onClose: () => void;
}

export function PickToolSheet({
  visible,
  sticker,
  onPicked,
  onClose,
}: PickToolSheetProps): ReactElement {
  const { saveTag } = useSaveTagging();
  const pick = useAction(async (tool: Tool) => {
    if (sticker) await saveTag(tool.id, tidyCode(sticker.text));
    onPicked(tool);
  });

  return (
    <Sheet
      visible={visible}
      title={sticker ? t("Which tool is it on?") : t("Photograph which tool?")}
      scroll={false}
      loading={pick.isRunning}
      onClose={onClose}
      onClosed={pick.clearProblem}
    >
      <ToolPicker
        isOffered={sticker ? canTakeFirstTag : canTakeFirstPhoto}
        emptyText={sticker ? t("Every tool has a tag.") : t("Every tool has a photo.")}
        onPick={(tool) => void pick.run(tool)}
      >
        {sticker && <CodeReadout code={sticker} />}
        <InlineError message={pick.problem?.message} />
      </ToolPicker>
    </Sheet>
  );
}
