import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ChecklistItem } from "@/domain/company/onboarding";
import { t } from "@/domain/language/words";
import { radius, spacing, TIGHT_FONT_SCALE } from "@/theme";

import { STEPS } from "./steps";
import { useStartStep } from "./use-checklist";

export function StepTile({ step, isDone }: ChecklistItem): ReactElement {
  const start = useStartStep();
  const { icon, shortTitle } = STEPS[step];
  const label = (
    <Text
      variant="caption"
      weight={isDone ? "medium" : "semibold"}
      tone={isDone ? "muted" : "default"}
      align="center"
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
    >
      {shortTitle()}
    </Text>
  );

  if (isDone) {
    return (
      <View
        accessible
        role="img"
        aria-label={t("{{step}}, done", { step: shortTitle() })}
        style={styles.tile}
      >
        <IconTile icon="check" tone="green" />
        {label}
      </View>
    );
  }
  return (
    <Touchable onPress={() => start(step)} style={styles.tile}>
      <IconTile icon={icon} />
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: "center", gap: spacing.xs, borderRadius: radius.input },
});
