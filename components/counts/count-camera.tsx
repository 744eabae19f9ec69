import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TorchButton } from "@/components/camera/torch-button";
import { useCamera } from "@/components/camera/use-camera";
import { CodeCamera } from "@/components/scan/code-camera";
import { Banner } from "@/components/ui/banner";
import { Pill } from "@/components/ui/pill";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { t } from "@/domain/language/words";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import { useLayout } from "@/hooks/use-layout";
import { useServices } from "@/hooks/use-services";
import { colors, radius, spacing } from "@/theme";

import type { Outcome } from "./use-ticking";

const SHARE_OF_SCREEN = 0.22;

interface CountCameraProps {
  isPaused: boolean;
  outcome: Outcome | null;
  onCode: (code: ScannedCode) => void;
}

/** The strip of live picture above a count. */
export function CountCamera({ isPaused, outcome, onCode }: CountCameraProps): ReactElement {
  const camera = useCamera();
  const isFocused = useIsFocused();
  const lookUp = useCodeLookup();
  const { openSettings } = useServices().device;
  const { height, gutter, isTablet } = useLayout();
  useAnnouncement(outcome?.text);
  const { state } = camera;
  const status = (
    <View role="status" style={styles.status}>
      {outcome && <Pill label={outcome.text} tone={outcome.tone} />}
    </View>
  );

  if (state !== "granted" && state !== "asking") {
    const isBlocked = state === "blocked";
    const mend = isBlocked ? openSettings : camera.retry;
    return (
      <View style={[styles.noCamera, { paddingHorizontal: gutter }]}>
        <Banner
          tone="grey"
          icon="no-photography"
          title={state === "failed" ? t("The camera won't start") : t("The camera is off")}
          text={t("Tap photos, type codes or use a USB scanner.")}
          {...(mend && {
            actionLabel: isBlocked ? t("Open Settings") : t("Try again"),
            onPress: mend,
          })}
        />
        {status}
      </View>
    );
  }

  return (
    <View style={[styles.picture, isTablet && styles.inset, { height: height * SHARE_OF_SCREEN }]}>
      {isFocused && state === "granted" && (
        <CodeCamera
          camera={camera}
          zoom={0}
          scanArea={null}
          isWanted={!isPaused}
          isKnown={(text) => lookUp(text).matches.length > 0}
          onCode={onCode}
        />
      )}
      <View style={styles.frame} />
      {status}
      <View style={styles.torch}>
        <TorchButton camera={camera} variant="onPhoto" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    overflow: "hidden",
    backgroundColor: colors.dark,
  },
  inset: { marginTop: spacing.lg, marginHorizontal: spacing.xxl, borderRadius: radius.card },
  frame: {
    flex: 1,
    width: "54%",
    maxWidth: 320,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: colors.accent,
  },
  status: { minHeight: spacing.xxl, maxWidth: "100%" },
  torch: { position: "absolute", top: spacing.sm, right: spacing.sm },
  noCamera: { gap: spacing.sm, paddingTop: spacing.md },
});
