import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { formatForTyping } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";
import { roundAmount } from "@/domain/stock/stock";
import { typedAmountField } from "@/domain/typed-amount";
import { colors, spacing, TIGHT_FONT_SCALE, touch, typography } from "@/theme";

import { inputStyles } from "./field";

interface StepperLook {
  /** What is being counted, for a screen reader, where a screen has several steppers. */
  name?: string;
  /** A large one fills its row. A medium one fits at the end of a list's row. */
  size?: "large" | "medium";
}

interface TextStepperProps extends StepperLook {
  text: string;
  onChangeText: (text: string) => void;
  invalid?: boolean;
  onBlur?: () => void;
  onSubmit?: () => void;
}

function amountIn(text: string): number | null {
  const amount = typedAmountField.safeParse(text).data ?? null;
  return amount !== null && amount >= 0 && amount <= MAX_STOCK_AMOUNT ? amount : null;
}

/** − and + around an amount that can also be typed, for a form that checks the text itself. */
export function TextStepper({
  name,
  size = "medium",
  text,
  onChangeText,
  invalid = false,
  onBlur,
  onSubmit,
}: TextStepperProps): ReactElement {
  function step(by: number): void {
    const next = Math.min(Math.max((amountIn(text) ?? 0) + by, 0), MAX_STOCK_AMOUNT);
    onChangeText(formatForTyping(roundAmount(next)));
  }

  return (
    <View style={[styles.row, size === "large" && styles.largeRow]}>
      <IconButton
        icon="remove"
        label={name ? t("One less of {{name}}", { name }) : t("One less")}
        variant="tinted"
        size={size}
        onPress={() => step(-1)}
      />
      <TextInput
        aria-label={name ? t("Amount of {{name}}", { name }) : t("Amount")}
        aria-invalid={invalid}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
        style={[inputStyles.box, styles.amount, styles[size], invalid && inputStyles.invalid]}
      />
      <IconButton
        icon="add"
        label={name ? t("One more of {{name}}", { name }) : t("One more")}
        variant="tinted"
        size={size}
        onPress={() => step(1)}
      />
    </View>
  );
}

interface StepperProps extends StepperLook {
  value: number;
  onChange: (value: number) => void;
}

/** The same for a number. Text that is no amount is marked, and gives way to the last good one. */
export function Stepper({ value, onChange, ...look }: StepperProps): ReactElement {
  const [typed, setTyped] = useState<{ text: string; value: number } | null>(null);
  const text = typed?.value === value ? typed.text : formatForTyping(value);

  function change(next: string): void {
    const amount = amountIn(next);
    setTyped({ text: next, value: amount ?? value });
    if (amount !== null) onChange(amount);
  }

  return (
    <TextStepper
      {...look}
      text={text}
      invalid={amountIn(text) === null}
      onChangeText={change}
      onBlur={() => setTyped(null)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  largeRow: { gap: spacing.md },
  amount: { paddingHorizontal: 0, textAlign: "center", color: colors.text },
  medium: {
    width: touch.main,
    minHeight: touch.target,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
  large: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.main,
    fontFamily: typography.hero.fontFamily,
    fontSize: typography.hero.fontSize,
  },
});
