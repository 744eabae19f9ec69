import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Reminders } from "@/device/device";
import { t } from "@/domain/language/words";
import type { DueReminder } from "@/domain/reminders/due-reminders";

import { hasMarker, setMarker } from "./markers";

// Each names an Android channel, and is how the ids of that channel's notifications begin.
const UNSENT_WORK = "unsent-work";
const DUE = "due";

// Without this, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function isAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Android's settings list each channel by its name, with a switch of its own. */
async function nameChannel(channelId: string, name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(channelId, { name, importance });
}

/** Replaces a scheduled notification that has the same id. */
async function schedule(
  channelId: string,
  identifier: string,
  { at, title, body }: DueReminder,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
  });
}

function dueIdOf({ at }: DueReminder): string {
  return `${DUE}-${at}`;
}

function isDueId(identifier: string): boolean {
  return identifier.startsWith(`${DUE}-`);
}

async function cancelDueRemindersExcept(keptIds: readonly string[]): Promise<void> {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const ids = scheduled.map(({ identifier }) => identifier).filter(isDueId);
  const outdated = ids.filter((id) => !keptIds.includes(id));
  await Promise.all(outdated.map(Notifications.cancelScheduledNotificationAsync));
}

async function dismissDueReminders(): Promise<void> {
  const showing = await Notifications.getPresentedNotificationsAsync();
  const ids = showing.map(({ request }) => request.identifier).filter(isDueId);
  await Promise.all(ids.map(Notifications.dismissNotificationAsync));
}

export const phoneReminders: Reminders = {
  async scheduleReminder(at) {
    if (!(await isAllowed())) return;
    await nameChannel(UNSENT_WORK, t("Unsent work"));
    await schedule(UNSENT_WORK, UNSENT_WORK, {
      at,
      title: t("Work is still on this phone"),
      body: t("Open Toolhand where there is signal, so that the office gets it."),
    });
  },

  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(UNSENT_WORK);
    await Notifications.dismissNotificationAsync(UNSENT_WORK);
  },

  async setDueReminders(reminders) {
    await cancelDueRemindersExcept(reminders.map(dueIdOf));
    if (reminders.length === 0) return dismissDueReminders();
    if (!(await isAllowed())) return;
    await nameChannel(DUE, t("What is due"));
    await Promise.all(reminders.map((reminder) => schedule(DUE, dueIdOf(reminder), reminder)));
  },

  onDueReminderTap(listener) {
    function handle(tap: Notifications.NotificationResponse | null): void {
      if (!tap || !isDueId(tap.notification.request.identifier)) return;
      Notifications.clearLastNotificationResponse();
      listener();
    }
    handle(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    return () => taps.remove();
  },

  async askToRemind() {
    // Android reports "denied" before it has ever asked, so the status can't tell.
    if (hasMarker("asked-to-notify")) return;
    setMarker("asked-to-notify");
    await Notifications.requestPermissionsAsync();
  },
};
