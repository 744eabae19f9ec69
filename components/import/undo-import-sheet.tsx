import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import type { UndoTally } from "@/domain/import/import-run";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

import { IMPORT_CALL } from "./use-import-file";

interface UndoImportSheetProps {
  /** The sheet is open while there is one. */
  runId: string | null;
  onUndone?: (tally: UndoTally) => void;
  onClose: () => void;
}

export function UndoImportSheet({ runId, onUndone, onClose }: UndoImportSheetProps): ReactElement {
  const call = useCall();

  const undo = useAction(async () => {
    if (!runId) return;
    let tally = await call("undoImport", { runId }, IMPORT_CALL);
    while (!tally.isFinished) tally = await call("undoImport", { runId }, IMPORT_CALL);
    onClose();
    onUndone?.(tally);
  });

  return (
    <ConfirmSheet
      visible={runId !== null}
      title={t("Undo this import?")}
      message={t(
        "The tools that it added are removed, and those that it updated go back to how they were. Anything used or changed since stays.",
      )}
      confirmLabel={t("Undo the import")}
      destructive
      loading={undo.isRunning}
      error={undo.problem?.message}
      onConfirm={() => void undo.run()}
      onClose={() => {
        undo.clearProblem();
        onClose();
      }}
    />
  );
}
