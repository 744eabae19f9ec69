import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isPlace } from "@/components/navigation/places";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";
import { colors, spacing, TIGHT_FONT_SCALE, touch } from "@/theme";

const LEADING = {
  back: { icon: "arrow-back", label: () => t("Back") },
  close: { icon: "close", label: () => t("Close") },
} as const;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: keyof typeof LEADING | "none";
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = "back",
  onBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { name } = useRoute();
  const isInSidebar = useLayout().isWide && isPlace(name);

  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <View style={styles.side}>
        {leading !== "none" && !isInSidebar && (
          <IconButton
            icon={LEADING[leading].icon}
            label={LEADING[leading].label()}
            variant="neutral"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            tone="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  side: {
    minWidth: touch.target,
    minHeight: touch.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  titles: { flex: 1 },
});
