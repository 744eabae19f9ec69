import { browserDevice } from "@/device/browser/browser-device";

import { registerDevApp } from "./register-app";

registerDevApp(browserDevice, window.location.origin);
