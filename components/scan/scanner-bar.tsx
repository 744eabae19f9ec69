import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { spacing, touch } from "@/theme";

interface ScannerBarProps {
  /** Null when there is no camera, and so no torch. */
  isTorchOn: boolean | null;
  onTorch: (isOn: boolean) => void;
  onClose: () => void;
  children: ReactNode;
}

export function ScannerBar({
  isTorchOn,
  onTorch,
  onClose,
  children,
}: ScannerBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Close" variant="onPhoto" onPress={onClose} />
      <View style={styles.middle}>{children}</View>
      <View style={styles.torch}>
        {isTorchOn !== null && (
          <IconButton
            icon="flashlight-on"
            label="Torch"
            role="switch"
            aria-checked={isTorchOn}
            variant={isTorchOn ? "accent" : "onPhoto"}
            onPress={() => onTorch(!isTorchOn)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  middle: { flex: 1, maxWidth: 220 },
  torch: { width: touch.target },
});
