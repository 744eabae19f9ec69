import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { Background } from "@/device/device";
import { type DueReminder, dueRemindersOf } from "@/domain/reminders/due-reminders";
import type { Stop } from "@/services/listen";
import { logUnexpected } from "@/sync/log";
import type { Session } from "@/sync/session";

/** Changes come in bursts, and planning looks at every tool. */
const PLAN_AFTER_MS = 2000;

/** One update at a time, so that a slow one can't bring back what a later one has cancelled. */
const inTurn = pLimit(1);

/** What the user was last to be reminded of, whether or not they allow notifications. */
export const plannedReminders = createStore<DueReminder[]>(() => []);

/** Null while nothing is known of the user's tools. */
function planFor(session: Session): DueReminder[] | null {
  const { status } = session.store.getState();
  if (status === "starting" || status === "failed") return null;
  if (!session.workspace) return [];
  const view = session.workspace.view.getState();
  return view && dueRemindersOf(view, Date.now());
}

/** Leaves the coming mornings' reminders with the system, which shows them with the app closed. */
export function updateDueReminders(session: Session, background: Background): Promise<void> {
  return inTurn(async () => {
    const reminders = planFor(session);
    if (!reminders) return;
    plannedReminders.setState(reminders, true);
    await background.setDueReminders(reminders);
  }).catch(logUnexpected);
}

/** Does that when the user changes, and when a change in the company alters what is due. */
export function keepDueRemindersUpdated(session: Session, background: Background): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateIfChanged(): void {
    timer = undefined;
    const isSame = JSON.stringify(planFor(session)) === JSON.stringify(plannedReminders.getState());
    if (!isSame) void updateDueReminders(session, background);
  }

  let stopWatchingView: Stop | undefined;
  const stopWatchingSession = session.store.subscribe(() => {
    stopWatchingView?.();
    stopWatchingView = session.workspace?.view.subscribe(() => {
      timer ??= setTimeout(updateIfChanged, PLAN_AFTER_MS);
    });
    // For someone in a company, the tabs do the first update, once the language is known.
    if (!session.workspace) void updateDueReminders(session, background);
  });
  return () => {
    clearTimeout(timer);
    stopWatchingSession();
    stopWatchingView?.();
  };
}
