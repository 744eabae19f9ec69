import { type ReactElement, useState } from "react";

import { Dropdown } from "@/components/ui/fields/dropdown";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import type { PickerOption } from "@/components/ui/sheets/picker-sheet";
import { useToast } from "@/components/ui/toast";
import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";

interface MergeSheetProps {
  visible: boolean;
  merged: { id: string; name: string };
  /** What it could be the same as. It may be among them itself. */
  options: readonly PickerOption[];
  onMerge: (survivorId: string) => Promise<unknown>;
  onClose: () => void;
}

/** Merges a person, a place or a category into another. */
export function MergeSheet({ merged, options, onMerge, ...sheet }: MergeSheetProps): ReactElement {
  const toast = useToast();
  const [survivorId, setSurvivorId] = useState<string | null>(null);
  const merge = useAction(async () => {
    if (!survivorId) throw new AppError("invalid", t("Pick the one to keep."));
    await onMerge(survivorId);
    sheet.onClose();
    toast(t("Merged"));
  });

  function choose(id: string | null): void {
    setSurvivorId(id);
    merge.clearProblem();
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t("Merge {{name}}", { name: merged.name })}
      message={t("The one that you keep gets the tools and history of both. This can't be undone.")}
      confirmLabel={t("Merge the two")}
      destructive
      loading={merge.isRunning}
      error={merge.problem?.message}
      onConfirm={() => void merge.run()}
      onClosed={() => choose(null)}
    >
      <Dropdown
        label={t("The one to keep")}
        placeholder={t("Pick one")}
        value={survivorId}
        options={options.filter(({ value }) => value !== merged.id)}
        onChange={choose}
      />
    </ConfirmSheet>
  );
}
