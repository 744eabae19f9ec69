import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { colors, fonts, typography, type FontWeight, type TextVariant } from "@/theme";

const TONE_COLORS = {
  default: colors.text,
  soft: colors.textSoft,
  muted: colors.textMuted,
  brand: colors.brand,
  danger: colors.danger,
  inverse: colors.textInverse,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: keyof typeof TONE_COLORS;
  /** A colour from the theme, where no tone fits. */
  color?: string;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
}

export function Text({
  variant = "body",
  tone = "default",
  color,
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      style={[
        typography[variant],
        { color: color ?? TONE_COLORS[tone], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...props}
    />
  );
}
