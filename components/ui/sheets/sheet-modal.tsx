import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/use-layout";
import { colors, radius, shadows, spacing, widths } from "@/theme";

import { Overlay } from "./overlay";
import { SHEET_EXIT_MS } from "./use-sheet-presence";

const ENTER = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXIT = { duration: SHEET_EXIT_MS };
const DRAG_TO_CLOSE = 80;

interface SheetModalProps {
  label: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet's backdrop, panel and motion. */
export function SheetModal({ label, visible, onClose, children }: SheetModalProps): ReactElement {
  const { isTablet } = useLayout();
  const { top, bottom } = useSafeAreaInsets();

  // Screens often clear what a sheet shows as they close it, so it slides out with its last content.
  const [content, setContent] = useState(children);
  if (visible && content !== children) setContent(children);

  const shown = useSharedValue(0);
  const dragged = useSharedValue(0);
  useEffect(() => {
    shown.set(visible ? withTiming(1, ENTER) : withTiming(0, EXIT));
    if (!visible) Keyboard.dismiss();
  }, [shown, visible]);

  const travel = isTablet ? spacing.lg : 240;
  const backdropMotion = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const panelMotion = useAnimatedStyle(() => ({
    opacity: Math.min(1, shown.get() * 2),
    transform: [{ translateY: (1 - shown.get()) * travel + dragged.get() }],
  }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragged.set(withTiming(0));
      if (translationY > DRAG_TO_CLOSE) onClose();
    });

  return (
    <Overlay label={label} onClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, !visible && styles.leaving]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropMotion]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.fill}
        >
          <View
            style={[
              styles.stage,
              isTablet && styles.dialogStage,
              { paddingTop: top + spacing.xxl },
            ]}
          >
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[
                styles.panel,
                isTablet ? styles.dialog : { paddingBottom: bottom },
                panelMotion,
              ]}
            >
              {!isTablet && (
                <GestureDetector gesture={drag}>
                  <View collapsable={false} style={styles.grip}>
                    <View style={styles.grabber} />
                  </View>
                </GestureDetector>
              )}
              {content}
            </Animated.View>
            {/* After the panel, so that a browser's first focus lands in the sheet. */}
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  leaving: { pointerEvents: "none" },
  backdrop: { backgroundColor: colors.backdrop },
  stage: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  dialogStage: { justifyContent: "center", alignItems: "center", paddingBottom: spacing.xxl },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  dialog: { width: widths.dialog, borderRadius: radius.sheet, boxShadow: shadows.floating },
  // Lies over the title and stops short of the close button.
  grip: {
    position: "absolute",
    zIndex: 1,
    top: 0,
    left: 64,
    right: 64,
    height: 56,
    alignItems: "center",
    paddingTop: spacing.sm,
  },
  grabber: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
});
