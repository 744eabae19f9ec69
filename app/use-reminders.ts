import { useNavigation, useNavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { useUnsentCount } from "@/components/sync/use-unsent-count";
import { useHasLasted } from "@/hooks/use-has-lasted";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { logUnexpected } from "@/sync/log";

import { updateBackgroundWork } from "./background-work";
import { plannedReminders } from "./due-reminders";
import type { StackParams } from "./routes";

/** On good signal a Save has gone by then, and there is nothing to remind anyone of. */
const ASK_AFTER_MS = 3000;

/** The system's prompt interrupts no form or scan on these. */
const BROWSING_SCREENS: (keyof StackParams)[] = [
  "Tabs",
  "ToolDetail",
  "Member",
  "Project",
  "PendingSync",
];

/** Asks to show notifications, the first time that there is something to remind of. */
function useReminderPermission(): void {
  const { background } = useServices().device;
  const session = useSession();
  const hasUnsentWork = useUnsentCount() > 0;
  const hasSomethingDue = useStore(plannedReminders, (reminders) => reminders.length > 0);
  const isBrowsing = useNavigationState(({ routes }) =>
    BROWSING_SCREENS.some((name) => name === routes.at(-1)?.name),
  );
  const isTimeToAsk = useHasLasted((hasUnsentWork || hasSomethingDue) && isBrowsing, ASK_AFTER_MS);

  useEffect(() => {
    if (!isTimeToAsk || AppState.currentState !== "active") return;
    background?.askToRemind().then(() => updateBackgroundWork(session, background), logUnexpected);
  }, [isTimeToAsk, background, session]);
}

/** The part of the phone's reminders that needs the screens: their language, permission and taps. */
export function useReminders(): void {
  const { background } = useServices().device;
  const session = useSession();
  const navigation = useNavigation();
  useReminderPermission();

  // A change of language mounts the screens afresh, so this also rewords what is scheduled.
  useEffect(() => void updateBackgroundWork(session, background), [session, background]);

  useEffect(
    () =>
      background?.onDueReminderTap(() =>
        navigation.navigate("Tabs", { screen: "ToDo" }, { pop: true }),
      ),
    [background, navigation],
  );
}
