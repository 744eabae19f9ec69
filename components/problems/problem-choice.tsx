import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import type { ReportedResult } from "@/domain/records/problem-entries";
import { colors, radius, spacing, tones } from "@/theme";

const CHOICES = [
  {
    result: "broken",
    icon: "report",
    label: () => t("Broken"),
    meaning: () => t("Nobody should use it"),
  },
  {
    result: "not_here",
    icon: "search-off",
    label: () => t("Missing"),
    meaning: () => t("Not where it should be"),
  },
] as const;

interface ProblemChoiceProps {
  value: ReportedResult | null;
  onChange: (result: ReportedResult) => void;
}

export function ProblemChoice({ value, onChange }: ProblemChoiceProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={t("What is wrong")} style={styles.row}>
      {CHOICES.map(({ result, icon, label, meaning }) => {
        const isChosen = result === value;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isChosen}
            aria-label={label()}
            accessibilityHint={meaning()}
            onPress={() => onChange(result)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <Icon name={icon} size={32} color={isChosen ? tones.red.text : colors.textSoft} />
            <Text variant="strong" align="center">
              {label()}
            </Text>
            <Text variant="label" tone="soft" align="center">
              {meaning()}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  choice: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.border,
  },
  chosen: { borderColor: tones.red.text, backgroundColor: tones.red.fill },
});
