import { Platform } from "react-native";

import { permissions } from "./permissions";
import { phoneEvents, phoneState } from "./phone-state";

const state = phoneState(() => ({
  timesAsked: 0,
  scheduled: new Map<string, { title: string; at: number }>(),
}));

export const notifications = {
  timesAsked: () => state.timesAsked,
  /** What the system will show by itself, whether or not the app is running. */
  scheduled: () => [...state.scheduled.values()],
};

/** Stands in for the parts of expo-notifications that the app reaches. */
export const nativeModule = {
  async getPermissionsAsync() {
    const permission = await permissions.notifications.get();
    // Android says "denied" even before it has asked.
    const isDenied = Platform.OS === "android" && !permission.granted;
    return isDenied ? { ...permission, status: "denied" } : permission;
  },
  requestPermissionsAsync() {
    state.timesAsked++;
    return permissions.notifications.request();
  },
  async scheduleNotificationAsync(
    id: string,
    { title }: { title: string },
    { timestamp }: { timestamp: number },
  ) {
    state.scheduled.set(id, { title, at: timestamp });
    return id;
  },
  cancelScheduledNotificationAsync: async (id: string) => void state.scheduled.delete(id),
  dismissNotificationAsync: async () => {},
  setNotificationChannelAsync: async () => null,
  getRegistrationInfoAsync: async () => null,
  addListener: phoneEvents().addListener,
};
