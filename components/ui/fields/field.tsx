import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import { colors, radius, spacing, touch } from "@/theme";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** The label above any input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      {children}
      <InlineError message={error} />
      {!!hint && !error && (
        <Text variant="label" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: touch.input,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  // The box around the text shows the focus.
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 14,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
