import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Zoom } from "@/components/photos/use-zoom";
import { ZoomPager } from "@/components/photos/zoom-pager";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { colors, radius, spacing, TIGHT_FONT_SCALE } from "@/theme";

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_FONT_SCALE };

/** The tool as it was photographed at one time. */
export interface Sighting {
  id: string;
  photoKeys: readonly string[];
  recordedAt?: number;
  title: string;
  detail: string;
  comment: string | null;
}

interface ComparisonPaneProps {
  side: "before" | "after";
  sighting: Sighting;
  zoom: Zoom;
}

/** Both panes have words of the same height, so that their photos are at the same scale. */
export function ComparisonPane({ side, sighting, zoom }: ComparisonPaneProps): ReactElement {
  const [index, setIndex] = useState(0);
  const { photoKeys, title, detail, comment } = sighting;
  const label = side === "before" ? t("Before") : t("After");

  return (
    <View role="group" aria-label={label} style={styles.pane}>
      <View style={styles.words}>
        <View style={styles.title}>
          <Text {...ONE_LINE} variant="strong" tone="inverse" style={styles.fill}>
            {title}
          </Text>
          <Pill label={label} tone={side === "before" ? "grey" : "blue"} dot={false} />
        </View>
        <Text {...ONE_LINE} variant="caption" color={colors.borderStrong}>
          {detail}
        </Text>
      </View>
      <View style={styles.fill}>
        <ZoomPager
          photoKeys={photoKeys}
          recordedAt={sighting.recordedAt}
          index={index}
          onIndexChange={setIndex}
          zoom={zoom}
          subject={side}
        />
        {!!comment && !zoom.isZoomed && (
          <View style={styles.comment}>
            <Text {...ONE_LINE} numberOfLines={2} variant="caption" tone="inverse">
              {`“${comment}”`}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: "hidden", borderRadius: radius.card, backgroundColor: colors.glass },
  fill: { flex: 1 },
  words: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  comment: {
    position: "absolute",
    left: spacing.md,
    bottom: spacing.md,
    maxWidth: "70%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
});
