import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "@/theme";

import { InlineError } from "./inline-error";
import { Text } from "./text";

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
    minHeight: 52,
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
