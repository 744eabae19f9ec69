import { Platform } from "react-native";

import { permissions } from "./permissions";
import { never, phoneState } from "./phone-state";

interface Place {
  latitude: number;
  longitude: number;
}

const state = phoneState(() => ({ place: null as Place | null, isApproximate: false }));

/** Unless told otherwise the phone is indoors, where a fix never comes. */
export const gps = {
  isAt(place: Place) {
    state.place = place;
  },
  /** The Precise Location switch, in the prompt and in the system's settings. */
  setPrecise(isPrecise: boolean) {
    state.isApproximate = !isPrecise;
  },
};

function withAccuracy(permission: object) {
  return Platform.OS === "android"
    ? { ...permission, android: { accuracy: state.isApproximate ? "coarse" : "fine" } }
    : { ...permission, ios: { accuracy: state.isApproximate ? "reduced" : "full" } };
}

async function lastFix() {
  const { granted } = await permissions.location.get();
  if (!granted) throw new Error("Not authorized to use location services");
  const accuracy = state.isApproximate ? 2000 : 10;
  return state.place && { coords: { ...state.place, accuracy }, timestamp: Date.now() };
}

export const nativeModule = {
  getForegroundPermissionsAsync: () => permissions.location.get().then(withAccuracy),
  requestForegroundPermissionsAsync: () => permissions.location.request().then(withAccuracy),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: lastFix,
  getCurrentPositionAsync: async () => (await lastFix()) ?? never(),
};
