import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { colors, spacing, TIGHT_FONT_SCALE, touch } from "@/theme";

interface PhotoHeaderProps {
  title: string;
  subtitle?: string;
  closeLabel: string;
  onClose: () => void;
  action?: ReactNode;
}

export function PhotoHeader({
  title,
  subtitle,
  closeLabel,
  onClose,
  action,
}: PhotoHeaderProps): ReactElement {
  const line = {
    align: "center",
    numberOfLines: 1,
    maxFontSizeMultiplier: TIGHT_FONT_SCALE,
  } as const;
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={closeLabel} variant="onHero" onPress={onClose} />
      <View style={styles.titles}>
        <Text
          {...line}
          numberOfLines={subtitle ? 1 : 2}
          role="heading"
          variant="heading"
          tone="inverse"
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text {...line} variant="caption" color={colors.borderStrong}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

export function PhotoToolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.bar, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  action: { minWidth: touch.target },
  toolbar: { flexWrap: "wrap", justifyContent: "center", paddingVertical: spacing.md },
});
