import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { colors, radius, shadows, spacing, TIGHT_FONT_SCALE, tones, touch } from "@/theme";

interface PassFailProps {
  /** Tells a screen reader what is being judged. */
  label: string;
  isFailed: boolean;
  onChange: (isFailed: boolean) => void;
}

const CHOICES = [
  { fails: false, label: () => t("Pass"), fill: colors.card, ink: tones.green.text },
  { fails: true, label: () => t("Fail"), fill: colors.danger, ink: colors.textInverse },
];

export function PassFail({ label, isFailed, onChange }: PassFailProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {CHOICES.map((choice) => {
        const isChosen = choice.fails === isFailed;
        return (
          <Touchable
            key={choice.label()}
            role="radio"
            aria-label={choice.label()}
            aria-checked={isChosen}
            onPress={() => onChange(choice.fails)}
            style={styles.target}
          >
            <View
              style={[
                styles.choice,
                isChosen && { backgroundColor: choice.fill, boxShadow: shadows.raised },
              ]}
            >
              <Text
                variant="control"
                color={isChosen ? choice.ink : colors.textSoft}
                align="center"
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              >
                {choice.label()}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  target: {
    flexGrow: 1,
    minWidth: touch.main,
    minHeight: touch.target,
    paddingVertical: spacing.xs,
  },
  choice: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.button - spacing.xs,
  },
});
