import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, radius, touch } from "@/theme";

import { Badge } from "./badge";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANTS = {
  plain: { fill: colors.transparent, ink: colors.textMuted, corner: radius.pill },
  neutral: { fill: colors.fill, ink: colors.text, corner: radius.button },
  tinted: { fill: colors.brandTint, ink: colors.brandText, corner: radius.button },
  primary: { fill: colors.brand, ink: colors.textInverse, corner: radius.button },
  accent: { fill: colors.accent, ink: colors.text, corner: radius.pill },
  onHero: { fill: colors.glassStrong, ink: colors.textInverse, corner: radius.pill },
  onPhoto: { fill: colors.scrim, ink: colors.textInverse, corner: radius.pill },
};

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: "large" | "medium";
  badge?: number;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  size = "medium",
  badge = 0,
  loading = false,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { fill, ink, corner } = VARIANTS[disabled && variant === "primary" ? "neutral" : variant];
  const side = size === "large" ? touch.main : touch.target;

  return (
    <Touchable
      aria-label={badge > 0 ? `${label}, ${badge}` : label}
      aria-busy={loading}
      disabled={disabled || loading}
      pressedScale={0.92}
      style={[
        styles.button,
        { width: side, height: side, borderRadius: corner, backgroundColor: fill },
        style,
      ]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <Icon name={icon} size={24} color={disabled ? colors.control : ink} />
      )}
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: -2, right: -2 },
});
