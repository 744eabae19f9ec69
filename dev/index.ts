import Constants from "expo-constants";

import { phoneDevice } from "@/device/phone/phone-device";

import { registerDevApp } from "./register-app";

const metroAddress = Constants.expoConfig?.hostUri;
if (!metroAddress) throw new Error("Open the app from `npm run dev`.");

registerDevApp(phoneDevice, `http://${metroAddress}`);
