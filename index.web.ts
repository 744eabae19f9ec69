import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { createProductionServices } from "@/app/production-services";
import { selfHostBarcodeDecoder } from "@/device/browser/barcode-decoder";
import { browserDevice } from "@/device/browser/browser-device";

const services = createProductionServices(browserDevice);

selfHostBarcodeDecoder();
registerRootComponent(() => createElement(App, { services }));
