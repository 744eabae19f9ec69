import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { colors, spacing } from "@/theme";

interface ToolStackProps {
  tools: readonly Tool[];
  max: number;
  size: number;
}

/** A glimpse of what someone holds: a few cover photos, overlapping. */
export function ToolStack({ tools, max, size }: ToolStackProps): ReactElement | null {
  const shown = tools.filter((tool) => coverKeyOf(tool) !== null).slice(0, max);
  if (shown.length === 0) return null;

  return (
    <View aria-hidden style={styles.stack}>
      {shown.map((tool) => (
        <Photo key={tool.id} photoKey={coverKeyOf(tool)} size={size} style={styles.photo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row", paddingLeft: spacing.sm },
  photo: { marginLeft: -spacing.sm, borderWidth: 2, borderColor: colors.card },
});
