import { act, screen } from "@testing-library/react-native/pure";
import { type Ref, useEffect, useImperativeHandle } from "react";
import { Platform, View } from "react-native";
import sharp from "sharp";

import { aPhoto } from "@/tests/support/photo";

import { disk } from "./disk";
import { permissions } from "./permissions";
import { never, phoneState } from "./phone-state";

/** Jest lays nothing out. On a 390 by 844 phone the frame runs from 51 to 339 across, 300 to 500 down. */
const LAYOUTS = {
  viewfinder: { x: 0, y: 110, width: 390, height: 700 },
  "viewfinder-frame": { x: 51, y: 190, width: 288, height: 200 },
};

/** The top of a label that is 90 points square. */
const LABEL_TOPS = { inFrame: 355, aboveFrame: 180 };

const state = phoneState(() => ({ isSlow: false, isReady: false, frameNumber: 0 }));

/** The live camera preview. Its props (`enableTorch`, `zoom`) are on the "camera-preview" test id. */
export const scanner = {
  /** Holds a label in front of the camera for a few frames. */
  async see(
    text: string,
    { type = "qr", frames = 3, at = "inFrame" as keyof typeof LABEL_TOPS } = {},
  ) {
    const barcode =
      Platform.OS === "android" ? { type, data: text, raw: text } : { type, data: text };
    await scanner.emit(barcode, frames, LABEL_TOPS[at]);
  },

  /** Sends a native event as it is, for the shapes that only one platform has. */
  async emit(
    barcode: { type: string; data: string; raw?: string },
    frames = 3,
    y = LABEL_TOPS.inFrame,
  ) {
    await screen.findByTestId("camera-preview");
    for (const [testId, layout] of Object.entries(LAYOUTS)) {
      await act(async () =>
        screen.queryByTestId(testId)?.props.onLayout({ nativeEvent: { layout } }),
      );
    }
    for (let frame = 0; frame < frames; frame++) {
      // A hand is never still, and expo-camera drops only events that repeat exactly.
      const x = 150 + (state.frameNumber++ % 10);
      const bounds = { origin: { x, y }, size: { width: 90, height: 90 } };
      const nativeEvent = { cornerPoints: [], bounds, ...barcode };
      const preview = screen.queryByTestId("camera-preview");
      await act(async () => preview?.props.onBarcodeScanned?.({ nativeEvent }));
    }
  },

  /** The camera is not ready until `finishStarting`. */
  willStartSlowly() {
    state.isSlow = true;
  },

  async finishStarting() {
    const preview = await screen.findByTestId("camera-preview");
    state.isReady = true;
    await act(async () => preview.props.onCameraReady());
  },

  async failToStart() {
    const preview = await screen.findByTestId("camera-preview");
    await act(async () => preview.props.onMountError({ nativeEvent: { message: "In use" } }));
  },
};

/** As on an iPhone held upright, the pixels lie on their side and EXIF says so. */
async function takePicture() {
  if (!state.isReady && Platform.OS === "android") return never();
  if (!state.isReady) throw new Error("Camera is not ready yet");
  const photo = await sharp(await aPhoto())
    .withMetadata({ orientation: 6 })
    .toBuffer();
  return { uri: disk.addToCache(".jpg", photo) };
}

export function NativeView({ ref, ...props }: { ref: Ref<object>; onCameraReady: () => void }) {
  const { onCameraReady } = props;
  useImperativeHandle(ref, () => ({ takePicture }));
  useEffect(() => {
    state.isReady = !state.isSlow;
    if (state.isReady) onCameraReady();
  }, [onCameraReady]);
  return <View {...props} testID="camera-preview" />;
}

export const nativeModule = {
  getCameraPermissionsAsync: permissions.camera.get,
  requestCameraPermissionsAsync: permissions.camera.request,
};
