import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, spacing, touch } from "@/theme";

import { CheckMark } from "./check-mark";
import { Icon } from "./icon";
import { RowContent, type RowContentProps } from "./row-content";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Something to read at the row's end, such as a total. */
  trailing?: ReactNode;
  /** A control of its own. It sits beside the pressable part, where screen readers can reach it. */
  action?: ReactNode;
  /** Makes the row one choice of several. */
  checked?: boolean;
  chevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  "aria-label"?: string;
}

export function ListRow({
  value,
  trailing,
  action,
  checked,
  chevron,
  disabled,
  onPress,
  "aria-label": label,
  ...content
}: ListRowProps): ReactElement {
  const isChoice = checked !== undefined;
  const leadsOn = Boolean(onPress) && !isChoice && !action;
  const inside = (
    <>
      <RowContent {...content} titleTone={disabled ? "muted" : content.titleTone} />
      {!!value && (
        <Text
          variant="label"
          weight="medium"
          tone="muted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {isChoice && <CheckMark checked={checked} />}
      {(chevron ?? leadsOn) && <Icon name="chevron-right" color={colors.control} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isChoice ? "radio" : "button"}
          aria-checked={checked}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          pressedScale={0.985}
          style={styles.main}
        >
          {inside}
        </Touchable>
      ) : (
        <View style={styles.main}>{inside}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    minHeight: touch.main,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
  value: { maxWidth: "40%" },
  action: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
});
