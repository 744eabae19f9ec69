import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { coverKeyOf, type Tool } from "@/domain/tool";
import { useLayout } from "@/hooks/use-layout";
import { colors, spacing } from "@/theme";

const PHOTO_SIZE = 40;

/** A glimpse of what someone holds: a few cover photos, overlapping. */
export function ToolStack({ tools }: { tools: readonly Tool[] }): ReactElement | null {
  const { isCompact, isTablet } = useLayout();
  const phoneRoom = isCompact ? 1 : 3;
  const shown = tools
    .filter((tool) => coverKeyOf(tool) !== null)
    .slice(0, isTablet ? 8 : phoneRoom);
  if (shown.length === 0) return null;

  return (
    <View aria-hidden style={styles.stack}>
      {shown.map((tool) => (
        <Photo key={tool.id} photoKey={coverKeyOf(tool)} size={PHOTO_SIZE} style={styles.photo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row", paddingLeft: spacing.md },
  photo: { marginLeft: -spacing.md, borderWidth: 2, borderColor: colors.card },
});
