import pLimit from "p-limit";

import type { Background } from "@/device/device";
import { isUnsent } from "@/domain/queue/queue-item";
import { reminderTimeOf } from "@/domain/queue/reminder";
import type { Stop } from "@/services/listen";
import { logUnexpected } from "@/sync/log";
import type { Session } from "@/sync/session";

import { keepDueRemindersUpdated, updateDueReminders } from "./due-reminders";

/** One update at a time, so that a slow one can't bring back what a later one has cancelled. */
const inTurn = pLimit(1);

async function scheduleOrCancel(session: Session, background: Background): Promise<void> {
  const { status } = session.store.getState();
  // The queue has not been read, so nothing is known of it.
  if (status === "starting" || status === "failed") return;

  const queue = session.workspace?.outbox.store.getState();
  const unsent = queue?.items.filter((item) => isUnsent(item, queue.uploaded)) ?? [];
  const reminderTime = reminderTimeOf(unsent, Date.now());
  if (unsent.length === 0) await background.cancelReminder().catch(logUnexpected);
  if (reminderTime !== null) await background.scheduleReminder(reminderTime).catch(logUnexpected);

  const canSend = unsent.some(({ progress }) => progress.stage !== "refused");
  await (canSend ? background.scheduleSending() : background.cancelSending());
}

/** Schedules the background task and the reminder if there is unsent work, and else cancels them. */
function updateUnsentWork(session: Session, background: Background): Promise<void> {
  return inTurn(() => scheduleOrCancel(session, background)).catch(logUnexpected);
}

/** Does that after every change to the queue, because the app can be ended with no warning. */
function keepUnsentWorkUpdated(session: Session, background: Background): Stop {
  function update(): void {
    // An update that is still waiting will see this change too.
    if (inTurn.pendingCount === 0) void updateUnsentWork(session, background);
  }

  let stopWatchingQueue: Stop | undefined;
  const stopWatchingSession = session.store.subscribe(() => {
    stopWatchingQueue?.();
    stopWatchingQueue = session.workspace?.outbox.store.subscribe(update);
    update();
  });
  return () => {
    stopWatchingSession();
    stopWatchingQueue?.();
  };
}

/** Brings up to date all that the system is to do while the app is closed. */
export async function updateBackgroundWork(
  session: Session,
  background: Background | null,
): Promise<void> {
  if (!background) return;
  await Promise.all([
    updateUnsentWork(session, background),
    updateDueReminders(session, background),
  ]);
}

export function keepBackgroundWorkUpdated(session: Session, background: Background | null): Stop {
  const stops = background
    ? [keepUnsentWorkUpdated(session, background), keepDueRemindersUpdated(session, background)]
    : [];
  return () => stops.forEach((stop) => stop());
}
