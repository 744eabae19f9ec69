import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";

import type { Zoom } from "./use-zoom";

export function ZoomButtons({ zooms }: { zooms: readonly Zoom[] }): ReactElement {
  return (
    <>
      <IconButton
        icon="zoom-out"
        label="Zoom out"
        variant="onHero"
        disabled={!zooms.some((zoom) => zoom.isZoomed)}
        onPress={() => zooms.forEach((zoom) => zoom.zoomOut())}
      />
      <IconButton
        icon="zoom-in"
        label="Zoom in"
        variant="onHero"
        disabled={!zooms.some((zoom) => zoom.canZoomIn)}
        onPress={() => zooms.forEach((zoom) => zoom.zoomIn())}
      />
    </>
  );
}
