import { type ReactElement, useState } from "react";

import { NeedsSignal } from "@/components/sync/needs-signal";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { formForEdit, type ParsedToolForm } from "@/domain/tools/tool-form";
import { useAction } from "@/hooks/use-action";
import { useIsSynced } from "@/hooks/use-company-view";
import { useOnlineEdits } from "@/hooks/use-online-edits";

import { ToolFormScreen } from "./tool-form-screen";
import { useToolForm } from "./use-tool-form";

export function EditToolForm({ tool }: { tool: Tool }): ReactElement {
  const { saveToolEdit } = useOnlineEdits();
  const toast = useToast();
  const [start] = useState(() => formForEdit(tool));
  const toolForm = useToolForm(start, tool.id);
  const guard = useDiscardGuard(toolForm.isDirty);

  const save = useAction(async ({ original, ...edited }: ParsedToolForm) => {
    if (original) await saveToolEdit(original, { ...edited, id: tool.id });
    await toolForm.draft.drop();
    toast(t("Changes saved"));
    guard.leave();
  });

  return (
    <ToolFormScreen
      title={t("Edit tool")}
      toolForm={toolForm}
      guard={guard}
      save={save}
      notices={<CannotSaveYet toolId={tool.id} />}
      buttons={
        <Button
          label={t("Save changes")}
          loading={save.isRunning}
          disabled={toolForm.draft.isAddingPhoto}
          onPress={() => toolForm.submit(save.run)}
        />
      }
    />
  );
}

/** Warns before any typing is done. */
function CannotSaveYet({ toolId }: { toolId: string }): ReactElement | null {
  if (!useIsSynced("tools", toolId)) {
    return (
      <Banner
        tone="amber"
        icon="cloud-upload"
        title={t("Not synced yet")}
        text={t("Changes can be saved once this tool has reached the office.")}
      />
    );
  }
  return <NeedsSignal text={t("Changes can be saved once you are back in range.")} />;
}
