import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import type { EntryOf } from "@/domain/records/history";
import { useAction } from "@/hooks/use-action";
import { useOnlineEdits } from "@/hooks/use-online-edits";

interface DeleteNoteSheetProps {
  note: EntryOf<"note"> | null;
  onClose: () => void;
}

export function DeleteNoteSheet({ note, onClose }: DeleteNoteSheetProps): ReactElement {
  const { deleteNote } = useOnlineEdits();
  const toast = useToast();
  const remove = useAction(async () => {
    if (!note) return;
    await deleteNote(note);
    onClose();
    toast(t("Note deleted"));
  });

  return (
    <ConfirmSheet
      visible={note !== null}
      title={t("Delete this note for everyone?")}
      destructive
      confirmLabel={t("Delete")}
      loading={remove.isRunning}
      error={remove.problem?.message}
      onConfirm={() => void remove.run()}
      onClose={onClose}
      onClosed={remove.clearProblem}
    >
      <Text tone="soft" numberOfLines={4}>
        {`“${note?.text}”`}
      </Text>
    </ConfirmSheet>
  );
}
