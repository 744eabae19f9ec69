import { type ReactElement, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import type { FormDraft } from "@/components/drafts/use-draft";
import { Field } from "@/components/ui/fields/field";
import { t } from "@/domain/language/words";

import { CameraDeniedBanner } from "./camera-denied-banner";
import { InAppCameraOffer } from "./in-app-camera-offer";
import { AddTile, PhotoTile, TileGrid } from "./photo-tiles";
import { PhotoViewer } from "./photo-viewer";
import { usePhotoTaker } from "./use-photo-taker";

interface PhotoFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string[]>;
  draft: FormDraft;
  label: string;
  max: number;
  /** Condition photos are evidence, so they come from the camera alone. */
  source?: "camera" | "cameraOrLibrary";
  /** The first photo stands for the tool in lists. */
  hasCover?: boolean;
}

export function PhotoField<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  draft,
  label,
  max,
  source = "camera",
  hasCover = false,
}: PhotoFieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: focusTarget } = field;
  const keys: string[] = field.value;
  const taker = usePhotoTaker(draft, { name, value: keys, onChange: field.onChange });
  const [viewed, setViewed] = useState<number | null>(null);

  const room = max - keys.length;
  const error = taker.error ?? fieldState.error?.message;
  const offersCover = hasCover && keys.length > 1;

  function makeCover(key: string): void {
    field.onChange([key, ...keys.filter((other) => other !== key)]);
  }

  return (
    <Field
      label={
        max > 1 ? t("{{label}} · {{taken}} of {{max}}", { label, taken: keys.length, max }) : label
      }
      error={error}
      ref={focusTarget}
    >
      {/* Above the tiles, which may be the last thing that the screen shows. */}
      {taker.denial && <CameraDeniedBanner denial={taker.denial} />}
      <InAppCameraOffer taker={taker} title={label} />
      <TileGrid>
        {keys.map((key, index) => (
          <PhotoTile
            key={key}
            photoKey={key}
            position={index + 1}
            isCover={offersCover && index === 0}
            disabled={taker.isBusy}
            onView={() => setViewed(index)}
            onRemove={() => taker.remove(key)}
          />
        ))}
        {room > 0 && (
          <AddTile
            icon="photo-camera"
            label={t("Take photo")}
            loading={taker.isBusy && draft.isAddingPhoto}
            invalid={fieldState.invalid}
            onPress={taker.take}
          />
        )}
        {room > 0 && source === "cameraOrLibrary" && (
          <AddTile
            icon="photo-library"
            label={t("From library")}
            onPress={() => taker.choose(room)}
          />
        )}
      </TileGrid>
      <PhotoViewer
        photoKeys={keys}
        openAt={viewed}
        onClose={() => setViewed(null)}
        title={label}
        actions={[
          { label: t("Retake"), icon: "photo-camera", onPress: taker.retake },
          ...(offersCover
            ? [{ label: t("Use as cover"), icon: "star", onPress: makeCover } as const]
            : []),
          { label: t("Remove"), icon: "delete", onPress: taker.remove },
        ]}
      />
    </Field>
  );
}
