import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { segmentStyles } from "@/components/ui/segment-styles";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { colors, spacing, TIGHT_FONT_SCALE, tones, touch } from "@/theme";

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
    <View role="radiogroup" aria-label={label} style={segmentStyles.track}>
      {CHOICES.map((choice) => {
        const isChosen = choice.fails === isFailed;
        return (
          <Touchable
            key={choice.label()}
            role="radio"
            aria-label={choice.label()}
            aria-checked={isChosen}
            onPress={() => onChange(choice.fails)}
            style={[segmentStyles.target, styles.target]}
          >
            <View
              style={[
                segmentStyles.face,
                styles.face,
                isChosen && [segmentStyles.chosen, { backgroundColor: choice.fill }],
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
  target: { minWidth: touch.main },
  face: { paddingHorizontal: spacing.md },
});
