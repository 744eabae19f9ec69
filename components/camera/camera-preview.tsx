import { CameraView, type CameraViewProps } from "expo-camera";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";

import type { Camera } from "./use-camera";

interface CameraPreviewProps extends CameraViewProps {
  camera: Camera;
}

/** The live picture, filling its parent. A phone can run only one at a time. */
export function CameraPreview({ camera, ...props }: CameraPreviewProps): ReactElement {
  const view = useRef<CameraView>(null);
  const reportGone = useEffectEvent(() => camera.onReady(null));
  useEffect(() => () => reportGone(), []);

  return (
    <CameraView
      {...props}
      ref={view}
      style={StyleSheet.absoluteFill}
      enableTorch={camera.isTorchOn}
      onCameraReady={() => camera.onReady(view.current)}
      onMountError={camera.onFail}
    />
  );
}
