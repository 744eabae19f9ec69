import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { filterTools, NO_FILTER } from "@/domain/tool-search";
import { useCompanyView, useStandingFacts } from "@/hooks/use-company-view";
import { colors, radius, spacing, TIGHT_FONT_SCALE, widths } from "@/theme";

/** How much is left to do, and the way to photograph a tool that gets no sticker. */
export function TaggingFooter({ onPhotoOnly }: { onPhotoOnly: () => void }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const tools = useCompanyView((view) => view.tools);
  const isComplete = useCompanyView((view) => view.isComplete);
  const facts = useStandingFacts();
  const noTag = filterTools(tools, { ...NO_FILTER, noTag: true }, facts).length;
  const noPhoto = filterTools(tools, { ...NO_FILTER, noPhoto: true }, facts).length;

  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
      <Text variant="control" tone="soft" align="center" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {isComplete
          ? t("{{noTag}} with no tag · {{noPhoto}} with no photo", { noTag, noPhoto })
          : t("Still loading your tools")}
      </Text>
      <Button
        label={t("Photo only")}
        icon="photo-camera"
        variant="tinted"
        size="medium"
        disabled={!isComplete}
        onPress={onPhotoOnly}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: "100%",
    maxWidth: widths.dialog,
    alignSelf: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
