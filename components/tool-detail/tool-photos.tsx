import { type ReactElement, useRef, useState } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { PageArrows } from "@/components/photos/page-arrows";
import { Photo } from "@/components/photos/photo";
import { PhotoCount } from "@/components/photos/photo-count";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { useBorrowedPhoto } from "@/components/tool/use-borrowed-photo";
import { Illustration } from "@/components/ui/illustrations/illustration";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { useLayout } from "@/hooks/use-layout";
import { colors, spacing } from "@/theme";

interface ToolPhotosProps {
  tool: Tool;
  style: StyleProp<ViewStyle>;
}

export function ToolPhotos({ tool, style }: ToolPhotosProps): ReactElement {
  const layout = useLayout();
  const pager = useRef<ScrollView>(null);
  const [{ width, height }, setFrame] = useState({ width: layout.width, height: 0 });
  const [page, setPage] = useState(0);
  const [viewed, setViewed] = useState<number | null>(null);

  const borrowedKey = useBorrowedPhoto(tool);
  const coverKey = borrowedKey ?? coverKeyOf(tool);
  if (coverKey === null) {
    // This frame stays when the first photo arrives, and is not laid out again then.
    return (
      <View style={[styles.frame, styles.empty, style]} onLayout={measure}>
        <Illustration name="tools" width={140} />
        <Text variant="control" tone="muted">
          {t("No photo yet")}
        </Text>
      </View>
    );
  }

  const hasOwnPhotos = tool.photoKeys.length > 0;
  const photoKeys = hasOwnPhotos ? tool.photoKeys : [coverKey];
  const origin = borrowedKey ? t("Same model, not this tool") : t("Last condition photo");
  const count = photoKeys.length;
  const index = Math.max(0, Math.min(page, count - 1));

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that another one covers can measure as nothing.
    if (nativeEvent.layout.width > 0) setFrame(nativeEvent.layout);
  }

  return (
    <View style={[styles.frame, style]} onLayout={measure}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photoKeys.map((photoKey, position) => (
          <Touchable
            key={photoKey}
            aria-label={t("Tool photo {{position}}", { position: position + 1 })}
            pressedScale={1}
            onPress={() => setViewed(position)}
            style={{ width, height }}
          >
            <Photo
              photoKey={photoKey}
              quality={position <= index ? "full" : "thumbnail"}
              style={styles.photo}
            />
          </Touchable>
        ))}
      </ScrollView>
      {layout.isTablet && (
        <PageArrows
          index={index}
          count={count}
          subject="tool"
          onTurn={(next) => pager.current?.scrollTo({ x: next * width })}
        />
      )}
      <PhotoCount index={index} count={count} />
      {!hasOwnPhotos && (
        <Pill
          label={origin}
          tone="grey"
          icon={borrowedKey ? "content-copy" : "history"}
          style={styles.origin}
        />
      )}
      <PhotoViewer
        photoKeys={photoKeys}
        openAt={viewed}
        title={tool.name}
        caption={hasOwnPhotos ? undefined : origin}
        onClose={() => setViewed(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: colors.track },
  empty: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
  photo: { flex: 1 },
  origin: { position: "absolute", left: spacing.lg, bottom: spacing.md, pointerEvents: "none" },
});
