import { Platform } from "react-native";

import { permissions } from "./permissions";
import { phoneEvents, phoneState } from "./phone-state";

const state = phoneState(() => ({
  timesAsked: 0,
  scheduled: new Map<string, { title: string; body: string; at: number }>(),
  showingIds: new Set<string>(),
  lastTap: null,
}));

const TAP_EVENT = "onDidReceiveNotificationResponse";
const taps = phoneEvents();
const otherEvents = phoneEvents();

const requestOf = (identifier: string) => ({ identifier, content: {} });

export const notifications = {
  timesAsked: () => state.timesAsked,
  /** What the system will show by itself, whether or not the app is running. */
  scheduled: () => [...state.scheduled.values()],
  showingCount: () => state.showingIds.size,
  /** The time of the earliest one comes. */
  showNext() {
    const [[id]] = [...state.scheduled].sort(([, a], [, b]) => a.at - b.at);
    state.scheduled.delete(id);
    state.showingIds.add(id);
  },
  tapShowing() {
    const [id] = state.showingIds;
    state.showingIds.delete(id);
    state.lastTap = { notification: { request: requestOf(id) } };
    taps.emit(state.lastTap);
  },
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
    { title, body }: { title: string; body: string },
    { timestamp }: { timestamp: number },
  ) {
    state.scheduled.set(id, { title, body, at: timestamp });
    return id;
  },
  cancelScheduledNotificationAsync: async (id: string) => void state.scheduled.delete(id),
  getAllScheduledNotificationsAsync: async () => [...state.scheduled.keys()].map(requestOf),
  getPresentedNotificationsAsync: async () =>
    [...state.showingIds].map((id) => ({ request: requestOf(id) })),
  dismissNotificationAsync: async (id: string) => void state.showingIds.delete(id),
  getLastNotificationResponse: () => state.lastTap,
  clearLastNotificationResponse: () => void (state.lastTap = null),
  setNotificationChannelAsync: async () => null,
  getRegistrationInfoAsync: async () => null,
  // A module that has a name is its own event emitter.
  __expo_module_name__: "ExpoNotifications",
  addListener: (name: string, listener) =>
    (name === TAP_EVENT ? taps : otherEvents).addListener(name, listener),
  emit: () => {},
};
