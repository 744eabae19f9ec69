import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Overlay } from "@/components/ui/sheets/overlay";
import { SHEET_EXIT_MS, useSheetPresence } from "@/components/ui/sheets/use-sheet-presence";
import { colors } from "@/theme";

interface PhotoModalProps {
  label: string;
  onClose: () => void;
  /** It is gone, so iOS can now present the camera. */
  onClosed?: () => void;
  /** It is open for as long as it has something to show. */
  children: ReactNode;
}

/** The dark full screen that photos are looked at on. */
export function PhotoModal({
  label,
  onClose,
  onClosed,
  children,
}: PhotoModalProps): ReactElement | null {
  const isOpen = Boolean(children);
  const isPresent = useSheetPresence(isOpen, onClosed);
  if (!isPresent) return null;
  return (
    <Overlay label={label} onClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <Fade isOpen={isOpen}>{children}</Fade>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Fade({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [lastShown, setLastShown] = useState(children);
  if (isOpen && lastShown !== children) setLastShown(children);

  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    Keyboard.dismiss();
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: SHEET_EXIT_MS }));
  }, [opacity, isOpen]);

  return (
    <Animated.View style={[styles.dark, { paddingTop: top, paddingBottom: bottom }, fade]}>
      {lastShown}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, backgroundColor: colors.dark },
});
