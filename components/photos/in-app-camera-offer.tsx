import { type ReactElement, useState } from "react";

import { PhotoCamera } from "@/components/camera/photo-camera";
import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";

import type { PhotoTaker } from "./use-photo-taker";

interface InAppCameraOfferProps {
  taker: PhotoTaker;
  title: string;
}

/** Android's own camera can lose its photo or stop opening, and a hand-over needs a photo. */
export function InAppCameraOffer({ taker, title }: InAppCameraOfferProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {taker.offersInAppCamera && (
        <Banner
          tone="blue"
          icon="photo-camera"
          title={t("No photo came back")}
          actionLabel={t("Use Toolhand's camera")}
          onPress={() => setOpen(true)}
        />
      )}
      <PhotoCamera
        visible={isOpen}
        title={title}
        prompt={t("The photo goes straight into the form")}
        onPhoto={taker.addInAppPhoto}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
