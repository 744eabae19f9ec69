import { type ReactElement, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

import { PhotoHeader, PhotoToolbar } from "./photo-bars";
import { PhotoModal } from "./photo-modal";
import { useZoom } from "./use-zoom";
import { ZoomButtons } from "./zoom-buttons";
import { ZoomPager } from "./zoom-pager";

export interface PhotoAction {
  label: string;
  icon: IconName;
  /** Runs once the viewer has gone, so it may open the camera. */
  onPress: (photoKey: string) => void;
}

interface PhotoViewerProps {
  photoKeys: readonly string[];
  /** The time of the record that the photos belong to, if they have one. */
  recordedAt?: number;
  /** The photo to start on. Null while the viewer is closed. */
  openAt: number | null;
  title: string;
  caption?: string;
  actions?: readonly PhotoAction[];
  onClose: () => void;
}

export function PhotoViewer({ openAt, ...viewer }: PhotoViewerProps): ReactElement {
  const chosen = useRef<(() => void) | null>(null);

  function choose(action: PhotoAction, photoKey: string): void {
    chosen.current = () => action.onPress(photoKey);
    viewer.onClose();
  }

  function runChosen(): void {
    chosen.current?.();
    chosen.current = null;
  }

  return (
    <PhotoModal label={viewer.title} onClose={viewer.onClose} onClosed={runChosen}>
      {openAt !== null && <OpenViewer {...viewer} openAt={openAt} onAction={choose} />}
    </PhotoModal>
  );
}

interface OpenViewerProps extends PhotoViewerProps {
  openAt: number;
  onAction: (action: PhotoAction, photoKey: string) => void;
}

function OpenViewer({
  photoKeys,
  recordedAt,
  openAt,
  title,
  caption,
  actions = [],
  onAction,
  onClose,
}: OpenViewerProps): ReactElement {
  const [index, setIndex] = useState(openAt);
  const zoom = useZoom();
  const photoKey = photoKeys[index];

  return (
    <>
      <PhotoHeader title={title} closeLabel={t("Close photo")} onClose={onClose} />
      <ZoomPager
        photoKeys={photoKeys}
        recordedAt={recordedAt}
        index={index}
        onIndexChange={setIndex}
        zoom={zoom}
      />
      {!!caption && (
        <Text
          variant="label"
          tone="inverse"
          align="center"
          numberOfLines={4}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
      <PhotoToolbar>
        <ZoomButtons zooms={[zoom]} />
      </PhotoToolbar>
      {photoKey !== undefined && actions.length > 0 && (
        <PhotoToolbar>
          {actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              icon={action.icon}
              variant="onDark"
              onPress={() => onAction(action, photoKey)}
            />
          ))}
        </PhotoToolbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
