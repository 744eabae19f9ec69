import { Fragment, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatNumber } from "@/domain/language/numbers";
import { useLayout } from "@/hooks/use-layout";
import { colors, radius, spacing, TIGHT_FONT_SCALE, touch } from "@/theme";

export interface HeroCount {
  label: string;
  value: number | string;
  onPress?: () => void;
  /** Set it on a count that switches a filter on and off. */
  selected?: boolean;
}

interface HeroCountsProps {
  counts: readonly HeroCount[];
  style?: StyleProp<ViewStyle>;
}

export function HeroCounts({ counts, style }: HeroCountsProps): ReactElement {
  const { isTablet } = useLayout();
  const isCrowded = !isTablet && counts.length > 3;
  return (
    <View style={[styles.strip, style]}>
      {counts.map((count, index) => (
        <Fragment key={count.label}>
          {index > 0 && <View style={styles.rule} />}
          <Count {...count} small={isCrowded} />
        </Fragment>
      ))}
    </View>
  );
}

function Count({
  label,
  value,
  onPress,
  selected,
  small,
}: HeroCount & { small: boolean }): ReactElement {
  const figure = typeof value === "number" ? formatNumber(value) : value;
  const ink = selected ? colors.brandText : colors.textInverse;
  const content = (
    <>
      <Text
        variant={small ? "heading" : "title"}
        color={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {figure}
      </Text>
      <Text variant="caption" color={ink} align="center" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {label}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.count}>
        {content}
      </View>
    );

  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={`${figure} ${label}`}
      onPress={onPress}
      style={[styles.count, selected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.glass,
  },
  rule: { width: 1, marginVertical: 6, backgroundColor: colors.glassLine },
  count: {
    flex: 1,
    minHeight: touch.target,
    alignItems: "center",
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
    borderRadius: radius.input,
  },
  selected: { backgroundColor: colors.card },
});
