import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Photo } from "@/components/photos/photo";
import { PhotoCount } from "@/components/photos/photo-count";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { radius } from "@/theme";

interface RequestPhotosProps {
  photoKeys: readonly string[];
  recordedAt: number;
  title: string;
  caption: string;
}

export function RequestPhotos(photos: RequestPhotosProps): ReactElement {
  const [viewed, setViewed] = useState<number | null>(null);
  const { photoKeys, recordedAt } = photos;
  return (
    <>
      <Touchable
        aria-label={t("View {{count}} condition photos", {
          count: photoKeys.length,
          defaultValue_one: "View {{count}} condition photo",
        })}
        pressedScale={0.99}
        onPress={() => setViewed(0)}
      >
        <Photo
          photoKey={photoKeys[0] ?? null}
          recordedAt={recordedAt}
          quality="full"
          style={styles.photo}
        />
        <PhotoCount index={0} count={photoKeys.length} />
      </Touchable>
      <PhotoViewer {...photos} openAt={viewed} onClose={() => setViewed(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 16 / 9, borderRadius: radius.input },
});
