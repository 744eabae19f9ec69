import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { createProductionServices } from "@/app/production-services";
import { phoneDevice } from "@/device/phone/phone-device";

const services = createProductionServices(phoneDevice);

registerRootComponent(() => createElement(App, { services }));
