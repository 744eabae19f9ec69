import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { colors, radius, TIGHT_FONT_SCALE, touch } from "@/theme";

interface StepButtonProps {
  direction: "earlier" | "later";
  /** Left out at the end of the history. */
  onPress?: () => void;
}

export function StepButton({ direction, onPress }: StepButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={direction === "earlier" ? t("Earlier hand-over") : t("Later hand-over")}
      disabled={!onPress}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        variant="control"
        color={onPress ? colors.textInverse : colors.control}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {direction === "earlier"
          ? t("Earlier", { context: "handOver" })
          : t("Later", { context: "handOver" })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    maxWidth: 160,
    height: touch.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.glassStrong,
  },
});
