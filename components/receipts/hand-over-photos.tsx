import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Photo } from "@/components/photos/photo";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import type { Several } from "@/domain/to-do/kinds/row-kind";
import type { HandedTool } from "@/domain/tools/receipt";
import { spacing } from "@/theme";

const PHOTO_SIZE = 60;

/** The giver's photos of a load. Tools that were photographed together share one. */
export function HandOverPhotos({ tools }: { tools: Several<HandedTool> }): ReactElement {
  const [openAt, setOpenAt] = useState<number | null>(null);
  const photoKeys = [...new Set(tools.flatMap(({ lastTransfer }) => lastTransfer.photoKey ?? []))];
  const { orderedAt } = tools[0].lastTransfer;
  return (
    <>
      <FlatList
        horizontal
        data={photoKeys}
        keyExtractor={(photoKey) => photoKey}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.photos}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t("View hand-over photo {{position}}", { position: index + 1 })}
            onPress={() => setOpenAt(index)}
          >
            <Photo photoKey={item} recordedAt={orderedAt} size={PHOTO_SIZE} />
          </Touchable>
        )}
      />
      <PhotoViewer
        photoKeys={photoKeys}
        recordedAt={orderedAt}
        openAt={openAt}
        title={t("At the hand-over")}
        onClose={() => setOpenAt(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  photos: { gap: spacing.sm },
});
