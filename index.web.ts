import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { createProductionServices } from "@/app/production-services";
import { browserDevice } from "@/device/browser/browser-device";
import { preparePage } from "@/device/browser/prepare-page";

const services = createProductionServices(browserDevice);

preparePage();
registerRootComponent(() => createElement(App, { services }));
