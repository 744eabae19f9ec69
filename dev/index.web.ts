import { browserDevice } from "@/device/browser/browser-device";
import { preparePage } from "@/device/browser/prepare-page";

import { registerDevApp } from "./register-app";

preparePage();
registerDevApp(browserDevice, window.location.origin);
