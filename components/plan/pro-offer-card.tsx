import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { spacing, tones } from "@/theme";

const POINTS = [
  "As many tools as you own",
  "Import your whole list",
  "Stop any time and keep every tool",
];

/** With no store connected there is no price to show. */
export function ProOfferCard({ pricePerSeat }: { pricePerSeat: string | null }): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="workspace-premium" />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            Toolhand Pro
          </Text>
          <Text variant="label" tone="muted">
            {pricePerSeat ?? "Priced"} per person, per month
          </Text>
        </View>
      </View>
      {POINTS.map((point) => (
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
