import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCamera } from "@/components/camera/photo-camera";
import type { FormDraft } from "@/components/drafts/use-draft";
import { AddTile, PhotoTile } from "@/components/photos/photo-tiles";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { type PhotoList, usePhotoTaker } from "@/components/photos/use-photo-taker";
import { t } from "@/domain/language/words";

interface ProblemPhotoProps {
  title: string;
  photos: PhotoList;
  draft: FormDraft;
}

/** A report's one photo. The app's own camera takes it, so the sheet is never left behind another app. */
export function ProblemPhoto({ title, photos, draft }: ProblemPhotoProps): ReactElement {
  const taker = usePhotoTaker(draft, photos);
  const [open, setOpen] = useState<"camera" | "viewer" | null>(null);
  const [photoKey] = photos.value;
  const close = (): void => setOpen(null);

  return (
    <View style={styles.tile}>
      {photoKey ? (
        <PhotoTile
          photoKey={photoKey}
          position={1}
          isCover={false}
          disabled={false}
          onView={() => setOpen("viewer")}
          onRemove={() => taker.remove(photoKey)}
        />
      ) : (
        <AddTile icon="photo-camera" label={t("Take photo")} onPress={() => setOpen("camera")} />
      )}
      <PhotoCamera
        visible={open === "camera"}
        title={title}
        prompt={t("Photograph what is wrong")}
        onPhoto={taker.addInAppPhoto}
        onClose={close}
      />
      <PhotoViewer
        photoKeys={photos.value}
        openAt={open === "viewer" ? 0 : null}
        title={title}
        onClose={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 100 },
});
