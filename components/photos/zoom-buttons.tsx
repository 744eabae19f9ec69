import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { t } from "@/domain/language/words";

import type { Zoom } from "./use-zoom";

export function ZoomButtons({ zooms }: { zooms: readonly Zoom[] }): ReactElement {
  return (
    <>
      <IconButton
        icon="zoom-out"
        label={t("Zoom out")}
        variant="onHero"
        disabled={!zooms.some((zoom) => zoom.isZoomed)}
        onPress={() => zooms.forEach((zoom) => zoom.zoomOut())}
      />
      <IconButton
        icon="zoom-in"
        label={t("Zoom in")}
        variant="onHero"
        disabled={!zooms.some((zoom) => zoom.canZoomIn)}
        onPress={() => zooms.forEach((zoom) => zoom.zoomIn())}
      />
    </>
  );
}
