import { useIsFocused } from "@react-navigation/native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { PhotoCamera } from "@/components/camera/photo-camera";
import { Scanner } from "@/components/scan/scanner";
import { useLastOpened } from "@/components/scan/use-last-opened";
import { PickToolSheet } from "@/components/tagging/pick-tool-sheet";
import { TaggingFooter } from "@/components/tagging/tagging-footer";
import { TaggingTitle } from "@/components/tagging/tagging-title";
import { useSaveTagging } from "@/components/tagging/use-save-tagging";
import { t } from "@/domain/language/words";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import {
  stepAfterPhoto,
  stepAfterScan,
  stepForTool,
  type TaggingStep,
} from "@/domain/scanning/tagging-step";
import type { Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import { useCompanyView } from "@/hooks/use-company-view";
import { useServices } from "@/hooks/use-services";

export function TaggingScreen({ navigation }: ScreenProps<"Tagging">): ReactElement {
  const { webUrl } = useServices().settings;
  const lookUp = useCodeLookup();
  const isComplete = useCompanyView((view) => view.isComplete);
  const { savePhoto } = useSaveTagging();
  const [step, setStep] = useState<TaggingStep>({ name: "scan" });
  // It stays true while the photo camera fades out, because only one preview can be live.
  const [isPhotoCameraLive, setPhotoCameraLive] = useState(false);
  const isScannerInFront = useIsFocused() && !isPhotoCameraLive;
  const lastOpened = useLastOpened(isScannerInFront);
  const sticker = step.name === "pick" ? step.sticker : null;
  const subject = step.name === "shoot" ? step.tool : null;

  function goTo(next: TaggingStep, code: ScannedCode | null): void {
    setStep(next);
    if (next.name !== "shoot") return;
    setPhotoCameraLive(true);
    if (code) lastOpened.remember({ code, tool: next.tool });
  }

  function read(code: ScannedCode): void {
    if (lastOpened.isStillInView({ code, tool: null })) return;
    void notificationAsync(NotificationFeedbackType.Success);
    goTo(stepAfterScan(code, { matches: lookUp(code.text).matches, isComplete, webUrl }), code);
  }

  async function keepPhoto(tool: Tool, uri: string): Promise<void> {
    await savePhoto(tool.id, uri);
    setStep(stepAfterPhoto(tool));
  }

  function backToScanning(): void {
    setStep((present) => (present.name === "scan" ? present : { name: "scan" }));
  }

  return (
    <>
      <Scanner
        isInFront={isScannerInFront}
        isPaused={step.name !== "scan"}
        header={<TaggingTitle />}
        hint={(step.name === "scan" && step.message) || t("Scan the sticker on a tool")}
        typedCodeAction={t("Use this code")}
        footer={<TaggingFooter onPhotoOnly={() => setStep({ name: "pick", sticker: null })} />}
        onCode={read}
        onClose={() => navigation.goBack()}
      />
      <PickToolSheet
        visible={step.name === "pick"}
        sticker={sticker}
        onPicked={(tool) => goTo(stepForTool(tool), sticker)}
        onClose={backToScanning}
      />
      <PhotoCamera
        visible={subject !== null}
        title={subject?.name ?? ""}
        subtitle={(subject && toolNumberOf(subject)) ?? undefined}
        prompt={t("Photograph the whole tool")}
        onPhoto={async (uri) => subject && keepPhoto(subject, uri)}
        onClose={backToScanning}
        onClosed={() => setPhotoCameraLive(false)}
      />
    </>
  );
}
