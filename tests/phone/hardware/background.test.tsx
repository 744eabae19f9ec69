import { BackgroundTaskResult } from "expo-background-task";

import { Session } from "@/sync/session";
import {
  backgroundTask,
  closeApp,
  launchWithNoWindow,
  network,
  notifications,
  openAppAs,
  permissions,
  restartApp,
  screen,
  tap,
  waitFor,
} from "@/tests/phone/support";
import { aJobSite, handOverTo, outboxFiles } from "@/tests/phone/support/hand-over";

const AN_HOUR = 60 * 60_000;

const longerThanTheWaitToAsk = () => new Promise((resolve) => setTimeout(resolve, 4000));

async function handOverWithNoSignal() {
  const site = await aJobSite();
  await site.openTransferForm();
  await screen.findByRole("radio", { name: "Harbor Clinic" });
  network.goOffline();
  await handOverTo("Harbor Clinic");
  await waitFor(() => expect(backgroundTask.isScheduled()).toBe(true));
  return site;
}

/** Signal comes back, and the system loads the closed app for its background task. */
async function wakeInAPocket() {
  await closeApp();
  network.goOnline();
  return launchWithNoWindow();
}

describe("the background task", () => {
  test("sends a transfer and its photos with the app closed", async () => {
    const { clinic, storedTransfers } = await handOverWithNoSignal();
    await wakeInAPocket();

    const result = await backgroundTask.run();

    expect(await storedTransfers()).toMatchObject([{ toId: clinic.id }]);
    expect(result).toBe(BackgroundTaskResult.Success);
  });

  test("is cancelled once the work has gone", async () => {
    await handOverWithNoSignal();

    network.goOnline();

    await waitFor(() => expect(backgroundTask.isScheduled()).toBe(false));
  });

  test("keeps the work and stays scheduled if there is still no signal", async () => {
    await handOverWithNoSignal();
    await launchWithNoWindow();

    await backgroundTask.run();

    expect(outboxFiles("queue")).toHaveLength(1);
    expect(backgroundTask.isScheduled()).toBe(true);
  });

  test("sends through the session of an app that is still open", async () => {
    const { storedTransfers } = await handOverWithNoSignal();
    const start = jest.spyOn(Session.prototype, "start").mockClear();
    network.link.restore();

    await backgroundTask.run();

    expect(await storedTransfers()).toHaveLength(1);
    expect(start).not.toHaveBeenCalled();
  });

  test("leaves its session running for an app that is opened meanwhile", async () => {
    const { company } = await handOverWithNoSignal();
    const start = jest.spyOn(Session.prototype, "start").mockClear();
    const { openWindow } = await wakeInAPocket();

    await Promise.all([backgroundTask.run(), openWindow()]);
    await company.addTool({ name: "Rotary laser" });

    expect(await screen.findByText("Rotary laser")).toBeOnTheScreen();
    expect(start).toHaveBeenCalledTimes(1);
  });
});

describe("the reminder", () => {
  test("is left with the system for an hour after the Save", async () => {
    permissions.notifications.grant();
    const before = Date.now();
    await handOverWithNoSignal();

    await closeApp();

    const [reminder] = notifications.scheduled();
    expect(reminder.at).toBeGreaterThan(before + AN_HOUR);
    expect(reminder.at).toBeLessThanOrEqual(Date.now() + AN_HOUR);
  });

  test("is cancelled when the background task has sent the work", async () => {
    permissions.notifications.grant();
    await handOverWithNoSignal();
    await wakeInAPocket();

    await backgroundTask.run();

    expect(notifications.scheduled()).toEqual([]);
  });

  test("is set for the first unsent work once the permission is given", async () => {
    await handOverWithNoSignal();

    await waitFor(() =>
      expect(notifications.scheduled()).toMatchObject([{ title: "Work is still on this phone" }]),
    );
  });
});

describe("the permission for the reminder", () => {
  test("is not asked for while there is no unsent work", async () => {
    await openAppAs((await aJobSite()).company.field);

    await longerThanTheWaitToAsk();

    expect(notifications.timesAsked()).toBe(0);
  });

  test("is not asked for while a form is open", async () => {
    await handOverWithNoSignal();
    await tap("Transfer", "button");

    await longerThanTheWaitToAsk();

    expect(notifications.timesAsked()).toBe(0);
  });

  test("is not asked for again after a refusal", async () => {
    permissions.notifications.refuseWhenAsked();
    await handOverWithNoSignal();
    await waitFor(() => expect(notifications.timesAsked()).toBe(1));

    await restartApp();
    await longerThanTheWaitToAsk();

    expect(notifications.timesAsked()).toBe(1);
  });
});
