import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { coverageOf, keptInFrame } from "@/domain/photos/zoom";
import { useConnection } from "@/hooks/use-connection";
import { colors, spacing } from "@/theme";

import { PageArrows } from "./page-arrows";
import { PAGING_LABELS, type PhotoSubject } from "./paging-labels";
import { Photo } from "./photo";
import { PhotoCount } from "./photo-count";
import { usePhotoGestures } from "./use-photo-gestures";
import type { Zoom } from "./use-zoom";

interface ZoomPagerProps {
  photoKeys: readonly string[];
  /** The time of the record that the photos belong to, if they have one. */
  recordedAt?: number;
  index: number;
  onIndexChange: (index: number) => void;
  zoom: Zoom;
  subject?: PhotoSubject;
}

/** Fills the room it is given with photos that page and zoom. */
export function ZoomPager({
  photoKeys,
  recordedAt,
  index,
  onIndexChange,
  zoom,
  subject = "any",
}: ZoomPagerProps): ReactElement {
  const isOffline = useConnection() === "offline";
  const [{ width, height }, setFrame] = useState({ width: 1, height: 1 });
  const [shapes, setShapes] = useState<Record<string, number>>({});
  const count = photoKeys.length;
  const shape = shapes[photoKeys[index] ?? ""];
  const coverage = coverageOf(shape ?? 1, width / height);

  function onTurn(page: number): void {
    zoom.reset();
    onIndexChange(page);
  }

  const { lens } = zoom;
  const { gesture, position } = usePhotoGestures(zoom, {
    width,
    height,
    coverage,
    count,
    index,
    onTurn,
  });
  const motion = useAnimatedStyle(() => {
    const { scale, x, y } = keptInFrame(lens.get(), coverage);
    const translateX = (x - position.get() * scale) * width;
    return { transform: [{ translateX }, { translateY: y * height }, { scale }] };
  });

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.pages, motion]}>
            {photoKeys.map((photoKey, page) => (
              <Photo
                key={photoKey}
                photoKey={photoKey}
                recordedAt={recordedAt}
                quality="full"
                fit="contain"
                label={page === index ? PAGING_LABELS[subject].shown(page + 1, count) : undefined}
                onShape={(found) => setShapes((known) => ({ ...known, [photoKey]: found }))}
                style={styles.page}
              />
            ))}
          </Animated.View>
          {/* Takes the touches, or a browser would start dragging the image as a file. */}
          <View style={StyleSheet.absoluteFill} />
        </View>
      </GestureDetector>
      {isOffline && shape === undefined && (
        <Text variant="label" tone="inverse" align="center" style={styles.missing}>
          {t("This photo needs a signal.")}
        </Text>
      )}
      <PageArrows index={index} count={count} subject={subject} onTurn={onTurn} />
      <PhotoCount index={index} count={count} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  pages: { flex: 1, flexDirection: "row" },
  page: { width: "100%", backgroundColor: colors.transparent },
  missing: { position: "absolute", top: "50%", left: 0, right: 0, marginTop: spacing.xxxl },
});
