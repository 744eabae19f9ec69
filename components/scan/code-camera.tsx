import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from "expo-camera";
import { type ReactElement, type Ref, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { codeOfEvent } from "@/domain/scanning/camera-event";
import { createScanGate } from "@/domain/scanning/scan-gate";
import type { ScannedCode } from "@/domain/scanning/scanned-code";

const EVERY_TYPE: BarcodeSettings = {
  barcodeTypes: [
    "aztec",
    "codabar",
    "code39",
    "code93",
    "code128",
    "datamatrix",
    "ean8",
    "ean13",
    "itf14",
    "pdf417",
    "qr",
    "upc_a",
    "upc_e",
  ],
};

interface CodeCameraProps {
  ref: Ref<CameraView>;
  isTorchOn: boolean;
  zoom: number;
  /** False keeps the picture live and passes no code on. */
  isWanted: boolean;
  isKnown: (code: string) => boolean;
  onCode: (code: ScannedCode) => void;
  onFail: () => void;
}

/** The live picture. It reports each label once, however many frames show it. */
export function CodeCamera({
  ref,
  isTorchOn,
  zoom,
  isWanted,
  isKnown,
  onCode,
  onFail,
}: CodeCameraProps): ReactElement {
  const [passes] = useState(createScanGate);

  function read(event: BarcodeScanningResult): void {
    const code = codeOfEvent(event);
    const symbology = event.type;
    if (code && passes({ code, symbology, at: Date.now(), isWanted, isKnown })) {
      onCode({ text: code, source: "barcode", symbology });
    }
  }

  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latestRead = useRef(read);
  useLayoutEffect(() => {
    latestRead.current = read;
  });

  return (
    <CameraView
      ref={ref}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      zoom={zoom}
      barcodeScannerSettings={EVERY_TYPE}
      onBarcodeScanned={(event) => latestRead.current(event)}
      onMountError={onFail}
    />
  );
}
