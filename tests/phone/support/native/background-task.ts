import { Platform } from "react-native";

import { phoneState } from "./phone-state";

const AVAILABLE = 2;

const state = phoneState(() => ({
  registered: new Set<string>(),
  finish: (_result: unknown) => {},
}));

/** expo-task-manager listens once, when it is loaded. */
let execute: (event: object) => void;

export const backgroundTask = {
  isScheduled: () => state.registered.size > 0,
  /** Runs the scheduled task, as the system would, and waits until it has finished. */
  run() {
    const [taskName] = state.registered;
    if (!taskName) throw new Error("No background task is scheduled.");
    return new Promise((resolve) => {
      state.finish = resolve;
      execute({ data: {}, error: null, executionInfo: { eventId: "event", taskName } });
    });
  },
};

/** Stands in for both expo-background-task and expo-task-manager. */
export const nativeModule = {
  __expo_module_name__: "ExpoTaskManager",
  addListener(_name: string, listener: typeof execute) {
    execute = listener;
  },
  getStatusAsync: async () => AVAILABLE,
  isTaskRegisteredAsync: async (name: string) => state.registered.has(name),
  registerTaskAsync: async (name: string) => void state.registered.add(name),
  unregisterTaskAsync: async (name: string) => void state.registered.delete(name),
  async notifyTaskFinishedAsync(name: string, { result }: { result: unknown }) {
    // On iOS the library loses track of a task that was unregistered while it ran.
    const isLost = Platform.OS === "ios" && !state.registered.has(name);
    state.finish(isLost ? "expired" : result);
  },
};
