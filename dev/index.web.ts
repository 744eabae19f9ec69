import { selfHostBarcodeDecoder } from "@/device/browser/barcode-decoder";
import { browserDevice } from "@/device/browser/browser-device";

import { registerDevApp } from "./register-app";

selfHostBarcodeDecoder();
registerDevApp(browserDevice, window.location.origin);
