import { useIsFocused } from "@react-navigation/native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactElement, useEffect, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { FoundSheet } from "@/components/problems/found-sheet";
import { AttachSheet } from "@/components/scan/attach-sheet";
import { CodeResultSheet } from "@/components/scan/code-result-sheet";
import { ScanTray } from "@/components/scan/scan-tray";
import { Scanner } from "@/components/scan/scanner";
import { useLastOpened } from "@/components/scan/use-last-opened";
import { useScanTray } from "@/components/scan/use-scan-tray";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import { tidyCode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { likelyFieldOf, type ScannedCode } from "@/domain/scanning/scanned-code";
import { describeScan, soleMatchOf, type TrayRow } from "@/domain/scanning/tray";
import { isMissing } from "@/domain/tools/problems";
import type { Tool } from "@/domain/tools/tool";
import { useCodeLookup } from "@/hooks/use-code-lookup";

const { Success, Warning } = NotificationFeedbackType;

export function ScanScreen({ navigation }: ScreenProps<"Scan">): ReactElement {
  const isFocused = useIsFocused();
  const toast = useToast();
  const lookUp = useCodeLookup();
  const tray = useScanTray();
  const lastOpened = useLastOpened(isFocused);
  const guard = useDiscardGuard(!tray.isEmpty);
  const [mode, setMode] = useState<"one" | "several">("one");
  const [trayMessage, setTrayMessage] = useState<string | null>(null);
  const [hasSkippedRepeat, setSkippedRepeat] = useState(false);
  const [sheet, setSheet] = useState<{ kind: "result" | "attach"; code: ScannedCode } | null>(null);
  const [missingScan, setMissingScan] = useState<TrayRow | null>(null);
  const isGathering = mode === "several";

  useEffect(() => {
    if (isFocused && tray.isFinished) navigation.goBack();
  }, [isFocused, navigation, tray.isFinished]);

  function show({ code, tool }: TrayRow): void {
    if (!tool) return setSheet({ kind: "result", code });
    lastOpened.remember({ code, tool });
    navigation.push("ToolDetail", { toolId: tool.id });
  }

  function take(code: ScannedCode, tool: Tool | null): void {
    // A second label can be read before the first one's screen has covered the camera.
    if (!navigation.isFocused()) return;
    void notificationAsync(tool ? Success : Warning);
    setSheet(null);
    if (tool && isMissing(tool)) setMissingScan({ code, tool });
    else openOrGather({ code, tool });
  }

  function goOnAfterAnswer(): void {
    setMissingScan(null);
    if (missingScan && navigation.isFocused()) openOrGather(missingScan);
  }

  function openOrGather({ code, tool }: TrayRow): void {
    if (!isGathering) return show({ code, tool });

    setTrayMessage(describeScan({ code, tool }, tray));
    tray.put({ code, tool });
    // Whoever stopped to type a code or read a plate wants the answer now.
    if (!tool && code.source !== "barcode") show({ code, tool });
  }

  function read(code: ScannedCode): void {
    const tool = soleMatchOf(lookUp(code.text));
    const isRepeat = !isGathering && lastOpened.isStillInView({ code, tool });
    setSkippedRepeat(isRepeat);
    if (!isRepeat) take(code, tool);
  }

  function hint(): string {
    if (isGathering && trayMessage && !tray.isEmpty) return trayMessage;
    return hasSkippedRepeat
      ? t("To scan the same tool again, point away and back")
      : t("Any barcode or QR code");
  }

  function addAsNewTool(code: ScannedCode): void {
    setSheet(null);
    lastOpened.remember({ code, tool: null });
    navigation.navigate("AddTool", { code: tidyCode(code.text), codeField: likelyFieldOf(code) });
  }

  return (
    <>
      <Scanner
        isInFront={isFocused && !tray.isFinished}
        isPaused={sheet !== null || missingScan !== null || guard.question.visible}
        header={
          <SegmentedTabs
            onDark
            options={[
              { value: "one", label: t("One tool") },
              { value: "several", label: t("Several") },
            ]}
            value={mode}
            onChange={setMode}
          />
        }
        hint={hint()}
        typedCodeAction={t("Find tool")}
        footer={isGathering && <ScanTray tray={tray} onSortOut={show} />}
        onCode={read}
        onClose={() => navigation.goBack()}
      />
      <CodeResultSheet
        code={sheet?.kind === "result" ? sheet.code : null}
        onPick={take}
        onAdd={addAsNewTool}
        onAttach={(code) => setSheet({ kind: "attach", code })}
        onClose={() => setSheet(null)}
      />
      <AttachSheet
        code={sheet?.kind === "attach" ? sheet.code : null}
        onAttached={(code, tool) => {
          toast(t("Code attached"));
          take(code, tool);
        }}
        onClose={() => setSheet(null)}
      />
      <FoundSheet tools={missingScan?.tool ? [missingScan.tool] : []} onClose={goOnAfterAnswer} />
      <DiscardGuard
        guard={guard}
        title={t("Discard these scans?")}
        message={t("What is in the tray hasn't been transferred.")}
      />
    </>
  );
}
