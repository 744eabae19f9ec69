import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { colors, radius, spacing, TIGHT_FONT_SCALE } from "@/theme";

/** It lies over the live picture, so it has a dark ground of its own. */
export function TaggingTitle(): ReactElement {
  return (
    <View style={styles.title}>
      <Text
        role="heading"
        variant="strong"
        tone="inverse"
        align="center"
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {t("Tag and photograph")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { padding: spacing.sm, borderRadius: radius.input, backgroundColor: colors.scrim },
});
