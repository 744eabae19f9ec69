import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { spacing } from "@/theme";

interface PageArrowsProps {
  index: number;
  count: number;
  /** Completes "Previous" and "Next" for a screen reader. */
  noun?: string;
  onTurn: (index: number) => void;
}

/** Lies over paged photos, for those who can't swipe: gloves, a mouse, a screen reader. */
export function PageArrows({
  index,
  count,
  noun = "photo",
  onTurn,
}: PageArrowsProps): ReactElement | null {
  if (count < 2) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.arrows]}>
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          label={`Previous ${noun}`}
          variant="onPhoto"
          onPress={() => onTurn(index - 1)}
        />
      )}
      {index < count - 1 && (
        <IconButton
          icon="chevron-right"
          label={`Next ${noun}`}
          variant="onPhoto"
          onPress={() => onTurn(index + 1)}
          style={styles.next}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arrows: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    pointerEvents: "box-none",
  },
  next: { marginLeft: "auto" },
});
