import { type ReactElement, useState } from "react";

import { ToolPicker } from "@/components/search/tool-picker";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { mayAttachTo } from "@/domain/scanning/attaching";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import type { Tool } from "@/domain/tools/tool";
import { useMe, useTool } from "@/hooks/use-company-view";

import { AttachForm } from "./attach-form";
import { useAttachCode } from "./use-attach-code";

interface AttachSheetProps {
  /** Null hides the sheet. */
  code: ScannedCode | null;
  onAttached: (code: ScannedCode, tool: Tool) => void;
  onClose: () => void;
}

export function AttachSheet({ code, onAttached, onClose }: AttachSheetProps): ReactElement {
  const me = useMe();
  const [toolId, setToolId] = useState<string | null>(null);
  const tool = useTool(toolId);
  const attach = useAttachCode((changed) => code && onAttached(code, changed));

  function backToTools(): void {
    setToolId(null);
    attach.clearProblem();
  }

  return (
    <Sheet
      visible={code !== null}
      title={tool ? t("Attach to {{name}}", { name: tool.name }) : t("Attach to which tool?")}
      scroll={tool !== undefined}
      loading={attach.isRunning}
      onClose={onClose}
      onClosed={backToTools}
    >
      {code && tool ? (
        <AttachForm code={code} tool={tool} attach={attach} onBack={backToTools} />
      ) : (
        <ToolPicker
          isOffered={(each) => mayAttachTo(me, each)}
          emptyText={t("Every tool has a tag.")}
          onPick={({ id }) => setToolId(id)}
        >
          {!isAdmin(me) && (
            <Text variant="label" tone="muted">
              {t("These tools have no tag, or you added them. For another, ask an admin.")}
            </Text>
          )}
        </ToolPicker>
      )}
    </Sheet>
  );
}
