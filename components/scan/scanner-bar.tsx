import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TorchButton } from "@/components/camera/torch-button";
import type { Camera } from "@/components/camera/use-camera";
import { IconButton } from "@/components/ui/icon-button";
import { t } from "@/domain/language/words";
import { spacing, touch } from "@/theme";

interface ScannerBarProps {
  camera: Camera;
  onClose: () => void;
  children: ReactNode;
}

export function ScannerBar({ camera, onClose, children }: ScannerBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t("Close")} variant="onPhoto" onPress={onClose} />
      <View style={styles.middle}>{children}</View>
      <View style={styles.torch}>
        <TorchButton camera={camera} variant="onPhoto" />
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
