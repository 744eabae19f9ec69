import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import type { Background } from "@/device/device";
import { t } from "@/domain/language/words";

import { hasMarker, setMarker } from "./markers";

const SENDING_TASK = "send-unsent-work";
/** The shortest that Android allows. iOS picks its own times. */
const SEND_EVERY_MINUTES = 15;

/** Names both the notification and its Android channel. */
const REMINDER = "unsent-work";

// Without this, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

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
  scheduleSending: () => registerTaskAsync(SENDING_TASK, { minimumInterval: SEND_EVERY_MINUTES }),

  async cancelSending() {
    // iOS is never told that a task has finished if it is unregistered while it runs.
    if (isTaskRunning && Platform.OS === "ios") return;
    await unregisterTaskAsync(SENDING_TASK);
  },

  async scheduleReminder(time) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return;
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(REMINDER, {
        name: t("Unsent work"),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER,
      content: {
        title: t("Work is still on this phone"),
        body: t("Open Toolhand where there is signal, so that the office gets it."),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: REMINDER,
      },
    });
  },

  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(REMINDER);
    await Notifications.dismissNotificationAsync(REMINDER);
  },

  async askToRemind() {
    // Android reports "denied" before it has ever asked, so the status can't tell.
    if (hasMarker("asked-to-notify")) return;
    setMarker("asked-to-notify");
    await Notifications.requestPermissionsAsync();
  },
};
