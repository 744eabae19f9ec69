import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { spacing, tones } from "@/theme";

function proBenefits(): string[] {
  return [
    t("As many tools as you own"),
    t("Import your whole list"),
    t("Stop any time and keep every tool"),
  ];
}

/** With no store connected there is no price to show. */
export function ProOfferCard({ pricePerSeat }: { pricePerSeat: string | null }): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="workspace-premium" />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {t("Toolhand Pro")}
          </Text>
          <Text variant="label" tone="muted">
            {pricePerSeat === null
              ? t("Priced per person, per month")
              : t("{{pricePerSeat}} per person, per month", { pricePerSeat })}
          </Text>
        </View>
      </View>
      {proBenefits().map((point) => (
        <View key={point} style={styles.row}>
          <Icon name="check-circle" size={20} color={tones.green.solid} />
          <Text tone="soft" style={styles.words}>
            {point}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1 },
});
