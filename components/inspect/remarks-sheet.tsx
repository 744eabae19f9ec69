import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import type { FormDraft } from "@/components/drafts/use-draft";
import { PhotoField } from "@/components/photos/photo-field";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { Sheet, type SheetProps } from "@/components/ui/sheets/sheet";
import type { Round } from "@/domain/due/inspection-round";
import { t } from "@/domain/language/words";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { toolTitleOf } from "@/domain/to-do/kinds/row-kind";
import type { Tool } from "@/domain/tools/tool";

interface RemarksSheetProps extends Pick<SheetProps, "visible" | "onClose"> {
  control: Control<Round>;
  draft: FormDraft;
  tool: Tool;
  onLeaveOut: () => void;
}

/** One tool's own photo and comment. */
export function RemarksSheet({
  control,
  draft,
  tool,
  onLeaveOut,
  ...sheet
}: RemarksSheetProps): ReactElement {
  function leaveOut(): void {
    sheet.onClose();
    onLeaveOut();
  }

  return (
    <Sheet
      {...sheet}
      title={toolTitleOf(tool)}
      loading={draft.isAddingPhoto}
      footer={
        <>
          <Button label={t("Done")} disabled={draft.isAddingPhoto} onPress={sheet.onClose} />
          <Button
            label={t("Leave this tool out")}
            variant="neutral"
            size="medium"
            onPress={leaveOut}
          />
        </>
      }
    >
      <PhotoField
        control={control}
        name={`photos.${tool.id}`}
        draft={draft}
        label={t("Photo (optional)")}
        max={1}
      />
      <FormTextField
        control={control}
        name={`comments.${tool.id}`}
        label={t("Comment (optional)")}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
