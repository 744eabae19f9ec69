import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radius, spacing, TIGHT_FONT_SCALE, tones, type Tone } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface PillProps {
  label: string;
  tone: Tone;
  /** Takes the place of the dot. */
  icon?: IconName;
  dot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone, icon, dot = true, style }: PillProps): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        {dot && !icon && <View style={[styles.dot, { backgroundColor: text }]} />}
        <Text
          variant="caption"
          weight="semibold"
          color={text}
          numberOfLines={2}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its text in a column, yet lets a row centre it.
  hug: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
