import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { spacing } from "@/theme";

import { PAGING_LABELS, type PhotoSubject } from "./paging-labels";

interface PageArrowsProps {
  index: number;
  count: number;
  subject: PhotoSubject;
  onTurn: (index: number) => void;
}

/** Lies over paged photos, for those who can't swipe: gloves, a mouse, a screen reader. */
export function PageArrows({
  index,
  count,
  subject,
  onTurn,
}: PageArrowsProps): ReactElement | null {
  if (count < 2) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.arrows]}>
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          label={PAGING_LABELS[subject].previous()}
          variant="onPhoto"
          onPress={() => onTurn(index - 1)}
        />
      )}
      {index < count - 1 && (
        <IconButton
          icon="chevron-right"
          label={PAGING_LABELS[subject].next()}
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
