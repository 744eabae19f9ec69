import type { CSSProperties, ReactElement } from "react";

import type { DayProps } from "@/device/device";
import { colors, radius, spacing, touch, typography } from "@/theme";

export function DateInput({ label, value, onChange, latest }: DayProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  ...typography.input,
  boxSizing: "border-box",
  minHeight: touch.input,
  paddingInline: spacing.md,
  borderWidth: 1,
  borderStyle: "solid",
  borderColor: colors.borderStrong,
  borderRadius: radius.input,
  backgroundColor: colors.card,
  color: colors.text,
};
