import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactElement } from "react";

import { Overlay } from "@/components/ui/sheets/overlay";
import { tidyCode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import type { CodeField } from "@/domain/tools/codes";

import { Scanner } from "./scanner";

const TASKS: Record<CodeField, () => string> = {
  serialNumber: () => t("Scan the serial number"),
  internalNumber: () => t("Scan the internal number"),
  tagCode: () => t("Scan the tag code"),
};

interface CodeScannerModalProps {
  visible: boolean;
  field: CodeField;
  onScanned: (code: string) => void;
  onClose: () => void;
}

/** Scans one code into a form's field, and closes itself. */
export function CodeScannerModal({
  visible,
  field,
  onScanned,
  onClose,
}: CodeScannerModalProps): ReactElement {
  const task = TASKS[field]();

  function take({ text }: ScannedCode): void {
    void notificationAsync(NotificationFeedbackType.Success);
    onScanned(tidyCode(text));
    onClose();
  }

  return (
    <Overlay visible={visible} label={task} onClose={onClose}>
      <Scanner hint={task} typedCodeAction={t("Use this code")} onCode={take} onClose={onClose} />
    </Overlay>
  );
}
