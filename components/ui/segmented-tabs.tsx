import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, TIGHT_FONT_SCALE } from "@/theme";

import { segmentStyles } from "./segment-styles";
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
    <View role="tablist" style={[segmentStyles.track, onDark && styles.darkTrack, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        const canWrap = option.label.includes(" ");
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[segmentStyles.target, canWrap && styles.shrinking]}
          >
            <View style={[segmentStyles.face, selected && segmentStyles.chosen]}>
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
  darkTrack: { backgroundColor: colors.scrim },
  shrinking: { flexShrink: 1 },
});
