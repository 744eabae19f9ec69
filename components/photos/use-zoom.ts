import { useState } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { type Lens, MAX_SCALE, WHOLE_PHOTO, zoomedBy } from "@/domain/photos/zoom";

const BUTTON_STEP = 2;
const CENTRE = { x: 0, y: 0 };

export interface Zoom {
  /** Follows the fingers on the UI thread. */
  lens: SharedValue<Lens>;
  isZoomed: boolean;
  canZoomIn: boolean;
  /** Glides to where a gesture or a button leaves the photo. */
  settle: (lens: Lens) => void;
  zoomIn: () => void;
  zoomOut: () => void;
  reset: () => void;
}

/** Photos that are given the same zoom move together. */
export function useZoom(): Zoom {
  const lens = useSharedValue(WHOLE_PHOTO);
  const [settled, setSettled] = useState(WHOLE_PHOTO);

  function settle(next: Lens): void {
    lens.set(withTiming({ ...next }, { duration: 200 }));
    setSettled(next);
  }

  return {
    lens,
    isZoomed: settled.scale > 1,
    canZoomIn: settled.scale < MAX_SCALE,
    settle,
    zoomIn: () => settle(zoomedBy(settled, BUTTON_STEP, CENTRE)),
    zoomOut: () => settle(zoomedBy(settled, 1 / BUTTON_STEP, CENTRE)),
    reset: () => settle(WHOLE_PHOTO),
  };
}
