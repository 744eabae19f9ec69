import type { CSSProperties, ReactElement } from "react";

import { Field, inputStyles } from "@/components/ui/field";
import type { DateFieldProps } from "@/device/device";
import { colors, radius, spacing, typography } from "@/theme";

export function DateField({ value, onChange, latest, ...field }: DateFieldProps): ReactElement {
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        value={value}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        style={inputStyle}
      />
    </Field>
  );
}

const inputStyle: CSSProperties = {
  ...typography.input,
  boxSizing: "border-box",
  minHeight: inputStyles.box.minHeight,
  paddingInline: spacing.md,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radius.input,
  backgroundColor: colors.card,
  color: colors.text,
};
