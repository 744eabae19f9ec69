import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

import { TILE_GAP, TILE_PHOTO_RATIO, useGridColumns } from "./grid-layout";

const ROWS = 3;

export function GridSkeleton(): ReactElement {
  const columns = useGridColumns();
  return (
    <SkeletonGroup label={t("Loading tools")} style={styles.grid}>
      {Array.from({ length: ROWS }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: columns }, (_, column) => (
            <Card key={column} padding="none" style={styles.tile}>
              <Skeleton height="auto" style={styles.photo} />
              <View style={styles.lines}>
                <Skeleton width="70%" />
                <Skeleton width="45%" height={10} />
              </View>
            </Card>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { gap: TILE_GAP },
  row: { flexDirection: "row", gap: TILE_GAP },
  tile: { flex: 1 },
  photo: { aspectRatio: TILE_PHOTO_RATIO, borderRadius: 0 },
  lines: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.lg },
});
