import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { t } from "@/domain/language/words";
import { colors, shadows, spacing, typography } from "@/theme";

import { inputStyles } from "./field";

interface SearchBoxProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  value: string;
  onChangeText: (text: string) => void;
  /** What a screen reader says. */
  label?: string;
}

export function SearchBox({ label = t("Search"), ...input }: SearchBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputStyles.box, styles.box, focused && inputStyles.focused]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.brand}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[typography.input, inputStyles.text, styles.text]}
        {...input}
      />
      {input.value !== "" && (
        <IconButton icon="close" label={t("Clear search")} onPress={() => input.onChangeText("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    paddingLeft: spacing.md,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  text: { paddingHorizontal: spacing.sm },
});
