import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import type { Background } from "@/device/device";

import { phoneReminders } from "./reminders";

const SENDING_TASK = "send-unsent-work";
/** The shortest that Android allows. iOS picks its own times. */
const SEND_EVERY_MINUTES = 15;

let isTaskRunning = false;

/**
 * Call this from the entry file, because the system may load the app for the task alone and mount
 * nothing. `send` resolves with how many items are still unsent.
 */
export function defineSendingTask(send: () => Promise<number>): void {
  defineTask(SENDING_TASK, async () => {
    isTaskRunning = true;
    try {
      return (await send()) === 0 ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    } finally {
      isTaskRunning = false;
    }
  });
}

export const phoneBackground: Background = {
  ...phoneReminders,

  scheduleSending: () => registerTaskAsync(SENDING_TASK, { minimumInterval: SEND_EVERY_MINUTES }),

  async cancelSending() {
    // iOS is never told that a task has finished if it is unregistered while it runs.
    if (isTaskRunning && Platform.OS === "ios") return;
    await unregisterTaskAsync(SENDING_TASK);
  },
};
