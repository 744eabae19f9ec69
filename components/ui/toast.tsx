import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radius, shadows, spacing, tones, touch, widths } from "@/theme";

import { Icon } from "./icon";
import { Text } from "./text";

const KINDS = {
  success: {
    icon: "check-circle",
    ink: tones.green.border,
    haptic: NotificationFeedbackType.Success,
    ms: 3500,
  },
  info: {
    icon: "info",
    ink: tones.blue.border,
    haptic: NotificationFeedbackType.Warning,
    ms: 4500,
  },
  error: { icon: "error", ink: tones.red.border, haptic: NotificationFeedbackType.Error, ms: 7000 },
} as const;

type ToastKind = keyof typeof KINDS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error("useToast needs a ToastProvider above it.");
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

  // Effects depend on this function, so it keeps its identity.
  const show = useCallback<ShowToast>((message, kind = "success") => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
    void notificationAsync(KINDS[kind].haptic);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), KINDS[toast.kind].ms);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {/* At the top, clear of the keyboard and of every screen's main action. */}
      <View role="status" style={[styles.layer, { top: top + spacing.sm }]}>
        {toast && (
          <Animated.View key={toast.message} entering={FadeInUp.duration(200)} style={styles.toast}>
            <Icon name={KINDS[toast.kind].icon} color={KINDS[toast.kind].ink} />
            <Text variant="control" tone="inverse" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    width: "100%",
    maxWidth: widths.dialog,
    minHeight: touch.main,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
