import Constants from "expo-constants";

import { sendInBackground } from "@/app/shared-session";
import { defineSendingTask } from "@/device/phone/background";
import { phoneDevice } from "@/device/phone/phone-device";

import { registerDevApp } from "./register-app";

const metroAddress = Constants.expoConfig?.hostUri;
if (!metroAddress) throw new Error("Open the app from `npm run dev`.");

const services = registerDevApp(phoneDevice, `http://${metroAddress}`);
defineSendingTask(() => sendInBackground(services));
