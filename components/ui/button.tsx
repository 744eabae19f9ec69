import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, radius, spacing, touch } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANTS = {
  primary: { fill: colors.brand, ink: colors.textInverse },
  tinted: { fill: colors.brandTint, ink: colors.brandText },
  neutral: { fill: colors.fill, ink: colors.text },
  danger: { fill: colors.danger, ink: colors.textInverse },
  dangerQuiet: { fill: colors.fill, ink: colors.danger },
  accent: { fill: colors.accent, ink: colors.text },
  onDark: { fill: colors.scrim, ink: colors.textInverse },
  onTint: { fill: colors.card, ink: colors.text },
  link: { fill: colors.transparent, ink: colors.brand },
};

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  size?: "large" | "medium";
  icon?: IconName;
  loading?: boolean;
}

function paint(variant: ButtonVariant, isOff: boolean): { fill: string; ink: string } {
  if (!isOff) return VARIANTS[variant];
  return { fill: variant === "link" ? colors.transparent : colors.track, ink: colors.textMuted };
}

export function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, ink } = paint(variant, Boolean(disabled) && !loading);
  const isLight = variant === "link" || variant === "onDark";
  const isLarge = size === "large" && !isLight;
  const filledText = isLarge ? "button" : "strong";

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        isLarge && styles.large,
        variant === "link" && styles.link,
        variant === "onDark" && styles.onDark,
        { backgroundColor: fill },
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator color={ink} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={isLarge ? 22 : 20} color={ink} />}
      <Text
        variant={isLight ? "control" : filledText}
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.target,
    minWidth: touch.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  large: { minHeight: touch.main },
  link: { paddingHorizontal: 0 },
  onDark: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.glassLine },
  label: { flexShrink: 1 },
});
