import type { Persistence, ReactNativeAsyncStorage } from "firebase/auth";

// Firebase exports this from its React Native build, and leaves it out of the package's types.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
