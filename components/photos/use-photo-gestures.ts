import { useEffect } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { clamp, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { keptInFrame, type Point, WHOLE_PHOTO, zoomedBy } from "@/domain/photos/zoom";

import type { Zoom } from "./use-zoom";

const DOUBLE_TAP_SCALE = 3;
/** Any less looks like the whole photo, yet would stop a swipe from turning the page. */
const SMALLEST_ZOOM = 1.1;
const TAP_SLOP = 24;
/** A flick counts as a drag that went on for this long. */
const FLICK_SECONDS = 0.25;
const END_OVERSHOOT = 0.15;

interface Pages {
  width: number;
  height: number;
  coverage: Point;
  count: number;
  index: number;
  onTurn: (index: number) => void;
}

interface PhotoGestures {
  gesture: ComposedGesture;
  /** The page in view. It lies between two pages during a swipe. */
  position: SharedValue<number>;
}

/** Pinch and double tap zoom. A drag moves a zoomed photo, and turns the page of a whole one. */
export function usePhotoGestures(
  { lens, settle }: Zoom,
  { width, height, coverage, count, index, onTurn }: Pages,
): PhotoGestures {
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index)), [position, index]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      const focus = { x: focalX / width - 0.5, y: focalY / height - 0.5 };
      lens.set(keptInFrame(zoomedBy(lens.get(), scaleChange, focus), coverage));
    })
    .onEnd(() => {
      "worklet";
      scheduleOnRN(settle, lens.get().scale < SMALLEST_ZOOM ? WHOLE_PHOTO : lens.get());
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      "worklet";
      const { scale, x, y } = lens.get();
      if (scale > 1) {
        lens.set(keptInFrame({ scale, x: x + changeX / width, y: y + changeY / height }, coverage));
      } else if (numberOfPointers === 1) {
        const dragged = position.get() - changeX / width;
        position.set(clamp(dragged, -END_OVERSHOOT, count - 1 + END_OVERSHOOT));
      }
    })
    .onEnd(({ velocityX }) => {
      "worklet";
      const wasSwipe = lens.get().scale === 1 && position.get() !== index;
      const thrownTo = Math.round(position.get() - (velocityX / width) * FLICK_SECONDS);
      const neighbour = clamp(thrownTo, Math.max(index - 1, 0), Math.min(index + 1, count - 1));
      const page = wasSwipe ? neighbour : index;
      position.set(withTiming(page));
      if (page !== index) scheduleOnRN(onTurn, page);
      if (lens.get().scale >= SMALLEST_ZOOM) scheduleOnRN(settle, lens.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      "worklet";
      const focus = { x: x / width - 0.5, y: y / height - 0.5 };
      const closeUp = keptInFrame(zoomedBy(WHOLE_PHOTO, DOUBLE_TAP_SCALE, focus), coverage);
      scheduleOnRN(settle, lens.get().scale > 1 ? WHOLE_PHOTO : closeUp);
    });

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), position };
}
