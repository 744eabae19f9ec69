import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radius, shadows, spacing } from "@/theme";

import { Touchable } from "./touchable";

const PADDING = { none: 0, tight: spacing.md, normal: spacing.lg };

interface CardProps extends Pick<ViewProps, "children" | "style" | "testID" | "aria-label"> {
  padding?: keyof typeof PADDING;
  onPress?: () => void;
}

export function Card({ padding = "normal", onPress, style, ...props }: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    padding === "none" && styles.flush,
    { padding: PADDING[padding] },
    style,
  ];
  if (!onPress) return <View {...props} style={cardStyle} />;
  return <Touchable {...props} onPress={onPress} pressedScale={0.98} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  flush: { gap: 0, overflow: "hidden" },
});
