import { prepareZXingModule } from "barcode-detector";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

/** Left alone, expo-camera fetches its barcode decoder from a third party's CDN on the first scan. */
export function selfHostBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
