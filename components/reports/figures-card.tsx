import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ReportFigure } from "@/domain/reports/report";
import { spacing } from "@/theme";

export function FiguresCard({ figures }: { figures: readonly ReportFigure[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap" },
  figure: { flexGrow: 1, gap: spacing.xxs },
});
