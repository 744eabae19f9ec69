import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { inputStyles } from "@/components/ui/fields/field";
import { Text } from "@/components/ui/text";
import { nextSignInCode } from "@/domain/account/sign-in-code";
import { t } from "@/domain/language/words";
import { SIGN_IN_CODE_LENGTH } from "@/domain/limits";
import { colors, spacing, TIGHT_FONT_SCALE, touch, typography } from "@/theme";

const POSITIONS = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, position) => position);

interface CodeBoxesProps {
  code: string;
  isWrong: boolean;
  onChange: (code: string) => void;
}

/** One real input lies over the boxes, so that pasting and autofill work as in any field. */
export function CodeBoxes({ code, isWrong, onChange }: CodeBoxesProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const next = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {POSITIONS.map((position) => (
          <View
            key={position}
            style={[
              inputStyles.box,
              styles.box,
              isWrong ? inputStyles.invalid : isFocused && position === next && inputStyles.focused,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
              {code[position]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("Six-digit code")}
        value={code}
        onChangeText={(text) => onChange(nextSignInCode(code, text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // This hides the caret. With `caretHidden`, Android would not offer Paste.
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: { flex: 1, minHeight: touch.main, justifyContent: "center" },
  // iOS sends no touches to a view that is fully see-through.
  input: { ...typography.input, color: colors.transparent, opacity: 0.02 },
});
