import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { Illustration, type IllustrationName } from "./illustrations/illustration";
import { Text } from "./text";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  text?: string;
  /** Smaller on a phone, for a part of a screen such as one tab. */
  compact?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  text,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { isCompact, isTablet } = useLayout();
  const isSmall = isCompact || (compact && !isTablet);
  return (
    <View style={[styles.empty, { paddingVertical: isSmall ? spacing.md : spacing.xxxl }]}>
      <Illustration name={illustration} width={isSmall ? 120 : 180} />
      <View style={styles.block}>
        <Text role="heading" aria-level={2} variant={isSmall ? "heading" : "title"} align="center">
          {title}
        </Text>
        {!!text && (
          <Text tone="muted" align="center">
            {text}
          </Text>
        )}
      </View>
      {children && <View style={styles.block}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  block: { width: "100%", maxWidth: 320, gap: spacing.sm },
});
