import type { BarcodeScanningResult, BarcodeSettings } from "expo-camera";
import { type ReactElement, useLayoutEffect, useRef, useState } from "react";

import { CameraPreview } from "@/components/camera/camera-preview";
import type { Camera } from "@/components/camera/use-camera";
import { type Box, codeOfEvent, isOutside } from "@/domain/scanning/camera-event";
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
  camera: Camera;
  zoom: number;
  /** Codes outside this part of the picture are ignored. Null takes them from anywhere. */
  scanArea: Box | null;
  /** False keeps the picture live and passes no code on. */
  isWanted: boolean;
  isKnown: (code: string) => boolean;
  onCode: (code: ScannedCode) => void;
}

/** The live picture. It reports each label once, however many frames show it. */
export function CodeCamera({
  camera,
  zoom,
  scanArea,
  isWanted,
  isKnown,
  onCode,
}: CodeCameraProps): ReactElement {
  const [passes] = useState(createScanGate);

  function read(event: BarcodeScanningResult): void {
    if (scanArea && isOutside(event, scanArea)) return;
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
    <CameraPreview
      camera={camera}
      zoom={zoom}
      barcodeScannerSettings={EVERY_TYPE}
      onBarcodeScanned={(event) => latestRead.current(event)}
    />
  );
}
