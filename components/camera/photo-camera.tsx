import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoHeader } from "@/components/photos/photo-bars";
import { PhotoModal } from "@/components/photos/photo-modal";
import { Banner } from "@/components/ui/banner";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { type Action, useAction } from "@/hooks/use-action";
import { spacing, TIGHT_FONT_SCALE, type Tone, widths } from "@/theme";

import { CameraPreview } from "./camera-preview";
import { NoCameraCard } from "./no-camera-card";
import { ShutterButton } from "./shutter-button";
import { TorchButton } from "./torch-button";
import { type Camera, useCamera } from "./use-camera";

const noCameraAdvice = (): Record<"notAllowed" | "failed", string> => ({
  notAllowed: t("Toolhand needs the camera to photograph tools. Allow it in your settings."),
  failed: t("Close any other app that is using it and try again."),
});

interface CameraWords {
  title: string;
  subtitle?: string;
  warnings?: readonly { label: string; tone: Tone }[];
  /** Above the shutter: what to photograph. */
  prompt: string;
}

interface PhotoCameraProps extends CameraWords {
  visible: boolean;
  /** Saves the photo, which is in the cache. If it rejects, the camera shows why. */
  onPhoto: (uri: string) => Promise<unknown>;
  /** Called once the photo is saved, or when the user backs out. */
  onClose: () => void;
  /** Its preview is gone, so another can start. */
  onClosed?: () => void;
}

/** The app's own full-screen camera. Its shutter saves the photo, with no step to confirm it. */
export function PhotoCamera({
  visible,
  onPhoto,
  onClose,
  onClosed,
  ...words
}: PhotoCameraProps): ReactElement {
  const shutter = useAction(async (camera: Camera) => {
    await onPhoto(await camera.takePhoto());
    onClose();
  });

  function backOut(): void {
    // A pressed shutter can't be taken back, so its outcome must be seen.
    if (shutter.isRunning) return;
    shutter.clearProblem();
    onClose();
  }

  return (
    <PhotoModal label={t("Camera")} onClose={backOut} onClosed={onClosed}>
      {visible && <OpenCamera {...words} shutter={shutter} onClose={backOut} />}
    </PhotoModal>
  );
}

interface OpenCameraProps extends CameraWords {
  shutter: Action<[Camera]>;
  onClose: () => void;
}

function OpenCamera({
  title,
  subtitle,
  warnings = [],
  prompt,
  shutter,
  onClose,
}: OpenCameraProps): ReactElement {
  const camera = useCamera();
  const { state } = camera;

  return (
    <>
      <PhotoHeader
        title={title}
        subtitle={subtitle}
        closeLabel={t("Close camera")}
        onClose={onClose}
        action={<TorchButton camera={camera} variant="onHero" />}
      />
      <View style={styles.warnings}>
        {warnings.map(({ label, tone }) => (
          <Pill key={label} label={label} tone={tone} />
        ))}
      </View>
      {state === "granted" || state === "asking" ? (
        <>
          <View style={styles.picture}>
            {state === "granted" && (
              <CameraPreview camera={camera} responsiveOrientationWhenOrientationLocked />
            )}
          </View>
          <View style={styles.controls}>
            {shutter.problem && (
              <Banner tone="red" icon="error-outline" text={shutter.problem.message} />
            )}
            <Text
              variant="strong"
              tone="inverse"
              align="center"
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            >
              {prompt}
            </Text>
            <ShutterButton
              isBusy={!camera.isReady || shutter.isRunning}
              onPress={() => void shutter.run(camera)}
            />
          </View>
        </>
      ) : (
        <NoCameraCard reason={state} advice={noCameraAdvice()} onRetry={camera.retry} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warnings: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  picture: { flex: 1, overflow: "hidden" },
  controls: {
    width: "100%",
    maxWidth: widths.dialog,
    alignSelf: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
