import appConfig from "@/app.json";

export const nativeModule = { manifest: appConfig.expo, executionEnvironment: "bare" };
