import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { type PickerOption, PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { radius, spacing, type Tone, tones, touch } from "@/theme";

interface PickerChipProps<Value extends string> {
  /** What the choice is about, for screen readers. */
  subject: string;
  label: string;
  question: string;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  tone?: Tone;
  disabled: boolean;
  onSelect: (value: Value) => void;
}

/** Shows a choice, and opens the list of the others. */
export function PickerChip<Value extends string>({
  subject,
  label,
  question,
  tone = "blue",
  disabled,
  ...list
}: PickerChipProps<Value>): ReactElement {
  // A review has dozens of chips, so a list is not mounted until it is first opened.
  const [isOpen, setOpen] = useState<boolean>();
  const { text, fill, border } = tones[tone];
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${subject}, ${label}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <View style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
          <Text variant="control" color={text} numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Icon name="expand-more" size={18} color={text} />
        </View>
      </Touchable>
      {isOpen !== undefined && (
        <PickerSheet {...list} visible={isOpen} title={question} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touch.target,
    maxWidth: 190,
    flexShrink: 1,
    justifyContent: "center",
    borderRadius: radius.button,
  },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
