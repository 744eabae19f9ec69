import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { createProductionServices } from "@/app/production-services";
import { sendInBackground } from "@/app/shared-session";
import { defineSendingTask } from "@/device/phone/background";
import { phoneDevice } from "@/device/phone/phone-device";

const services = createProductionServices(phoneDevice);

defineSendingTask(() => sendInBackground(services));
registerRootComponent(() => createElement(App, { services }));
