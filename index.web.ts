import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { createProductionServices } from "@/app/production-services";
import { browserDevice } from "@/device/browser/browser-device";

const services = createProductionServices(browserDevice);

registerRootComponent(() => createElement(App, { services }));
