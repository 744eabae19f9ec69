import { permissions } from "./permissions";
import { never, phoneState } from "./phone-state";

interface Place {
  latitude: number;
  longitude: number;
}

const state = phoneState(() => ({ place: null as Place | null }));

/** Unless told otherwise the phone is indoors, where a fix never comes. */
export const gps = {
  isAt(place: Place) {
    state.place = place;
  },
};

async function lastFix() {
  const { granted } = await permissions.location.get();
  if (!granted) throw new Error("Not authorized to use location services");
  return state.place && { coords: { ...state.place, accuracy: 10 }, timestamp: Date.now() };
}

export const nativeModule = {
  getForegroundPermissionsAsync: permissions.location.get,
  requestForegroundPermissionsAsync: permissions.location.request,
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: lastFix,
  getCurrentPositionAsync: async () => (await lastFix()) ?? never(),
};
