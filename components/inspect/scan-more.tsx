import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactElement, useState } from "react";

import { Scanner } from "@/components/scan/scanner";
import { Button } from "@/components/ui/button";
import { Overlay } from "@/components/ui/sheets/overlay";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import { soleMatchOf } from "@/domain/scanning/tray";
import type { Tool } from "@/domain/tools/tool";
import { useCodeLookup } from "@/hooks/use-code-lookup";

const { Success, Warning } = NotificationFeedbackType;

interface ScanMoreProps {
  toolIds: readonly string[];
  onAdd: (tool: Tool) => void;
}

function whyNotAdded({ id, name, status }: Tool, toolIds: readonly string[]): string | null {
  if (status === "retired") return t("{{name}} is retired.", { name });
  if (toolIds.includes(id)) return t("Already scanned: {{name}}", { name });
  return toolIds.length >= MAX_TOOLS_A_TRANSFER
    ? t("The list is full. Save it, then go on.")
    : null;
}

/** The camera stays on, and each scan adds a tool to the list. */
export function ScanMore({ toolIds, onAdd }: ScanMoreProps): ReactElement {
  const lookUp = useCodeLookup();
  const [isScanning, setScanning] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  function report(feedback: NotificationFeedbackType, words: string): void {
    void notificationAsync(feedback);
    setMessage(words);
  }

  function take({ text }: ScannedCode): void {
    const tool = soleMatchOf(lookUp(text));
    if (!tool) return report(Warning, t("That code doesn't point to one tool. Try another label."));
    const obstacle = whyNotAdded(tool, toolIds);
    if (obstacle) return report(Warning, obstacle);
    onAdd(tool);
    report(Success, t("Added: {{name}}", { name: tool.name }));
  }

  function close(): void {
    setScanning(false);
    setMessage(null);
  }

  return (
    <>
      <Button
        label={t("Scan more")}
        icon="qr-code-scanner"
        variant="accent"
        onPress={() => setScanning(true)}
      />
      <Overlay visible={isScanning} label={t("Scan more")} onClose={close}>
        <Scanner
          hint={message ?? t("Any barcode or QR code")}
          typedCodeAction={t("Find tool")}
          onCode={take}
          onClose={close}
        />
      </Overlay>
    </>
  );
}
