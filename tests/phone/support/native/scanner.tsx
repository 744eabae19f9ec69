import { act, screen } from "@testing-library/react-native/pure";
import { type Ref, useImperativeHandle } from "react";
import { Platform, View } from "react-native";
import sharp from "sharp";

import { aPhoto } from "@/tests/support/photo";

import { disk } from "./disk";
import { permissions } from "./permissions";

let frameNumber = 0;

/** The live camera preview. Its props (`enableTorch`, `zoom`) are on the "camera-preview" test id. */
export const scanner = {
  /** Holds a label in front of the camera for a few frames. */
  async see(text: string, { type = "qr", frames = 3 } = {}) {
    const barcode =
      Platform.OS === "android" ? { type, data: text, raw: text } : { type, data: text };
    await scanner.emit(barcode, frames);
  },

  /** Sends a native event as it is, for the shapes that only one platform has. */
  async emit(barcode: { type: string; data: string; raw?: string }, frames = 3) {
    await screen.findByTestId("camera-preview");
    for (let frame = 0; frame < frames; frame++) {
      // A hand is never still, and expo-camera drops only events that repeat exactly.
      const bounds = { origin: { x: frameNumber++, y: 0 }, size: { width: 90, height: 90 } };
      const nativeEvent = { cornerPoints: [], bounds, ...barcode };
      const preview = screen.queryByTestId("camera-preview");
      await act(async () => preview?.props.onBarcodeScanned?.({ nativeEvent }));
    }
  },
};

/** As on an iPhone held upright, the pixels lie on their side and EXIF says so. */
async function takePicture() {
  const photo = await sharp(await aPhoto())
    .withMetadata({ orientation: 6 })
    .toBuffer();
  return { uri: disk.addToCache(".jpg", photo) };
}

export function NativeView({ ref, ...props }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ takePicture }));
  return <View {...props} testID="camera-preview" />;
}

export const nativeModule = {
  getCameraPermissionsAsync: permissions.camera.get,
  requestCameraPermissionsAsync: permissions.camera.request,
};
