import { prepareZXingModule } from "barcode-detector";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

/**
 * Left alone, expo-camera fetches its barcode decoder from a third party's CDN on the first scan.
 * zxing-wasm is pinned to the version that barcode-detector was built with: update them together.
 */
export function selfHostBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
