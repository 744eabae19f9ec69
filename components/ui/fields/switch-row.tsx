import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";

import { RowContent, type RowContentProps } from "@/components/ui/row-content";
import { colors, spacing, touch } from "@/theme";

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

// A browser colours the thumb of a switch that is on by a prop of its own.
const THUMB = { thumbColor: colors.card, activeThumbColor: colors.card };

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={styles.words}
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        {...THUMB}
        // Switch, unlike View, passes aria-label to the phone untranslated.
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        trackColor={{ false: colors.control, true: colors.brand }}
        ios_backgroundColor={colors.control}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md },
  words: {
    flex: 1,
    minHeight: touch.main,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  switch: { alignSelf: "center", height: 28 },
});
