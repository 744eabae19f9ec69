import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Overlay } from "@/components/ui/sheets/overlay";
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
export function PhotoModal({ children, ...overlay }: PhotoModalProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay} visible={Boolean(children)}>
      <StatusBar style="light" />
      <View style={[styles.dark, { paddingTop: top, paddingBottom: bottom }]}>{children}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, backgroundColor: colors.dark },
});
