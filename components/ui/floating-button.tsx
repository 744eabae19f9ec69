import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/hooks/use-layout";
import { radius, shadows, spacing } from "@/theme";

import { Button } from "./button";
import type { IconName } from "./icon";
import { useBottomInset } from "./layout/use-bottom-inset";

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: "accent" | "primary";
}

export function FloatingButton({
  variant = "accent",
  ...props
}: FloatingButtonProps): ReactElement {
  const { gutter } = useLayout();
  const bottom = useBottomInset() + gutter;
  return <Button {...props} variant={variant} style={[styles.button, { right: gutter, bottom }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    zIndex: 1,
    paddingHorizontal: spacing.xxl,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
