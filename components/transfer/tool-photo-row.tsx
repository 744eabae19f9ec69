import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { FormDraft } from "@/components/drafts/use-draft";
import { CameraDeniedBanner } from "@/components/photos/camera-denied-banner";
import { InAppCameraOffer } from "@/components/photos/in-app-camera-offer";
import { Photo } from "@/components/photos/photo";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { type PhotoList, usePhotoTaker } from "@/components/photos/use-photo-taker";
import { ToolRow } from "@/components/tool/tool-row";
import { IconButton } from "@/components/ui/icon-button";
import { InlineError } from "@/components/ui/inline-error";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { colors, spacing, touch } from "@/theme";

interface ToolPhotoRowProps {
  tool: Tool;
  draft: FormDraft;
  photos: PhotoList;
}

/** One of several tools, with the close-up that only its own transfer will carry. */
export function ToolPhotoRow({ tool, draft, photos }: ToolPhotoRowProps): ReactElement {
  const taker = usePhotoTaker(draft, photos);
  const [viewed, setViewed] = useState<number | null>(null);
  const [closeUp] = photos.value;

  const action = closeUp ? (
    <Touchable
      aria-label={t("View close-up of {{name}}", { name: tool.name })}
      onPress={() => setViewed(0)}
    >
      <Photo photoKey={closeUp} size={touch.target} style={styles.closeUp} />
    </Touchable>
  ) : (
    <IconButton
      icon="add-a-photo"
      label={t("Take close-up of {{name}}", { name: tool.name })}
      variant="tinted"
      loading={taker.isBusy}
      onPress={taker.take}
    />
  );

  return (
    <View>
      <ToolRow tool={tool} action={action} />
      <View style={styles.trouble}>
        <InlineError message={taker.error} />
        {taker.denial && <CameraDeniedBanner denial={taker.denial} />}
        <InAppCameraOffer taker={taker} title={tool.name} />
      </View>
      <PhotoViewer
        photoKeys={photos.value}
        openAt={viewed}
        title={tool.name}
        actions={[
          { label: t("Retake"), icon: "photo-camera", onPress: taker.retake },
          { label: t("Remove"), icon: "delete", onPress: taker.remove },
        ]}
        onClose={() => setViewed(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  closeUp: { borderWidth: 2, borderColor: colors.brand },
  trouble: { paddingHorizontal: spacing.md },
});
