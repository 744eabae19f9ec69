import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { colors, radius, spacing } from "@/theme";

/** "1 / 3" in a photo's corner. A single photo needs no count. */
export function PhotoCount({
  index,
  count,
}: {
  index: number;
  count: number;
}): ReactElement | null {
  if (count < 2) return null;
  return (
    <View style={styles.count}>
      <Text variant="caption" weight="bold" tone="inverse" accessibilityLiveRegion="polite">
        {`${index + 1} / ${count}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
});
