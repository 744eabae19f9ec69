import { type ReactElement, type ReactNode, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { t } from "@/domain/language/words";
import type { Box } from "@/domain/scanning/camera-event";
import { colors, radius, spacing, TIGHT_FONT_SCALE, touch } from "@/theme";

/** Shares of the lens's range, which iOS spreads by ratio and Android evenly. */
const ZOOM_STEPS = Platform.select({ ios: [0.15, 0.3], default: [0.3, 0.5] });

interface ViewfinderProps {
  hint: string;
  zoom: number;
  onZoom: (zoom: number) => void;
  /** Reports where the frame is drawn, within the parent view. */
  onFrame: (frame: Box) => void;
  /** Buttons for the other ways to give a code. */
  children: ReactNode;
}

export function Viewfinder({
  hint,
  zoom,
  onZoom,
  onFrame,
  children,
}: ViewfinderProps): ReactElement {
  useAnnouncement(hint);
  const closer = ZOOM_STEPS.find((step) => step > zoom);
  const layouts = useRef<{ viewfinder?: Box; frame?: Box }>({});

  function noteLayout(part: "viewfinder" | "frame", layout: Box): void {
    layouts.current[part] = layout;
    const { viewfinder, frame } = layouts.current;
    if (!viewfinder || !frame) return;
    onFrame({ ...frame, x: viewfinder.x + frame.x, y: viewfinder.y + frame.y });
  }

  return (
    <View
      testID="viewfinder"
      style={styles.viewfinder}
      onLayout={({ nativeEvent }) => noteLayout("viewfinder", nativeEvent.layout)}
    >
      <View
        testID="viewfinder-frame"
        style={styles.frame}
        onLayout={({ nativeEvent }) => noteLayout("frame", nativeEvent.layout)}
      >
        <IconButton
          icon={closer ? "zoom-in" : "zoom-out"}
          label={closer ? t("Zoom in") : t("Zoom out")}
          variant={zoom > 0 ? "accent" : "onPhoto"}
          onPress={() => onZoom(closer ?? 0)}
        />
      </View>
      <View role="status" style={styles.hint}>
        <Text
          variant="control"
          tone="inverse"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        >
          {hint}
        </Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.sm,
  },
  frame: {
    width: "74%",
    maxWidth: 420,
    height: 200,
    minHeight: touch.main + spacing.md,
    flexShrink: 1,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.hero,
    borderColor: colors.accent,
  },
  hint: {
    maxWidth: 320,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.scrim,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
