import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radius, TIGHT_FONT_SCALE, tones } from "@/theme";

import { Text } from "./text";

const HIGHEST_SHOWN = 99;

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ count, style }: BadgeProps): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" tone="inverse" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: tones.red.text,
  },
});
