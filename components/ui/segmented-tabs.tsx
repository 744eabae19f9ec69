import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radius, shadows, spacing, TIGHT_FONT_SCALE, touch } from "@/theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  onDark = false,
  style,
}: SegmentedTabsProps<Value>): ReactElement {
  const restingInk = onDark ? colors.textInverse : colors.textSoft;
  return (
    <View role="tablist" style={[styles.track, onDark && styles.darkTrack, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.tab, selected && styles.selected]}>
              <Text
                variant="control"
                color={selected ? colors.brandText : restingInk}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  darkTrack: { backgroundColor: colors.scrim },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touch.target,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  tab: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button - spacing.xs,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
