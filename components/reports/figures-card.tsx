import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ReportFigure } from "@/domain/reports/report";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

/** In a wide window the figures stand in the report's toolbar, and need no card. */
export function FiguresCard({ figures }: { figures: readonly ReportFigure[] }): ReactElement {
  const { isWide } = useLayout();
  const items = figures.map(({ label, value }) => (
    <View key={label} accessible style={styles.figure}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  ));
  return isWide ? (
    <View style={styles.bare}>{items}</View>
  ) : (
    <Card style={styles.card}>{items}</Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl },
  bare: { flexDirection: "row", gap: spacing.xxl, paddingHorizontal: spacing.md },
  figure: { flexGrow: 1, gap: spacing.xxs },
});
