import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { colors, spacing, typography } from "@/theme";

import { Field, inputStyles, type FieldProps } from "./field";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  /** An IconButton at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  ref,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const textInput = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const invalid = Boolean(error);

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      ref={ref}
      onFocusRequest={() => textInput.current?.focus()}
    >
      <View
        style={[
          inputStyles.box,
          focused && inputStyles.focused,
          invalid && inputStyles.invalid,
          focused && invalid && inputStyles.focusedInvalid,
          input.editable === false && styles.locked,
        ]}
      >
        <TextInput
          ref={textInput}
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.brand}
          // A box that grows, rather than scrolls, lets iOS keep the caret above the keyboard.
          scrollEnabled={!input.multiline}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[typography.input, inputStyles.text, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
  locked: { backgroundColor: colors.fill },
});
