import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StatusPill } from "@/components/tool/tool-status-pill";
import { Text } from "@/components/ui/text";
import type { HistoryEntry } from "@/domain/records/history";
import { spacing } from "@/theme";

interface EntryHeadingProps {
  title: string;
  lines: readonly string[];
  state: HistoryEntry["state"];
  /** For an entry that no longer counts. */
  isStruckOut?: boolean;
  /** A photo, a figure or a button at the card's right edge. */
  children?: ReactNode;
}

export function EntryHeading({
  title,
  lines,
  state,
  isStruckOut = false,
  children,
}: EntryHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text
          variant="strong"
          tone={isStruckOut ? "muted" : "default"}
          style={isStruckOut && styles.struckOut}
        >
          {title}
        </Text>
        {lines.map((line, position) => (
          <Text key={position} variant="label" tone="muted">
            {line}
          </Text>
        ))}
        {(state === "queued" || state === "pending") && (
          <View style={styles.pill}>
            <StatusPill status={state === "queued" ? "pendingSync" : "awaitingApproval"} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  words: { flex: 1 },
  struckOut: { textDecorationLine: "line-through" },
  pill: { marginTop: 6 },
});
