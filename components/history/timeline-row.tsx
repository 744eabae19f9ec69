import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import type { HistoryEntry } from "@/domain/records/history";
import { colors, radius, spacing, type Tone, tones } from "@/theme";

const DOT = 12;

const STATE_TONES: Record<HistoryEntry["state"], Tone> = {
  applied: "blue",
  queued: "amber",
  pending: "amber",
  declined: "red",
  withdrawn: "grey",
  refused: "red",
};

interface TimelineRowProps {
  state: HistoryEntry["state"];
  children: ReactNode;
}

/** A card beside a dot. Rows bring their own gap, so that the line between the dots is unbroken. */
export function TimelineRow({ state, children }: TimelineRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={[styles.dot, { backgroundColor: tones[STATE_TONES[state]].solid }]} />
      </View>
      <Card padding="tight" style={styles.card}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  rail: { width: DOT, alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  dot: {
    position: "absolute",
    top: spacing.lg,
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
  },
  card: { flex: 1, gap: spacing.sm, marginBottom: 10 },
});
