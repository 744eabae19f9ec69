import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { colors, radius, spacing } from "@/theme";

interface ShutterButtonProps {
  /** The camera is starting, or the last photo is being saved. */
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, onPress }: ShutterButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={t("Shutter")}
      aria-busy={isBusy}
      disabled={isBusy}
      pressedScale={0.92}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator color={colors.dark} aria-hidden />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 88,
    height: 88,
    alignSelf: "center",
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.textInverse,
  },
  disc: {
    flex: 1,
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.textInverse,
  },
});
